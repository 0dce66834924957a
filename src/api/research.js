export function createResearchApi() {
  return {};
}
