import { NativeModules } from 'react-native';
import { subscribeToModuleEvent } from './events';

/** @type {import('../adapters/capture').AssistantQueue} */
export const assistantQueue = {
  async listNotes() {
    const notes = await NativeModules.VoiceDoAssistant.listNotes();
    return notes.sort((first, second) => first.capturedAt.localeCompare(second.capturedAt));
  },
  deleteNote: noteId => NativeModules.VoiceDoAssistant.deleteNote(noteId),
  sendReply: (noteId, reply) => NativeModules.VoiceDoAssistant.sendReply(noteId, reply),
  subscribe: listener =>
    subscribeToModuleEvent(NativeModules.VoiceDoAssistant, 'VoiceDoNoteSaved', () => listener()),
};
