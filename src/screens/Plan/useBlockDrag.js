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
import { computeEdgeSpeed } from './useTimelineScroll';

const LONG_PRESS_MS = 300;
const STEP_ANIMATION_MS = 60;
/** A finger that moves less than this leaves the block at its start, even between two steps. */
const JITTER_DISTANCE = 4;

/**
 * Drags a block after a long press; a touch that moves sooner is a scroll or a swipe.
 * draggedStart is the snapped instant under the finger, or null outside a drag.
 */
export function useBlockDrag({ item, scale, day, scroll, onDrop }) {
  const { haptics } = useAdapters();
  const { start, end, top: restingTop } = item;
  const { offset: scrollOffset, edgeSpeed, viewportHeight } = scroll;
  const [draggedStart, setDraggedStart] = useState(null);
  const isDragging = draggedStart !== null;
  const top = useSharedValue(restingTop);
  /** `{ screenY, viewportY, scrollOffset }` at the long press, or null outside a drag. */
  const origin = useSharedValue(null);
  const dragDistance = useSharedValue(0);

  function computeStart(pointerDistance, currentScrollOffset) {
    'worklet';
    const distance = pointerDistance + currentScrollOffset - origin.get().scrollOffset;
    return Math.abs(distance) < JITTER_DISTANCE
      ? start
      : snapBlockStart(getInstantAt(scale, restingTop + distance), end - start, day);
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
      dragDistance.set(0);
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
      dragDistance.set(distance);
      edgeSpeed.set(computeEdgeSpeed(viewportY + distance, distance, viewportHeight));
    },
    onDeactivate({ canceled }) {
      'worklet';
      scheduleOnRN(
        finishDrag,
        canceled ? start : computeStart(dragDistance.get(), scrollOffset.get()),
      );
      origin.set(null);
      edgeSpeed.set(0);
    },
  });

  // A reaction rather than onUpdate, since edge scrolling moves the block under a resting finger.
  useAnimatedReaction(
    () => (origin.get() ? computeStart(dragDistance.get(), scrollOffset.get()) : null),
    (instant, previousInstant) => {
      if (instant !== null && instant !== previousInstant) {
        top.set(withTiming(getOffsetAt(scale, instant), { duration: STEP_ANIMATION_MS }));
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
