export function TimeSpentRow() {
  return null;
}
