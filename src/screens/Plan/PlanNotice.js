import { Notice } from '../../components/Notice';
import { describeError } from '../../utils/describeError';

const ERROR_MESSAGES = {
  calendar: "Your calendar couldn't be read, so no plan was made.",
  date_in_past: 'This day has passed. Pick today or a later day.',
  invalid_window: 'Pick an end time after the start time.',
  network: "Can't reach Voice Do. Making or accepting a plan needs a connection.",
};

function describeDraft({ draft, hours }) {
  if (hours.start !== draft.windowStart || hours.end !== draft.windowEnd) {
    return 'Regenerate to use the new hours.';
  }
  if (draft.outcome === 'identical') {
    return "That's the same plan as before, so it wasn't counted.";
  }
  if (draft.outcome === 'empty') {
    return draft.unscheduledCount > 0
      ? "Nothing fits, so this draft wasn't counted. Try longer hours, or tap an event to plan over it."
      : "There's nothing left to plan, so this draft wasn't counted.";
  }
  return null;
}

function getRecoveryProps({ generation, generate, accept, clearErrors, error }) {
  if (error.code === 'calendar') {
    return {
      actionLabel: 'Plan without it',
      onAction: () => generate({ shouldIgnoreCalendar: true }),
    };
  }
  if (['date_in_past', 'invalid_window'].includes(error.code)) {
    return { actionLabel: 'OK', onAction: clearErrors };
  }
  return { actionLabel: 'Retry', onAction: generation.error ? () => generate() : accept };
}

/** The failure of the last Generate or Accept, or else a remark on the draft. */
export function PlanNotice({ dayPlan, actions }) {
  const { error } = actions;
  if (error) {
    return (
      <Notice
        tone="danger"
        message={describeError(error, ERROR_MESSAGES)}
        {...getRecoveryProps(actions)}
      />
    );
  }
  const remark = dayPlan.draft && describeDraft(dayPlan);
  return remark ? <Notice message={remark} /> : null;
}
