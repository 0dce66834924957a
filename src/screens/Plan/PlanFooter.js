import { View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { createStyleHook } from '../../hooks/createStyleHook';
import { GUTTER } from '../../theme/metrics';
import { DraftButtons } from './DraftButtons';
import { GeneratePrompt } from './GeneratePrompt';
import { PlanNotice } from './PlanNotice';
import { UnscheduledTasks } from './UnscheduledTasks';

/** What stays in view below the timeline. onLayout reports its size. */
export function PlanFooter({ dayPlan, actions, onSelectDate, onLayout }) {
  const styles = useStyles();
  const { date, today, plan, draft } = dayPlan;

  return (
    <View onLayout={onLayout} style={styles.footer}>
      <PlanNotice dayPlan={dayPlan} actions={actions} />
      {plan && date >= today && <UnscheduledTasks plan={plan} />}
      {draft && <DraftButtons draft={draft} actions={actions} />}
      {!plan && <GeneratePrompt dayPlan={dayPlan} actions={actions} onSelectDate={onSelectDate} />}
      <ConfirmDialog
        isVisible={actions.isConfirmingReplace && draft !== null}
        title="Replace this day's plan?"
        message="You already accepted a plan for this day. This draft takes its place, here and in your calendar feed."
        confirmLabel="Replace plan"
        onConfirm={actions.confirmReplace}
        onCancel={actions.cancelReplace}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
