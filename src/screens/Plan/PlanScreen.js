import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useToday } from '../../hooks/useClock';
import { selectHasLoaded, selectIsOnline } from '../../store/sync';
import { AllDayEvents } from './AllDayEvents';
import { BlockSheet } from './BlockSheet';
import { CalendarNotice } from './CalendarNotice';
import { PlanFooter } from './PlanFooter';
import { PlanHeader } from './PlanHeader';
import { PlanToolbar } from './PlanToolbar';
import { Timeline } from './Timeline';
import { useDayPlan } from './useDayPlan';
import { useDraftActions } from './useDraftActions';
import { useSelectedDate } from './useSelectedDate';

/** The controls do not scroll, so larger text would leave no room for the timeline between them. */
const CONTROLS_MAX_FONT_SCALE = 1.3;

export function PlanScreen({ route }) {
  const today = useToday();
  const [date, setDate] = useSelectedDate(route.params, today);
  const hasLoaded = useSelector(selectHasLoaded);
  const dayPlan = useDayPlan(date, today);
  const actions = useDraftActions(dayPlan);
  const [blockSheet, setBlockSheet] = useState({ openCount: 0 });
  const [footerHeight, setFooterHeight] = useState(0);

  const openBlock = useCallback(
    (planId, block) =>
      setBlockSheet(({ openCount }) => ({ openCount: openCount + 1, planId, block })),
    [],
  );

  const header = <PlanHeader date={date} today={today} onSelectDate={setDate} />;
  if (!hasLoaded) {
    return (
      <Screen header={header}>
        <FirstLoad />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false} toastOffset={footerHeight}>
      <MaxFontScaleContext value={CONTROLS_MAX_FONT_SCALE}>
        <PlanToolbar dayPlan={dayPlan} actions={actions} />
        {actions.error?.code !== 'calendar' && <CalendarNotice calendar={dayPlan.calendar} />}
        <AllDayEvents events={dayPlan.events} />
      </MaxFontScaleContext>
      <Timeline dayPlan={dayPlan} onOpenBlock={openBlock} />
      <MaxFontScaleContext value={CONTROLS_MAX_FONT_SCALE}>
        <PlanFooter
          dayPlan={dayPlan}
          actions={actions}
          onSelectDate={setDate}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        />
      </MaxFontScaleContext>
      {blockSheet.block && (
        <BlockSheet
          key={blockSheet.openCount}
          dayPlan={dayPlan}
          planId={blockSheet.planId}
          block={blockSheet.block}
        />
      )}
    </Screen>
  );
}

function FirstLoad() {
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? (
    <SkeletonRows label="Loading plans" />
  ) : (
    <EmptyState
      icon={CloudOff}
      title="Your plans aren't on this phone yet."
      message="They'll appear once you're online."
    />
  );
}
