import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAiAction } from '../../hooks/useAiAction';
import { researchTask } from '../../store/research';
import { selectIsOnline } from '../../store/sync';

function getButtonProps({ runs, isRunning, error }) {
  if (isRunning) {
    return { label: 'Researching…', isLoading: true };
  }
  if (error) {
    return { label: 'Try again', icon: RotateCw };
  }
  return runs.length > 0
    ? { label: 'Research again', icon: RotateCw, variant: 'tinted' }
    : { label: 'Start research', icon: Sparkles };
}

function describeCost(remainingCount) {
  if (remainingCount === 0) {
    return 'No free runs left this month';
  }
  return remainingCount === 1
    ? 'Uses your last free run this month'
    : `Uses 1 of the ${remainingCount} free runs left this month`;
}

/** The only control that spends a research run, with what it costs. research is from useResearch. */
export function StartResearchButton({ taskId, research }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  // The store holds the progress and the error, because a run outlives this screen.
  const { run: startResearch } = useAiAction('research', () => dispatch(researchTask(taskId)));

  return (
    <View style={styles.container}>
      <Button {...getButtonProps(research)} disabled={!isOnline} onPress={startResearch} />
      {research.remainingCount !== null && (
        <Text variant="detail" color="textMuted" align="center">
          {describeCost(research.remainingCount)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
