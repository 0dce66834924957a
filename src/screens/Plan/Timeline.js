import { useDeferredValue, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useDerivedValue } from 'react-native-reanimated';
import { getOffsetAt } from '../../domain/timeScale';
import { findScrollAnchor, layOutTimeline } from '../../domain/timelineLayout';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useNow } from '../../hooks/useClock';
import { GUTTER } from '../../theme/metrics';
import { AcceptedBlock } from './AcceptedBlock';
import { DraftBlock } from './DraftBlock';
import { EventBlock } from './EventBlock';
import { HourGrid } from './HourGrid';
import { NowLine } from './NowLine';
import { HOUR_LABEL_WIDTH, TIMELINE_PADDING, useTimelineMetrics } from './timelineMetrics';
import { useTimelineScroll } from './useTimelineScroll';

/** The whole day, scrolled to where its plan begins. */
export function Timeline({ dayPlan, onOpenBlock }) {
  const { day, window, timezone, plan, draft, blocks, events, calendar } = dayPlan;
  const styles = useStyles();
  const now = useNow();
  const metrics = useTimelineMetrics();
  const { items, scale } = useMemo(
    () => layOutTimeline({ day, blocks, events }, metrics),
    [day, blocks, events, metrics],
  );
  const sharedScale = useDerivedValue(() => scale);
  const height = scale.offsets.at(-1);
  const scroll = useTimelineScroll(height + 2 * TIMELINE_PADDING);
  const containsNow = ({ start, end }) => start <= now && now < end;

  const anchorOffset = Math.min(
    getOffsetAt(scale, findScrollAnchor(dayPlan, now)),
    scroll.maxOffset,
  );
  const contentKey = `${day.start} ${plan?.id}`;
  const isMeasured = scroll.viewportHeight > 0;
  const scrollToAnchor = useEffectEvent(() =>
    scroll.ref.current.scrollTo({ y: anchorOffset, animated: false }),
  );
  useLayoutEffect(() => {
    if (isMeasured) {
      scrollToAnchor();
    }
  }, [isMeasured, contentKey, window.start, calendar.isLoaded]);

  // A new day or plan shows the items in view first, and mounts the others in a deferred render.
  const isNewContent = useDeferredValue(contentKey) !== contentKey;
  const isInView = item =>
    item.top + item.height > anchorOffset - TIMELINE_PADDING &&
    item.top < anchorOffset + scroll.viewportHeight;
  const mountedItems = isNewContent ? items.filter(isInView) : items;

  function renderItem(item) {
    if (item.event) {
      return <EventBlock key={item.key} item={item} scrollOffset={scroll.offset} />;
    }
    if (draft) {
      return <DraftBlock key={item.key} item={item} scrollOffset={scroll.offset} />;
    }
    return (
      <AcceptedBlock
        key={item.key}
        planId={plan.id}
        item={item}
        sharedScale={sharedScale}
        day={day}
        scroll={scroll.dragScroll}
        isCurrent={containsNow(item)}
        onOpen={onOpenBlock}
      />
    );
  }

  return (
    <Animated.ScrollView
      ref={scroll.ref}
      scrollEnabled={!scroll.isLocked}
      onLayout={scroll.handleLayout}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <View style={{ height }}>
        <HourGrid day={day} window={window} timezone={timezone} scale={scale} />
        <View style={styles.items}>{mountedItems.map(renderItem)}</View>
        {containsNow(day) && <NowLine top={getOffsetAt(scale, now)} />}
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewport: { flex: 1, marginTop: 4, borderTopWidth: 1, borderColor: colors.divider },
  content: { paddingVertical: TIMELINE_PADDING },
  items: { flex: 1, marginLeft: HOUR_LABEL_WIDTH, marginRight: GUTTER },
}));
