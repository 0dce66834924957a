import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';

/** The frame of the Focus screen: a status label and the task above children, and a note below. */
export function SessionLayout({ label, task, note, footer, children }) {
  return (
    <Screen
      header={<StackHeader title="Focus" backIcon={ChevronDown} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <Text aria-live="polite" variant="label" color="accent" align="center">
          {label}
        </Text>
        <Text variant="sheetTitle" align="center" numberOfLines={3}>
          {task?.title}
        </Text>
      </View>
      {children}
      <Text color="textMuted" align="center" style={styles.note}>
        {note}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 32 },
  heading: { alignSelf: 'stretch', gap: 6, paddingHorizontal: 8 },
  note: { minHeight: 44, maxWidth: 300 },
});
