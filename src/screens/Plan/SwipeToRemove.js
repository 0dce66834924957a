import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useSwipe } from '../../hooks/useSwipe';
import { radii } from '../../theme/metrics';

/** Calls onRemove after a swipe to either side. */
export function SwipeToRemove({ isEnabled, onRemove, children }) {
  const styles = useStyles();
  const { gesture, slideStyle, direction } = useSwipe({
    isEnabled,
    onSwipeLeft: onRemove,
    onSwipeRight: onRemove,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {direction && (
          <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <Icon icon={Trash2} color="onDanger" />
            <Icon icon={Trash2} color="onDanger" />
          </View>
        )}
        <Animated.View style={[styles.content, slideStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', borderRadius: radii.field },
  content: { flex: 1, borderRadius: radii.field, backgroundColor: colors.canvas },
  backdrop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    backgroundColor: colors.danger,
  },
}));
