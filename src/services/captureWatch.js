export function startCaptureWatch() {
  return () => {};
}
