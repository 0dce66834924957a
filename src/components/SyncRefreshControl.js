import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { syncNow } from '../store/sync';

/** A list's refreshControl that syncs. SyncStatus reports a failure. props come from ScrollView. */
export function SyncRefreshControl(props) {
  const dispatch = useDispatch();
  const theme = useTheme();
  const { isRunning, run } = useAsyncAction(() => dispatch(syncNow()));
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={theme.colors.textMuted}
      colors={[theme.colors.accent]}
      progressBackgroundColor={theme.colors.surface}
      {...props}
    />
  );
}
