import Hourglass from 'lucide-react-native/icons/hourglass';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { zTask } from '../../api/generated/schemas';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/formatters';

const PRESET_MINUTES = [5, 15, 30, 45, 60, 90, 120, 180];

function validateMinutes(text) {
  const isValid = text.trim() === '' || zTask.shape.durationMin.safeParse(Number(text)).success;
  return isValid || 'Enter whole minutes, from 1 minute to 24 hours.';
}

export function EstimateSheet({ isVisible, durationMin, onChange, onClose }) {
  const { control, handleSubmit, reset } = useForm({
    values: { minutes: String(durationMin ?? '') },
  });

  function applyEstimate(minutes) {
    onChange(minutes);
    onClose();
  }

  const submitForm = handleSubmit(({ minutes }) => applyEstimate(Number(minutes) || null));

  return (
    <BottomSheet
      title="Estimate"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => reset()}
      footer={
        <>
          <Button label="Done" onPress={submitForm} />
          {durationMin !== null && (
            <Button
              label="Remove estimate"
              variant="mutedLink"
              onPress={() => applyEstimate(null)}
            />
          )}
        </>
      }
    >
      <Text color="textMuted">Day plans use this to find room for the task.</Text>
      <View style={styles.presets}>
        {PRESET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isActive={minutes === durationMin}
            onPress={() => applyEstimate(minutes)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="minutes"
        rules={{ validate: validateMinutes }}
        label="Minutes"
        icon={Hourglass}
        inputMode="numeric"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
