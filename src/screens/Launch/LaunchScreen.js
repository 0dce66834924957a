import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { createStyleHook } from '../../hooks/createStyleHook';
import { selectSyncError } from '../../store/sync';

/** Continues the native launch screen while the stored state is read. */
export function LaunchScreen() {
  const styles = useStyles();
  const hasStorageError = useSelector(state => selectSyncError(state)?.code === 'storage');

  return (
    <View style={styles.screen}>
      <Logo />
      {hasStorageError && (
        <Notice
          tone="warning"
          message="Your data can't be read right now. Voice Do keeps trying; restarting the phone may help."
          style={styles.notice}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 24,
    backgroundColor: colors.canvas,
  },
  notice: { alignSelf: 'stretch' },
}));
