export function AlertPermissionPrompt() {
  return null;
}
