export function startPurchaseMonitor() {
  return () => {};
}
