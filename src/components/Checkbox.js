import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useAdapters } from '../context/RuntimeContext';
import { createStyleHook } from '../hooks/createStyleHook';
import { MOTION_DURATION_MS, TOUCH_TARGET, radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FILL_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS);

export function Checkbox({ isChecked, onChange, label, size = 24, style }) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const [hasBeenPressed, setHasBeenPressed] = useState(false);

  function toggleCheck() {
    haptics.playTick();
    setHasBeenPressed(true);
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
        {isChecked && (
          <Animated.View entering={hasBeenPressed ? FILL_ANIMATION : undefined} style={styles.fill}>
            <Icon icon={Check} color="onAccent" size={size * 0.6} strokeWidth={3} />
          </Animated.View>
        )}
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
