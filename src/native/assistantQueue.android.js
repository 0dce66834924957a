/**
 * Always empty: Android's assistants open the app with a voicedo://note link instead of saving a note.
 * @type {import('../adapters/capture').AssistantQueue}
 */
export const assistantQueue = {
  listNotes: async () => [],
  deleteNote: async () => {},
  sendReply: () => {},
  subscribe: () => () => {},
};
