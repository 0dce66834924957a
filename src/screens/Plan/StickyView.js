import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

/** Follows scrollOffset once that passes top, by at most maxShift, and so stays in view. */
export function StickyView({ scrollOffset, top, maxShift, children }) {
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(scrollOffset.get() - top, 0, maxShift) }],
  }));
  return <Animated.View style={stickyStyle}>{children}</Animated.View>;
}
