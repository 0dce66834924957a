import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCaptureInput } from './CaptureContext';

const EXAMPLES = [
  'Buy milk tomorrow and call the plumber at 7pm',
  'Set an alarm at 3pm to stretch',
];

/** Example phrases; a tap opens one as a typed note. */
export function ExampleNotes() {
  const { openNote } = useCaptureInput();
  return (
    <>
      <Text variant="label" color="textMuted" align="center">
        Try saying
      </Text>
      {EXAMPLES.map(text => (
        <Touchable key={text} onPress={() => openNote(text)}>
          <Card style={styles.example}>
            <Icon icon={Quote} color="accentGraphic" size={14} />
            <Text variant="detailStrong" style={styles.text}>
              {text}
            </Text>
          </Card>
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, fontWeight: '600' },
});
