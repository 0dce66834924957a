import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';

export const HOUR_LABEL_WIDTH = 64;
export const TIMELINE_PADDING = 14;

const MAX_FONT_SCALE = 2;

/** Returns the timeline's heights, which grow with the font. Half an hour is one touch target. */
export function useTimelineMetrics() {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const minHeight = TOUCH_TARGET * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
    return { minHeight, hourHeight: 2 * minHeight };
  }, [fontScale]);
}

/** Returns the absolute position of a TimelineItem. */
export function getItemFrame({ top, height, columnIndex, columnCount }) {
  return {
    position: 'absolute',
    top,
    height,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
    paddingVertical: 1.5,
    paddingLeft: columnIndex > 0 ? 3 : 0,
  };
}
