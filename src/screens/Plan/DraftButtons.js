import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';

/** A draft without a new block cannot be accepted. */
export function DraftButtons({ draft, actions }) {
  const { generation, acceptance } = actions;
  const isEmpty = draft.outcome === 'empty';

  return (
    <View style={styles.buttons}>
      <Button
        label="Discard"
        variant="mutedLink"
        isCompact
        disabled={generation.isRunning || acceptance.isRunning}
        onPress={actions.discard}
      />
      <Button
        label={actions.appendRemainingCount('Regenerate')}
        variant={isEmpty ? 'filled' : 'tinted'}
        isCompact
        isLoading={generation.isRunning}
        disabled={acceptance.isRunning}
        onPress={() => actions.generate()}
        style={[styles.button, isEmpty && styles.mainButton]}
      />
      {!isEmpty && (
        <Button
          label="Accept"
          isCompact
          isLoading={acceptance.isRunning}
          disabled={generation.isRunning}
          onPress={actions.accept}
          style={[styles.button, styles.mainButton]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { minHeight: 52, paddingHorizontal: 10 },
  mainButton: { flexGrow: 1 },
});
