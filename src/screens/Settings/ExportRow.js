import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../context/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareAccountExport } from '../../store/accountExport';
import { describeError } from '../../utils/describeError';
import { SettingsRow } from './SettingsRow';

export function ExportRow() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { run, isRunning, error } = useAsyncAction(() => dispatch(shareAccountExport()));

  return (
    <>
      <SettingsRow
        icon={Share}
        label="Export my data"
        detail="Your whole account, as one file"
        hasChevron={false}
        accessory={isRunning && <ActivityIndicator aria-hidden color={colors.accent} />}
        aria-busy={isRunning}
        onPress={run}
      />
      {error && (
        <Notice
          tone="danger"
          message={describeError(error)}
          actionLabel="Retry"
          onAction={run}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 14, marginBottom: 12 },
});
