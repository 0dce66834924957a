/** Called after a gap in the signal. On iOS only an interruption causes one. */
export function isMicrophoneLost() {
  return true;
}
