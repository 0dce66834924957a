import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { useAiAccess } from '../../context/AiAccessContext';
import { useAdapters } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { draftTextChanged, queueCapture, selectDraftText } from '../../store/captures';
import { selectUser } from '../../store/session';
import { CaptureContext } from './CaptureContext';
import { MicrophoneProblem } from './MicrophoneProblem';
import { NoteSheet } from './NoteSheet';
import { RecorderPanel } from './RecorderPanel';
import { MAX_RECORDING_MS, useRecorder } from './useRecorder';

/** A shorter recording cannot hold speech. */
const MIN_RECORDING_MS = 500;

/** Switching to typing saves a recording from this length on; a shorter one is a change of mind. */
const MIN_RECORDING_BEFORE_TYPING_MS = 3000;

/** Hosts the recorder and the note sheet above the navigator, where they cover the tab bar. */
export function CaptureProvider({ children }) {
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { fileStore } = useAdapters();
  const { requestAccess } = useAiAccess();
  const [openSheet, setOpenSheet] = useState(null);
  const [isHeld, setIsHeld] = useState(false);
  const recorder = useRecorder(saveRecording);
  const closeRecorder = () => setOpenSheet(sheet => (sheet === 'recorder' ? null : sheet));

  async function saveRecording({ fileName, durationMs }) {
    closeRecorder();
    if (durationMs < MIN_RECORDING_MS) {
      showToast({ message: 'That was too short to save. Tap the mic and speak.' });
      await fileStore.deleteFile(fileName);
      return;
    }
    // Without an owner, the next user to sign in would get this memo.
    if (!selectUser(store.getState())) {
      await fileStore.deleteFile(fileName);
      return;
    }
    const durationSec = Math.round(Math.min(durationMs, MAX_RECORDING_MS) / 1000);
    dispatch(queueCapture({ audio: { fileName, durationSec } }));
  }

  async function startRecording() {
    if (await requestAccess('captures')) {
      setOpenSheet('recorder');
      await recorder.start();
    }
  }

  function startHeldRecording() {
    setIsHeld(true);
    return startRecording();
  }

  // A prompt that opens during a hold ends the touch before recording starts; Stop then ends it.
  function releaseHold() {
    setIsHeld(false);
    if (isHeld && openSheet === 'recorder' && recorder.status === 'recording') {
      recorder.stop();
    }
  }

  async function openNote(text) {
    const draftText = selectDraftText(store.getState());
    if (text && !draftText.includes(text)) {
      dispatch(draftTextChanged(draftText.trim() ? `${draftText}\n${text}` : text));
    }
    if (await requestAccess('captures')) {
      await switchToTyping();
    }
  }

  function stopRecording() {
    return recorder.status === 'recording' ? recorder.stop() : discardRecording();
  }

  function discardRecording() {
    closeRecorder();
    return recorder.discard();
  }

  /** Also ends a recording in progress, which a link to a note can interrupt. */
  function switchToTyping() {
    setOpenSheet('note');
    return recorder.durationMs < MIN_RECORDING_BEFORE_TYPING_MS
      ? recorder.discard()
      : recorder.stop();
  }

  return (
    <CaptureContext value={{ startRecording, startHeldRecording, releaseHold, openNote }}>
      {/* Without collapsable, toggling aria-hidden would reparent the whole native navigator. */}
      <View
        collapsable={false}
        aria-hidden={openSheet === 'recorder' && !isHeld}
        style={styles.screens}
      >
        {children}
      </View>
      <BottomSheet
        isInline
        label="Recorder"
        isVisible={openSheet === 'recorder'}
        onClose={stopRecording}
      >
        {recorder.status === 'denied' || recorder.status === 'failed' ? (
          <MicrophoneProblem
            isDenied={recorder.status === 'denied'}
            onType={switchToTyping}
            onRetry={recorder.start}
            onClose={closeRecorder}
          />
        ) : (
          <RecorderPanel
            recorder={recorder}
            isHeld={isHeld}
            onStop={stopRecording}
            onDiscard={discardRecording}
            onType={switchToTyping}
          />
        )}
      </BottomSheet>
      <NoteSheet isVisible={openSheet === 'note'} onClose={() => setOpenSheet(null)} />
    </CaptureContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
