export function ResearchCard() {
  return null;
}
