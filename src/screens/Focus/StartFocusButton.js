export function StartFocusButton() {
  return null;
}
