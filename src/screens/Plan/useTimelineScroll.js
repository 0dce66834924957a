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

/**
 * @typedef {object} DragPointer
 * @property {number} viewportY The finger's position in the viewport.
 * @property {number} distance How far it has moved down the screen since the long press.
 */

/**
 * Returns the scroll speed in points per millisecond. Only the edge that the pointer has moved
 * toward scrolls, so that a block can be dragged away from an edge.
 * @param {DragPointer} pointer
 */
function computeEdgeSpeed({ viewportY, distance }, viewportHeight) {
  'worklet';
  const edgeDistance = distance < 0 ? viewportY : viewportHeight - viewportY;
  const depth = clamp(1 - edgeDistance / EDGE_HEIGHT, 0, 1);
  return Math.sign(distance) * depth * MAX_SPEED_PER_MS;
}

/** The timeline's scroll state. A dragged block locks it, and scrolls it through dragScroll. */
export function useTimelineScroll(contentHeight) {
  const ref = useAnimatedRef();
  const offset = useScrollOffset(ref);
  /** A DragPointer, or null until the finger that holds a block has moved. */
  const pointer = useSharedValue(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isLocked, setIsLocked] = useState(false);
  const maxOffset = contentHeight - viewportHeight;

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const speed = pointer.get() ? computeEdgeSpeed(pointer.get(), viewportHeight) : 0;
    if (speed !== 0) {
      offset.set(clamp(offset.get() + speed * (timeSincePreviousFrame ?? 0), 0, maxOffset));
      scrollTo(ref, 0, offset.get(), false);
    }
  }, false);

  const dragScroll = useMemo(
    () => ({
      offset,
      pointer,
      setDragActive(isActive) {
        setIsLocked(isActive);
        frameCallback.setActive(isActive);
      },
    }),
    [offset, pointer, frameCallback],
  );

  return {
    ref,
    offset,
    maxOffset,
    viewportHeight,
    isLocked,
    dragScroll,
    handleLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
  };
}
