import { createContext, useContext } from 'react';

/**
 * @typedef {object} CaptureInput
 * @property {() => Promise<void>} startRecording Records until Stop.
 * @property {() => Promise<void>} startHeldRecording Records until releaseHold.
 * @property {() => void} releaseHold
 * @property {(text?: string) => Promise<void>} openNote text is added to the draft.
 */

export const CaptureContext = createContext(null);

/** @returns {CaptureInput} */
export function useCaptureInput() {
  return useContext(CaptureContext);
}
