/** iOS stops a recording that loses the microphone instead of silencing it. */
export function isMicrophoneSilenced() {
  return false;
}
