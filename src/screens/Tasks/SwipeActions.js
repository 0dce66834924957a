import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useSwipe } from '../../hooks/useSwipe';

const ACTIONS_BY_DIRECTION = {
  right: { icon: Sunrise, label: 'Tomorrow', color: 'onAccent' },
  left: { icon: Trash2, label: 'Delete', color: 'onDanger' },
};

/** A swipe to the right calls onTomorrow, if given; a swipe to the left calls onDelete. */
export function SwipeActions({ onTomorrow, onDelete, children }) {
  const { gesture, slideStyle, direction } = useSwipe({
    onSwipeLeft: onDelete,
    onSwipeRight: onTomorrow,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {direction && <SwipeBackdrop direction={direction} />}
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function SwipeBackdrop({ direction }) {
  const styles = useStyles();
  const { icon, label, color } = ACTIONS_BY_DIRECTION[direction];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, styles[direction]]}>
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  right: { flexDirection: 'row', backgroundColor: colors.accent },
  left: { flexDirection: 'row-reverse', backgroundColor: colors.danger },
}));
