import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { createStyleHook } from '../../hooks/createStyleHook';
import { MOTION_DURATION_MS, radii } from '../../theme/metrics';

const ACTIVATION_DISTANCE = 16;
const VERTICAL_TOLERANCE = 12;
const TRIGGER_DISTANCE = 80;

/**
 * Calls onRemove after a swipe to either side. A day mounts dozens of these at once, which is too
 * slow with gesture-handler's Swipeable.
 */
export function SwipeToRemove({ isEnabled, onRemove, children }) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const translation = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));

  const swipe = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    onActivate() {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate({ translationX }) {
      'worklet';
      translation.set(translationX);
    },
    onDeactivate({ translationX, canceled }) {
      'worklet';
      if (!canceled && Math.abs(translationX) > TRIGGER_DISTANCE) {
        scheduleOnRN(onRemove);
      } else {
        translation.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        scheduleOnRN(setIsSwiping, false);
      }
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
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
