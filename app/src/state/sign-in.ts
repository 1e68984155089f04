import { type Session } from '@tithe/ledger/protocol';
import { create } from 'zustand';
import { ApiError, hasCode, type ApiErrorCode } from '@/helpers/api/api-error';
import { appClient } from '@/helpers/api/app-client';
import { reachServer, sessionFor, signInAddress } from '@/helpers/api/auth';
import { cloudOf } from '@/helpers/api/cloud';
import { config } from '@/helpers/config';
import { challengeOf, randomSecret, stateIn, ticketIn } from '@/helpers/sign-in/attempt';
import { signInBrowser } from '@/helpers/sign-in/browser';
import { PopupBlocked } from '@/helpers/sign-in/browser-contract';
import { deviceState } from './device-state';
import { adoptSession } from './session';

type SignInFailure = ApiErrorCode | 'popup_blocked' | 'other_account';

interface Purpose {
  /** Any other user is refused, and the account stays as it was. */
  asUser?: string;
  /** The session serves only to delete its account: the device does not sign in, and never syncs. */
  visit?: boolean;
}

interface Attempt extends Purpose {
  state: string;
  verifier: string;
}

/** Stored, because the app may be ended while the browser is in front. */
const useAttempt = deviceState<{ attempt?: Attempt }>('sign-in', {});

interface Progress {
  /** The browser has returned, and the server is being asked for a session. */
  finishing: boolean;
  failure?: SignInFailure;
  /** The session of a `visit`, which is never stored. */
  visitor?: Session;
}

export const useSignIn = create<Progress>(() => ({ finishing: false }));

function fail(error: unknown): void {
  if (hasCode(error, 'sign_in_cancelled')) return;
  const otherwise = error instanceof PopupBlocked ? 'popup_blocked' : 'sign_in_failed';
  useSignIn.setState({ failure: error instanceof ApiError ? error.code : otherwise });
}

/** Takes the stored attempt that a link answers, once: a link can arrive by several ways. */
async function claimAttempt(link: string): Promise<Attempt | undefined> {
  let claimed: Attempt | undefined;
  await useAttempt.update(({ attempt }) => {
    claimed = attempt?.state === stateIn(link) ? attempt : undefined;
    return { attempt: claimed ? undefined : attempt };
  });
  return claimed;
}

/** Gives up a session that the device never stored. */
async function dropSession(session: Session): Promise<void> {
  // If the server cannot be told, the token is still known to nobody.
  await cloudOf(appClient, session)
    .signOut()
    .catch(() => undefined);
}

export function endVisit(): void {
  const { visitor } = useSignIn.getState();
  useSignIn.setState({ visitor: undefined });
  if (visitor) void dropSession(visitor);
}

async function finish(link: string): Promise<void> {
  const attempt = await claimAttempt(link);
  if (!attempt) return;
  useSignIn.setState({ finishing: true, failure: undefined });
  try {
    const { verifier, asUser, visit } = attempt;
    const session = await sessionFor(appClient, { ticket: ticketIn(link), verifier });
    if (asUser !== undefined && asUser !== session.userId) {
      useSignIn.setState({ failure: 'other_account' });
      await dropSession(session);
    } else if (visit) useSignIn.setState({ visitor: session });
    else await adoptSession(session);
  } finally {
    useSignIn.setState({ finishing: false });
  }
}

async function begin(purpose: Purpose): Promise<string> {
  const attempt = { ...purpose, state: randomSecret(), verifier: randomSecret() };
  const address = signInAddress(appClient, {
    challenge: await challengeOf(attempt.verifier),
    state: attempt.state,
    client: signInBrowser.client,
  });
  await useAttempt.update({ attempt });
  return address;
}

let browserOpen = false;

export async function signInFor(purpose: Purpose): Promise<void> {
  if (browserOpen || useSignIn.getState().finishing) return;
  useSignIn.setState({ failure: undefined });
  if (!config.googleSignIn) return fail(new ApiError('google_not_configured'));
  browserOpen = true;
  try {
    // The browser would show only its own error page, so the app finds the cause meanwhile.
    reachServer(appClient).catch(fail);
    const link = await signInBrowser.open(begin(purpose));
    if (link) await finish(link);
  } catch (error) {
    fail(error);
  } finally {
    browserOpen = false;
  }
}

/**
 * Opens Google's sign-in; call it directly in a tap. It never rejects, and the user may still be
 * in the browser when it resolves: success shows in `useAccount`, a failure in `useSignIn`.
 */
export function signIn(): Promise<void> {
  return signInFor({});
}

export function watchSignInReturns(): void {
  signInBrowser.onReturn((link) => void finish(link).catch(fail));
}
