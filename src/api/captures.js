export function createCapturesApi() {
  return {};
}
