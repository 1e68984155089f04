export function AdBanner(): null {
  return null;
}
