import { useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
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
  const height = scale.offsets.at(-1);
  const scroll = useTimelineScroll(height + 2 * TIMELINE_PADDING);
  const containsNow = ({ start, end }) => start <= now && now < end;

  const scrollToAnchor = useEffectEvent(() => {
    const y = getOffsetAt(scale, findScrollAnchor(dayPlan, now));
    scroll.ref.current.scrollTo({ y, animated: false });
  });
  useLayoutEffect(() => {
    if (scroll.isMeasured) {
      scrollToAnchor();
    }
  }, [scroll.isMeasured, day, window.start, plan?.id, calendar.isLoaded]);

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
        scale={scale}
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
        <View style={styles.items}>{items.map(renderItem)}</View>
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
