export function SupportRow(): null {
  return null;
}
