export function startUsageRefresh() {
  return () => {};
}
