import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useAdapters } from '../../context/RuntimeContext';
import { useNow } from '../../hooks/useClock';
import { createRetryingJob } from '../../services/backoff';
import {
  combineStops,
  subscribeToForeground,
  subscribeToReconnect,
  subscribeToTopic,
} from '../../services/subscriptions';
import { isResearchRunning, refreshResearch, selectResearch } from '../../store/research';
import { selectRemainingCount } from '../../store/usage';

/**
 * Returns the research of a task, and keeps its runs current while the screen has focus.
 * `refreshStatus` is `loading`, `loaded`, or `failed` while a retry is due.
 */
export function useResearch(taskId) {
  const store = useStore();
  const { lifecycle } = useAdapters();
  const now = useNow();
  const research = useSelector(state => selectResearch(state, taskId));
  const remainingCount = useSelector(state => selectRemainingCount(state, 'research', now));
  const [refreshStatus, setRefreshStatus] = useState('loading');

  useFocusEffect(
    useCallback(() => {
      const job = createRetryingJob(async () => {
        try {
          await store.dispatch(refreshResearch(taskId));
          setRefreshStatus('loaded');
        } catch (error) {
          setRefreshStatus('failed');
          throw error;
        }
      });
      job.requestRun();
      return combineStops([
        job.stop,
        subscribeToTopic(store, 'research', job.restart),
        subscribeToReconnect(store, job.restart),
        subscribeToForeground(lifecycle, job.restart),
      ]);
    }, [store, lifecycle, taskId]),
  );

  return {
    runs: research.runs,
    isRunning: isResearchRunning(research),
    error: research.request?.error ?? null,
    refreshStatus,
    remainingCount,
  };
}
