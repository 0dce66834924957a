import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  MAX_NOTE_LENGTH,
  draftTextChanged,
  queueCapture,
  selectDraftText,
} from '../../store/captures';
import { removeInvalidCharacters } from '../../utils/removeInvalidCharacters';

function validateNote(text) {
  const excessLength = [...text].length - MAX_NOTE_LENGTH;
  if (excessLength > 0) {
    return `This note is too long. Shorten it by ${excessLength} characters, or split it in two.`;
  }
  return text === '' ? 'Type a note first.' : null;
}

/** The typed note. Its text is stored as a draft, so closing the sheet loses nothing. */
export function NoteSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const draftText = useSelector(selectDraftText);
  const [errorMessage, setErrorMessage] = useState(null);
  const input = useRef(null);

  function changeText(text) {
    setErrorMessage(null);
    dispatch(draftTextChanged(text));
  }

  function submitNote() {
    const text = removeInvalidCharacters(draftText).trim();
    const validationMessage = validateNote(text);
    setErrorMessage(validationMessage);
    if (!validationMessage) {
      dispatch(queueCapture({ text }));
      dispatch(draftTextChanged(''));
      onClose();
    }
  }

  return (
    <BottomSheet
      title="What's on your mind?"
      isVisible={isVisible}
      onClose={onClose}
      onShown={() => input.current?.focus()}
      onHidden={() => setErrorMessage(null)}
      footer={<Button label="Add tasks" icon={Sparkles} onPress={submitNote} />}
    >
      <TextField
        ref={input}
        label="Note"
        placeholder="Buy milk tomorrow and call the plumber at 7pm"
        multiline
        value={draftText}
        onChangeText={changeText}
        errorMessage={errorMessage}
        inputStyle={styles.input}
      />
      <Text variant="detail" color="textMuted">
        Write several things at once. Dates, times and alarms are picked up for you.
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 116 },
});
