export function PaywallSheet() {
  return null;
}
