import { useIsFocused } from '@react-navigation/native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useCurrentToast } from '../context/ToastContext';
import { createStyleHook } from '../hooks/createStyleHook';
import { GUTTER, MOTION_DURATION_MS, TOUCH_TARGET, radii } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the current toast on the focused screen. */
export function Toast({ bottomOffset }) {
  const styles = useStyles();
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { bottom: bottomOffset + 12 }]}
    >
      <Text variant="bodyStrong" color="onInverse" numberOfLines={3} style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Touchable onPress={toast.onUndo} style={styles.undoButton}>
          <Text variant="button" color="inverseAccent">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: radii.button,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 14 },
  undoButton: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
}));
