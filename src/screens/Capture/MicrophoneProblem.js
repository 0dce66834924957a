import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAdapters } from '../../context/RuntimeContext';

/** The recorder's content when the microphone is denied or fails. */
export function MicrophoneProblem({ isDenied, onType, onRetry, onClose }) {
  const { permissions } = useAdapters();

  function openSettings() {
    onClose();
    return permissions.openSettings('microphone');
  }

  return (
    <>
      <IconTile icon={MicOff} size={52} />
      <Text role="heading" variant="sheetTitle">
        {isDenied ? 'The microphone is off' : "The recording didn't work"}
      </Text>
      <Text color="textMuted">
        {isDenied
          ? 'Allow the microphone in Settings to record voice memos. Typing works just as well.'
          : 'Another app or a call may be using the microphone. Try again, or type your note.'}
      </Text>
      <View style={styles.buttons}>
        <Button label="Type a note" icon={Keyboard} onPress={onType} />
        {isDenied ? (
          <Button label="Open Settings" variant="link" onPress={openSettings} />
        ) : (
          <Button label="Try again" variant="link" onPress={onRetry} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 4, marginTop: 8 },
});
