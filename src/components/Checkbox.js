import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAdapters } from '../context/RuntimeContext';
import { createStyleHook } from '../hooks/createStyleHook';
import { MOTION_DURATION_MS, TOUCH_TARGET, radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Checkbox({ isChecked, onChange, label, size = 24, style }) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: MOTION_DURATION_MS }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.4, { duration: MOTION_DURATION_MS }) }],
  }));

  function toggleCheck() {
    haptics.playTick();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleCheck}
      style={[styles.target, style]}
    >
      <View style={[styles.ring, { width: size, height: size }]}>
        <Animated.View style={[styles.fill, fillStyle]}>
          <Icon icon={Check} color="onAccent" size={size * 0.6} strokeWidth={3} />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const RING_WIDTH = 2;

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: RING_WIDTH, borderColor: colors.control, borderRadius: radii.round },
  fill: {
    position: 'absolute',
    inset: -RING_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
