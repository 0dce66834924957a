/** Applies a change that a user makes in another app, which ours notices on returning. */
export function visitSystemApp({ lifecycle }, applyChange) {
  const wasForeground = lifecycle.isForeground();
  lifecycle.setForeground(false);
  applyChange();
  lifecycle.setForeground(wasForeground);
}
