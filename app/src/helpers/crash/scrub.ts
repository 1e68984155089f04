import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE = /^(\w*(Error|Exception)|Refusal|StorageFault)$/;
/** The app's own errors, whose message is a code. Any other may quote what the user typed. */
const CODED_TYPE = /^(Refusal|StorageFault|ApiError|BillingError)$/;
const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle|\w+-[0-9a-f]{32}\.js)$/;

/** A stack's text begins with the message, whose lines can be mistaken for frames. */
function placesIn(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({ filename = '', lineno, colno }) => BUNDLE.test(filename) && lineno && colno)
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno, in_app: true }));
}

function scrubException({ type = '', value, stacktrace, mechanism }: Exception): Exception {
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: CODED_TYPE.test(type) ? value : undefined,
    stacktrace: { frames: placesIn(stacktrace?.frames) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** A new report made only of the fields named here, so that no later SDK can add to it. */
export function scrub(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, debug_meta } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    debug_meta,
    tags: { os: event.tags?.os },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
