import { config } from '@/helpers/config';
import type * as Sentry from './sentry';

let sentry: Promise<typeof Sentry | undefined> | undefined;

/** Without a DSN, none of Sentry's code is fetched or run. */
export function startCrashReports(): void {
  const { sentryDsn, version } = config;
  if (!sentryDsn) return;
  sentry ??= import('./sentry').then(
    (loaded) => {
      loaded.startSentry(sentryDsn, version);
      return loaded;
    },
    // Offline, this run of the app goes unreported.
    () => undefined,
  );
}

/** For an error that was caught, and so never reaches Sentry's own handlers. */
export function reportCrash(error: unknown): void {
  void sentry?.then((loaded) => loaded?.captureException(error));
}
