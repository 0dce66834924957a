export function AiFeaturesScreen() {
  return null;
}
