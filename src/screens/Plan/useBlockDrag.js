import { useEffect, useEffectEvent, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAdapters } from '../../context/RuntimeContext';
import { snapBlockStart } from '../../domain/plans';
import { getInstantAt, getOffsetAt } from '../../domain/timeScale';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { TIMELINE_PADDING } from './timelineMetrics';

const LONG_PRESS_MS = 400;
const STEP_ANIMATION_MS = 60;
/** A finger rolls about this far while it rests or lifts, so a drag starts beyond it. */
const TOUCH_SLOP = 10;

/**
 * Drags a block after a long press; a touch that moves sooner is a scroll or a swipe.
 * sharedScale is a shared value that holds the TimeScale.
 * draggedStart is the snapped instant under the finger, or null outside a drag.
 */
export function useBlockDrag({ item, sharedScale, day, scroll, onDrop }) {
  const { haptics } = useAdapters();
  const { start, end, top: restingTop } = item;
  const { offset: scrollOffset, pointer } = scroll;
  const [draggedStart, setDraggedStart] = useState(null);
  const isDragging = draggedStart !== null;
  const top = useSharedValue(restingTop);
  /** `{ screenY, viewportY, scrollOffset }` at the long press, or null outside a drag. */
  const origin = useSharedValue(null);

  function computeStart(currentPointer, currentScrollOffset) {
    'worklet';
    if (!currentPointer) {
      return start;
    }
    const distance = currentPointer.distance + currentScrollOffset - origin.get().scrollOffset;
    return snapBlockStart(getInstantAt(sharedScale.get(), restingTop + distance), end - start, day);
  }

  function showStep(instant) {
    haptics.playTick();
    setDraggedStart(instant);
  }

  function finishDrag(instant) {
    setDraggedStart(null);
    onDrop(instant);
  }

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate({ y, absoluteY }) {
      'worklet';
      pointer.set(null);
      origin.set({
        screenY: absoluteY,
        viewportY: TIMELINE_PADDING + restingTop + y - scrollOffset.get(),
        scrollOffset: scrollOffset.get(),
      });
    },
    onUpdate({ absoluteY }) {
      'worklet';
      const { screenY, viewportY } = origin.get();
      const distance = absoluteY - screenY;
      if (pointer.get() || Math.abs(distance) > TOUCH_SLOP) {
        pointer.set({ viewportY: viewportY + distance, distance });
      }
    },
    onDeactivate({ canceled }) {
      'worklet';
      scheduleOnRN(finishDrag, canceled ? start : computeStart(pointer.get(), scrollOffset.get()));
      origin.set(null);
      pointer.set(null);
    },
  });

  // A reaction rather than onUpdate, since edge scrolling moves the block under a resting finger.
  useAnimatedReaction(
    () => (origin.get() ? computeStart(pointer.get(), scrollOffset.get()) : null),
    (instant, previousInstant) => {
      if (instant !== null && instant !== previousInstant) {
        top.set(
          withTiming(getOffsetAt(sharedScale.get(), instant), { duration: STEP_ANIMATION_MS }),
        );
        scheduleOnRN(showStep, instant);
      }
    },
  );

  // The cleanup also releases the timeline if a sync removes the block during its drag.
  const setDragActive = useEffectEvent(isActive => scroll.setDragActive(isActive));
  useEffect(() => {
    if (!isDragging) {
      top.set(withTiming(restingTop, { duration: MOTION_DURATION_MS }));
      return undefined;
    }
    setDragActive(true);
    return () => setDragActive(false);
  }, [isDragging, restingTop, top]);

  const positionStyle = useAnimatedStyle(() => ({ top: top.get() }));

  return { gesture, draggedStart, positionStyle };
}
