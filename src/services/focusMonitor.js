export function startFocusMonitor() {
  return () => {};
}
