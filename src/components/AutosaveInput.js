import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useOnBackground } from '../hooks/useOnBackground';
import { TextInput } from './TextInput';

/**
 * A multiline input for stored text. It calls onSave with the edited text when it loses focus,
 * when the user leaves the screen, and when the app goes to the background. ref has `saveDraft`.
 */
export function AutosaveInput({ ref, value, onSave, ...inputProps }) {
  const [draft, setDraft] = useState(null);
  const unsavedEdit = useRef(null);

  useEffect(() => {
    unsavedEdit.current = draft === null ? null : { draft, onSave };
  }, [draft, onSave]);

  const saveDraft = useCallback(() => {
    const edit = unsavedEdit.current;
    unsavedEdit.current = null;
    edit?.onSave(edit.draft);
    setDraft(null);
  }, []);

  useImperativeHandle(ref, () => ({ saveDraft }), [saveDraft]);
  useOnBackground(saveDraft);
  useFocusEffect(useCallback(() => saveDraft, [saveDraft]));

  return (
    <TextInput
      multiline
      scrollEnabled={false}
      value={draft ?? value}
      onChangeText={setDraft}
      onBlur={saveDraft}
      {...inputProps}
    />
  );
}
