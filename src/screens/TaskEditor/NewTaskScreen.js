import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAdapters } from '../../context/RuntimeContext';
import { getLocalNow } from '../../domain/dates';
import { completeScheduleChanges } from '../../domain/taskSchedule';
import { normalizeNotes, normalizeTitle } from '../../domain/taskText';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, TASK_DEFAULTS, createTask } from '../../store/tasks';
import { TaskFields } from './TaskFields';

export function NewTaskScreen({ navigation }) {
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    defaultValues: { ...TASK_DEFAULTS, title: '', notes: '' },
  });
  const { isDirty, isSubmitSuccessful } = formState;
  const task = watch();

  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  function changeFields(changes) {
    const allChanges = completeScheduleChanges(task, changes, getLocalNow(clock));
    for (const [name, value] of Object.entries(allChanges)) {
      setValue(name, value, { shouldDirty: true });
    }
  }

  const submitForm = handleSubmit(({ title, notes, ...fields }) => {
    dispatch(createTask({ ...fields, title: normalizeTitle(title), notes: normalizeNotes(notes) }));
  });

  return (
    <Screen
      header={<StackHeader title="New task" />}
      footer={<Button label="Add task" disabled={isSubmitSuccessful} onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="title"
        rules={{ validate: title => normalizeTitle(title) !== '' || 'Give the task a title.' }}
        label="Title"
        placeholder="What needs doing?"
        autoFocus
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
      <TaskFields task={task} onChange={changeFields} />
      <DiscardChangesDialog
        hasChanges={isDirty && !isSubmitSuccessful}
        title="Discard this task?"
      />
    </Screen>
  );
}
