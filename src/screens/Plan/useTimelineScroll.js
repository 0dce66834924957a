import { useMemo, useState } from 'react';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_HEIGHT = 56;
const MAX_SPEED_PER_MS = 0.6;
const MIN_DRAG_DISTANCE = 8;

/**
 * Returns the scroll speed in points per millisecond for a pointer at pointerY in the viewport.
 * The pointer must have moved toward the edge, so that lifting a block there scrolls nothing.
 */
export function computeEdgeSpeed(pointerY, dragDistance, viewportHeight) {
  'worklet';
  if (Math.abs(dragDistance) < MIN_DRAG_DISTANCE) {
    return 0;
  }
  const edgeDistance = dragDistance < 0 ? pointerY : viewportHeight - pointerY;
  const depth = clamp(1 - edgeDistance / EDGE_HEIGHT, 0, 1);
  return Math.sign(dragDistance) * depth * MAX_SPEED_PER_MS;
}

/** The timeline's scroll state. A dragged block locks it, and scrolls it through dragScroll. */
export function useTimelineScroll(contentHeight) {
  const ref = useAnimatedRef();
  const offset = useScrollOffset(ref);
  const edgeSpeed = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isLocked, setIsLocked] = useState(false);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const distance = edgeSpeed.get() * (timeSincePreviousFrame ?? 0);
    if (distance !== 0) {
      offset.set(clamp(offset.get() + distance, 0, contentHeight - viewportHeight));
      scrollTo(ref, 0, offset.get(), false);
    }
  }, false);

  const dragScroll = useMemo(
    () => ({
      offset,
      edgeSpeed,
      viewportHeight,
      setDragActive(isActive) {
        edgeSpeed.set(0);
        setIsLocked(isActive);
        frameCallback.setActive(isActive);
      },
    }),
    [offset, edgeSpeed, viewportHeight, frameCallback],
  );

  return {
    ref,
    offset,
    isMeasured: viewportHeight > 0,
    isLocked,
    dragScroll,
    handleLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
  };
}
