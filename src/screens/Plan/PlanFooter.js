import { ScrollView } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { createStyleHook } from '../../hooks/createStyleHook';
import { GUTTER } from '../../theme/metrics';
import { DraftButtons } from './DraftButtons';
import { GeneratePrompt } from './GeneratePrompt';
import { PlanNotice } from './PlanNotice';
import { UnscheduledTasks } from './UnscheduledTasks';
import { useTaskEntries } from './useTaskEntries';

/** What stays in view below the timeline. onLayout reports its size. */
export function PlanFooter({ dayPlan, actions, onSelectDate, onLayout }) {
  const styles = useStyles();
  const { date, today, plan, draft } = dayPlan;
  const unscheduledEntries = useTaskEntries(
    date < today ? undefined : plan?.unscheduledTasks,
  ).filter(({ task }) => task.status === 'open');
  const hasContent = !plan || draft || actions.error || unscheduledEntries.length > 0;

  return (
    <ScrollView
      bounces={false}
      onLayout={onLayout}
      style={styles.footer}
      contentContainerStyle={hasContent && styles.content}
    >
      <PlanNotice dayPlan={dayPlan} actions={actions} />
      {unscheduledEntries.length > 0 && (
        <UnscheduledTasks plan={plan} entries={unscheduledEntries} />
      )}
      {draft && <DraftButtons draft={draft} actions={actions} />}
      {!plan && <GeneratePrompt dayPlan={dayPlan} actions={actions} onSelectDate={onSelectDate} />}
      <ConfirmDialog
        isVisible={actions.isConfirmingReplace}
        title="Replace this day's plan?"
        message="You already accepted a plan for this day. This draft takes its place, here and in your calendar feed."
        confirmLabel="Replace plan"
        onConfirm={actions.confirmReplace}
        onCancel={actions.cancelReplace}
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // It scrolls only when large text makes it too tall.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  content: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
