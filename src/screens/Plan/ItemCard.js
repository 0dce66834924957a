import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';
import { StickyView } from './StickyView';
import { TIMELINE_PADDING, useTimelineMetrics } from './timelineMetrics';
import { useInstantFormatters } from './useInstantFormatters';

const TEXT_COLORS = {
  event: { title: 'textMuted', detail: 'textMuted' },
  excluded: { title: 'textMuted', detail: 'textMuted' },
  draft: { title: 'text', detail: 'accent' },
  accepted: { title: 'text', detail: 'accent' },
  overlapping: { title: 'text', detail: 'warning' },
  done: { title: 'textMuted', detail: 'textMuted' },
  dragged: { title: 'onAccent', detail: 'onAccent' },
};

/** Heights at which the layout gains a line, as multiples of the minimum height. */
const TIME_LINE_HEIGHT_RATIO = 1.25;
const WRAPPED_TITLE_HEIGHT_RATIO = 1.75;

/**
 * The face of a block or an event: one line when short, with the time below when tall.
 * The text of a tall card stays in view while it scrolls. status is spoken after the title and time.
 * @param {{ variant: keyof typeof TEXT_COLORS }} props
 */
export function ItemCard({
  item,
  variant,
  title,
  interval,
  status,
  icon,
  scrollOffset,
  style,
  ...props
}) {
  const styles = useStyles();
  const { minHeight } = useTimelineMetrics();
  const { formatInstant, formatInterval } = useInstantFormatters();
  const colors = TEXT_COLORS[variant];
  const heightRatio = item.height / minHeight;
  const isSingleLine = heightRatio < TIME_LINE_HEIGHT_RATIO;
  const isNarrow = item.columnCount > 1;
  const isDragged = variant === 'dragged';
  const spareHeight = item.height - WRAPPED_TITLE_HEIGHT_RATIO * minHeight;
  const intervalLabel = formatInterval(interval);

  const content = (
    <View style={[styles.content, isSingleLine ? styles.centeredContent : styles.tallContent]}>
      <View style={[styles.labels, isSingleLine && styles.inlineLabels]}>
        <Text
          variant="bodyStrong"
          color={colors.title}
          numberOfLines={spareHeight < 0 ? 1 : 2}
          style={[styles.title, ['done', 'excluded'].includes(variant) && styles.struckTitle]}
        >
          {title}
        </Text>
        {!(isSingleLine && isNarrow) && (
          <Text variant="detail" color={colors.detail} numberOfLines={1} style={styles.time}>
            {isSingleLine || isNarrow ? formatInstant(interval.start) : intervalLabel}
          </Text>
        )}
      </View>
      {icon && <Icon icon={icon} color={colors.detail} size={16} style={styles.icon} />}
    </View>
  );

  return (
    <Pressable
      role="button"
      aria-label={[title, intervalLabel, status].filter(Boolean).join(', ')}
      style={({ pressed }) => [
        styles.card,
        styles[variant],
        isNarrow && styles.narrowCard,
        pressed && !isDragged && styles.pressedCard,
        style,
      ]}
      {...props}
    >
      {spareHeight > 0 ? (
        <StickyView
          scrollOffset={scrollOffset}
          top={TIMELINE_PADDING + item.top}
          maxShift={isDragged ? 0 : spareHeight}
        >
          {content}
        </StickyView>
      ) : (
        content
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors }) => {
  const createSolidStyle = (backgroundColor, borderLeftColor) => ({
    borderLeftWidth: 4,
    borderLeftColor,
    backgroundColor,
  });
  return {
    card: { flex: 1, overflow: 'hidden', paddingHorizontal: 12, borderRadius: radii.field },
    pressedCard: { opacity: 0.6 },
    narrowCard: { paddingHorizontal: 8 },
    event: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.inset },
    excluded: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.canvas },
    draft: {
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.accentGraphic,
      backgroundColor: colors.surface,
    },
    accepted: createSolidStyle(colors.accentTint, colors.accentGraphic),
    overlapping: createSolidStyle(colors.warningTint, colors.priorityMedium),
    done: createSolidStyle(colors.inset, colors.control),
    dragged: createSolidStyle(colors.accent, colors.accent),
    content: { flexDirection: 'row', gap: 6 },
    centeredContent: { flex: 1, alignItems: 'center' },
    tallContent: { paddingTop: 7 },
    labels: { flex: 1 },
    inlineLabels: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    title: { flexShrink: 1, lineHeight: 20, fontWeight: '700' },
    struckTitle: { textDecorationLine: 'line-through' },
    time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
    icon: { marginVertical: 2 },
  };
});
