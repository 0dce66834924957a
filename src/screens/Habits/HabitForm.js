import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { completeReminderChanges, toHabitFields } from '../../domain/habitForm';
import { normalizeTitle } from '../../domain/taskText';
import { MAX_TITLE_LENGTH } from '../../store/tasks';
import { RecurrenceFields } from './RecurrenceFields';
import { ReminderFields } from './ReminderFields';

const TITLE_RULES = {
  validate: title => normalizeTitle(title) !== '' || 'Give the habit a title.',
};

/**
 * The screen that edits a habit's fields. onSave stores them; onSaved follows once leaving the
 * screen no longer asks about unsaved changes. children are shown below the fields.
 */
export function HabitForm({ title, submitLabel, defaultValues, onSave, onSaved, children }) {
  const form = useForm({ defaultValues });
  const { isDirty, isSubmitSuccessful: isSaved } = form.formState;
  const [time, reminder] = form.watch(['time', 'reminder']);
  const handleSaved = useEffectEvent(onSaved);

  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  function changeReminderFields(changes) {
    Object.entries(completeReminderChanges({ time, reminder }, changes)).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );
  }

  const submitForm = form.handleSubmit(values => onSave(toHabitFields(values)));

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<Button label={submitLabel} disabled={isSaved} onPress={submitForm} />}
    >
      <FormField
        control={form.control}
        name="title"
        rules={TITLE_RULES}
        label="Title"
        placeholder="What do you want to keep doing?"
        autoFocus={defaultValues.title === ''}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <RecurrenceFields control={form.control} />
      <ReminderFields time={time} reminder={reminder} onChange={changeReminderFields} />
      {children}
      <DiscardChangesDialog hasChanges={isDirty && !isSaved} title="Discard your changes?" />
    </Screen>
  );
}
