import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';

const TRIGGER_DISTANCE = 88;

/** A swipe to the right calls onTomorrow, if given; a swipe to the left calls onDelete. */
export function SwipeActions({ onTomorrow, onDelete, children }) {
  const styles = useStyles();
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

  const renderTomorrow = () => (
    <View aria-hidden style={[styles.action, styles.tomorrow]}>
      <Icon icon={Sunrise} color="onAccent" />
      <Text variant="bodyStrong" color="onAccent">
        Tomorrow
      </Text>
    </View>
  );

  const renderDelete = () => (
    <View aria-hidden style={[styles.action, styles.delete]}>
      <Text variant="bodyStrong" color="onDanger">
        Delete
      </Text>
      <Icon icon={Trash2} color="onDanger" />
    </View>
  );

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

const useStyles = createStyleHook(({ colors }) => ({
  action: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  tomorrow: { backgroundColor: colors.accent },
  delete: { justifyContent: 'flex-end', backgroundColor: colors.danger },
}));
