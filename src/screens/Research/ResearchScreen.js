import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DeletedTaskScreen } from '../../components/DeletedTaskScreen';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackHeader } from '../../components/StackHeader';
import { StatusLine } from '../../components/StatusLine';
import { Text } from '../../components/Text';
import { describeResearchFailure } from '../../domain/research';
import { createStyleHook } from '../../hooks/createStyleHook';
import { researchRequestCleared } from '../../store/research';
import { selectIsOnline } from '../../store/sync';
import { selectTask } from '../../store/tasks';
import { radii } from '../../theme/metrics';
import { ResearchProgress } from './ResearchProgress';
import { ResearchResult } from './ResearchResult';
import { StartResearchButton } from './StartResearchButton';
import { useResearch } from './useResearch';

export function ResearchScreen({ route }) {
  const task = useSelector(state => selectTask(state, route.params.taskId));
  return task ? <TaskResearch task={task} /> : <DeletedTaskScreen />;
}

function TaskResearch({ task }) {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const research = useResearch(task.id);
  const { runs, isRunning, refreshStatus, remainingCount } = research;
  const hasRuns = runs.length > 0;
  // The server may have a run already, so starting one is not offered before it has answered.
  const isLoading = refreshStatus === 'loading' && !hasRuns && !isRunning;
  const startButton = <StartResearchButton taskId={task.id} research={research} />;
  const isButtonFixed = !hasRuns || isRunning || research.error !== null;

  return (
    <Screen
      // A new state starts at the top of the screen.
      key={isRunning}
      header={
        <>
          <StackHeader title={task.title}>
            {remainingCount !== null && (
              <View style={styles.badge}>
                <Text variant="detailStrong" color="accent">
                  {remainingCount} left
                </Text>
              </View>
            )}
          </StackHeader>
          {!isOnline && (
            <StatusLine icon={CloudOff} message="Offline. New research needs a connection." />
          )}
        </>
      }
      footer={isButtonFixed && !isLoading && startButton}
    >
      {isLoading ? (
        <SkeletonRows label="Loading research" />
      ) : (
        <ResearchStatus taskId={task.id} research={research} isOnline={isOnline} />
      )}
      {hasRuns && <ResearchResult key={runs[0].id} runs={runs} />}
      {!isButtonFixed && startButton}
    </Screen>
  );
}

/** What the screen shows above the runs, or in their place. */
function ResearchStatus({ taskId, research: { runs, isRunning, error, refreshStatus }, isOnline }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const hasRuns = runs.length > 0;
  const failure = error && describeResearchFailure(error);

  if (isRunning) {
    return <ResearchProgress hasSkeleton={!hasRuns} />;
  }
  if (hasRuns) {
    return (
      failure && (
        <Notice
          tone="danger"
          message={`${failure.title}. ${failure.message}`}
          actionLabel="OK"
          onAction={() => dispatch(researchRequestCleared(taskId))}
        />
      )
    );
  }
  if (failure) {
    return (
      <View role="alert" style={styles.centered}>
        <EmptyState icon={CircleAlert} {...failure} />
      </View>
    );
  }
  return (
    <>
      {refreshStatus === 'failed' && isOnline && (
        <Notice tone="warning" message="Couldn't check for earlier research. Trying again…" />
      )}
      <EmptyState
        icon={BookOpen}
        title="Not sure where to start?"
        message="Research searches the web and sums up what to get, what to watch out for and the steps to take, with links to its sources."
        style={styles.centered}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
}));
