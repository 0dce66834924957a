import { useDispatch } from 'react-redux';
import { AutosaveInput } from '../../components/AutosaveInput';
import { useShowToast } from '../../context/ToastContext';
import { normalizeTitle } from '../../domain/taskText';
import { MAX_TITLE_LENGTH, updateTask } from '../../store/tasks';

/** Edits the title of a stored task. An empty title is not saved. */
export function TaskTitleInput({ task, ...inputProps }) {
  const dispatch = useDispatch();
  const showToast = useShowToast();

  function saveTitle(text) {
    const title = normalizeTitle(text);
    if (title) {
      dispatch(updateTask(task.id, { title }));
    } else {
      showToast({ message: 'A task needs a title, so it kept its old one.' });
    }
  }

  return (
    <AutosaveInput
      aria-label="Title"
      placeholder="Title"
      maxLength={MAX_TITLE_LENGTH}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      value={task.title}
      onSave={saveTitle}
      {...inputProps}
    />
  );
}
