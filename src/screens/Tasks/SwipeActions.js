import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';

const TRIGGER_DISTANCE = 88;

/** A swipe to the right calls onTomorrow, if given; a swipe to the left calls onDelete. */
export function SwipeActions({ onTomorrow, onDelete, children }) {
  const swipeable = useRef(null);

  function runAction(direction) {
    // The list reuses this row for another task, so it must not stay open.
    swipeable.current.reset();
    if (direction === 'right') {
      onTomorrow();
    } else {
      onDelete();
    }
  }

  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      renderLeftActions={onTomorrow && renderTomorrow}
      renderRightActions={renderDelete}
      onSwipeableWillOpen={runAction}
    >
      {children}
    </Swipeable>
  );
}

const renderTomorrow = progress => (
  <SwipeAction progress={progress} icon={Sunrise} label="Tomorrow" color="onAccent" side="left" />
);

const renderDelete = progress => (
  <SwipeAction progress={progress} icon={Trash2} label="Delete" color="onDanger" side="right" />
);

/** Both actions span the row, so each is visible only during its own swipe. */
function SwipeAction({ progress, icon, label, color, side }) {
  const styles = useStyles();
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));

  return (
    <Animated.View aria-hidden style={[styles.action, styles[side], visibilityStyle]}>
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  action: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  left: { backgroundColor: colors.accent },
  right: { flexDirection: 'row-reverse', backgroundColor: colors.danger },
}));
