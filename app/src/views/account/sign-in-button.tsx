export function SignInButton(): null {
  return null;
}
