export function DeletionNotice(): null {
  return null;
}
