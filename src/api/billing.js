export function createBillingApi() {
  return {};
}
