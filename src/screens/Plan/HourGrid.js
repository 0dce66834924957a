import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { getOffsetAt } from '../../domain/timeScale';
import { listHourMarks } from '../../domain/timelineLayout';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useFormatters } from '../../hooks/useFormatters';
import { GUTTER, radii } from '../../theme/metrics';
import { HOUR_LABEL_WIDTH } from './timelineMetrics';

const MARK_HEIGHT = 24;

/** The hour lines and labels of day, and a bar along the working hours of window. */
export const HourGrid = memo(function HourGrid({ day, window, timezone, scale }) {
  const styles = useStyles();
  const { formatShortTime } = useFormatters();
  const marks = useMemo(() => listHourMarks(day, timezone), [day, timezone]);
  const windowTop = getOffsetAt(scale, window.start);
  const windowHeight = getOffsetAt(scale, window.end) - windowTop;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {marks.map(({ instant, time }, index) => (
        <View key={index} style={[styles.mark, { top: getOffsetAt(scale, instant) }]}>
          <Text
            variant="detail"
            color="textMuted"
            align="right"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {formatShortTime(time)}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
      <View style={[styles.windowBar, { top: windowTop, height: windowHeight }]} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    position: 'absolute',
    left: 0,
    right: GUTTER,
    height: MARK_HEIGHT,
    marginTop: -MARK_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: HOUR_LABEL_WIDTH, paddingRight: 12, fontSize: 12 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  windowBar: {
    position: 'absolute',
    left: HOUR_LABEL_WIDTH - 7,
    width: 2,
    borderRadius: radii.round,
    backgroundColor: colors.accentGlow,
  },
}));
