export function HabitScreen() {
  return null;
}
