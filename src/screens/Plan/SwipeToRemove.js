import Trash2 from 'lucide-react-native/icons/trash-2';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';

const TRIGGER_DISTANCE = 80;

/** Calls onRemove after a swipe to either side. */
export function SwipeToRemove({ isEnabled, onRemove, children }) {
  const styles = useStyles();

  return (
    <Swipeable
      enabled={isEnabled}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      renderLeftActions={progress => <RemoveAction progress={progress} alignItems="flex-start" />}
      renderRightActions={progress => <RemoveAction progress={progress} alignItems="flex-end" />}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

function RemoveAction({ progress, alignItems }) {
  const styles = useStyles();
  // At rest, its color would show around the block's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.action, { alignItems }, visibilityStyle]}>
      <Icon icon={Trash2} color="onDanger" />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, borderRadius: radii.field },
  content: { flex: 1, borderRadius: radii.field, backgroundColor: colors.canvas },
  action: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: colors.danger,
  },
}));
