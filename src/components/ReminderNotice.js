export function ReminderNotice() {
  return null;
}
