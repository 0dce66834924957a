/**
 * Interfaces of the adapters that produce captures.
 *
 * @typedef {object} Recording
 * @property {string} fileName Name of an .m4a file in the FileStore.
 * @property {number} durationMs
 *
 * @typedef {object} RecorderListeners
 * @property {(progress: { level: number, durationMs: number }) => void} onProgress About every 100 ms; level is 0 to 1.
 * @property {() => void} onInterrupt The OS took the microphone; stop() still returns what was recorded.
 *
 * @typedef {object} Recorder
 * @property {(listeners: RecorderListeners) => Promise<void>} start
 * @property {() => Promise<Recording>} stop
 *
 * @typedef {object} FileStore
 * @property {(fileName: string) => Promise<unknown>} createUploadPart A value for FormData.append; rejects if the file is missing.
 * @property {(fileName: string) => Promise<void>} deleteFile Resolves for a missing file too.
 * @property {() => Promise<string[]>} listFiles
 *
 * @typedef {object} AssistantNote A note that the voice assistant saved while the app had no view.
 * @property {string} id A UUID, reused as the capture id.
 * @property {string} text
 * @property {string} capturedAt ISO 8601 timestamp.
 * @property {string} timezone IANA name.
 *
 * @typedef {object} AssistantQueue
 * @property {() => Promise<AssistantNote[]>} listNotes
 * @property {(noteId: string) => Promise<void>} deleteNote
 * @property {(noteId: string, reply: string) => void} sendReply Gives the waiting assistant its spoken reply; ignored after its timeout.
 * @property {(listener: () => void) => import('./device').Unsubscribe} subscribe Fires when a note is saved.
 */
