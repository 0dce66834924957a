import Mic from 'lucide-react-native/icons/mic';
import { Form, Section } from './controls';

export function VoiceSection({ adapters: { recorder, assistantQueue }, state }) {
  const lastReply = state.assistantReplies.at(-1);
  return (
    <Section
      title="Voice"
      icon={Mic}
      hint="Your microphone is not used. The next recording “hears” these words; none is silence."
    >
      <textarea
        aria-label="Spoken words"
        rows={2}
        value={recorder.getWords()}
        onChange={event => recorder.setWords(event.target.value)}
      />
      <button disabled={!state.isRecording} onClick={recorder.interrupt}>
        Interrupt the recording with a call
      </button>
      <Form onSubmit={({ note }) => assistantQueue.dictate(note)}>
        <input
          name="note"
          aria-label="Assistant note"
          placeholder="Tell the voice assistant…"
          required
        />
        <button>Dictate</button>
      </Form>
      {lastReply && <p className="hint">The assistant says: “{lastReply.reply}”</p>}
    </Section>
  );
}
