export function MakeHabitCard() {
  return null;
}
