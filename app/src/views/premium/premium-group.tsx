export function PremiumGroup(): null {
  return null;
}
