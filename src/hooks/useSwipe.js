import { useEffect, useMemo, useRef, useState } from 'react';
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

  const handlers = useRef(null);

  useEffect(() => {
    handlers.current = { onSwipeLeft, onSwipeRight };
  });

  // Each new configuration is sent to the native gesture handler, so a render must not make one.
  const gestureConfig = useMemo(() => {
    function finishSwipe(distance) {
      setDirection(null);
      if (Math.abs(distance) < TRIGGER_DISTANCE) {
        translation.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        return;
      }
      // A list reuses the view for another item, so it must not stay open.
      translation.set(0);
      const onSwipe = distance > 0 ? handlers.current.onSwipeRight : handlers.current.onSwipeLeft;
      onSwipe?.();
    }

    return {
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
    };
  }, [isEnabled, maxTranslation, translation]);

  return { gesture: usePanGesture(gestureConfig), slideStyle, direction };
}
