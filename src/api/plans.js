export function createPlansApi() {
  return {};
}
