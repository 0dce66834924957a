export function startPermissionMonitor() {
  return () => {};
}
