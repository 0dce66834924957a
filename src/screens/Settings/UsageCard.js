export function UsageCard() {
  return null;
}
