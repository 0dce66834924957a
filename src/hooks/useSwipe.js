import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../theme/metrics';

const ACTIVATION_DISTANCE = 16;
const VERTICAL_TOLERANCE = 12;
const TRIGGER_DISTANCE = 80;

/**
 * A horizontal swipe that calls onSwipeLeft or onSwipeRight. Without onSwipeRight, the view does
 * not move to the right. `direction` is that of the swipe in progress, or null, so that a caller
 * renders its backdrop only then: gesture-handler's Swipeable is too slow for dozens of rows.
 */
export function useSwipe({ isEnabled = true, onSwipeLeft, onSwipeRight }) {
  const [direction, setDirection] = useState(null);
  const translation = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));
  const maxTranslation = onSwipeRight ? Infinity : 0;

  function finishSwipe(distance) {
    if (Math.abs(distance) < TRIGGER_DISTANCE) {
      translation.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    } else {
      // A list reuses the view for another item, so it must not stay open.
      translation.set(0);
      const onSwipe = distance > 0 ? onSwipeRight : onSwipeLeft;
      onSwipe?.();
    }
    setDirection(null);
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    onUpdate({ translationX }) {
      'worklet';
      const nextTranslation = Math.min(translationX, maxTranslation);
      if (Math.sign(nextTranslation) !== Math.sign(translation.get())) {
        scheduleOnRN(setDirection, nextTranslation > 0 ? 'right' : 'left');
      }
      translation.set(nextTranslation);
    },
    onDeactivate({ canceled }) {
      'worklet';
      scheduleOnRN(finishSwipe, canceled ? 0 : translation.get());
    },
  });

  return { gesture, slideStyle, direction };
}
