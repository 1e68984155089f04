/** What the rest of the app uses of the account. */
export { hasAccount, useAccount, type Account, type AccountStatus } from './account-store';
export { currentCloud, signOut } from './session';
export { signIn } from './sign-in';
