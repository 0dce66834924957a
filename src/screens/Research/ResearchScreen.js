export function ResearchScreen() {
  return null;
}
