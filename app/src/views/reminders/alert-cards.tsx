/** A phone shows its own banner over an open app. */
export function AlertCards(): null {
  return null;
}
