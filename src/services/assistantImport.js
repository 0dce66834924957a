export function startAssistantImport() {
  return () => {};
}
