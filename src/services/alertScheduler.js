export function startAlertScheduler() {
  return () => {};
}
