import { MINUTE_MS } from './dates';

/**
 * @typedef {import('../api/generated/schemas').PlanBlock & { task: import('../api/generated/schemas').Task }} TaskBlock
 */

/** The scheduler's duration for a task without an estimate. */
const DEFAULT_DURATION_MIN = 30;

export const MOVE_STEP_MIN = 5;
const MOVE_STEP_MS = MOVE_STEP_MIN * MINUTE_MS;

function findLatest(plans, field) {
  return plans.reduce(
    (latest, plan) =>
      latest && Date.parse(latest[field]) > Date.parse(plan[field]) ? latest : plan,
    null,
  );
}

export function filterPlans(plans, date, status) {
  return plans.filter(plan => plan.date === date && plan.status === status);
}

/**
 * Returns the accepted plan of date and the draft that awaits a decision, each or null.
 * Replaced plans linger until the next pull, and two devices can each leave a draft.
 */
export function findDayPlans(plans, date, today) {
  const accepted = findLatest(filterPlans(plans, date, 'accepted'), 'acceptedAt');
  const draft = findLatest(filterPlans(plans, date, 'draft'), 'createdAt');
  const isSuperseded =
    draft && accepted && Date.parse(draft.createdAt) <= Date.parse(accepted.acceptedAt);
  return { accepted, draft: isSuperseded || date < today ? null : draft };
}

export function getPlannedDurationMin(task) {
  return task.durationMin ?? DEFAULT_DURATION_MIN;
}

/** Counts the open tasks that are undated or due on date. An overdue task is due today. */
export function countCandidates(tasks, date, today) {
  const isDue = dueDate => (date === today ? dueDate <= today : dueDate === date);
  return tasks.filter(
    ({ status, dueDate }) => status === 'open' && (dueDate === null || isDue(dueDate)),
  ).length;
}

/** Returns the 5-minute step nearest to instant at which a block of durationMs lies within day. */
export function snapBlockStart(instant, durationMs, day) {
  'worklet';
  const nearestStep = Math.round(instant / MOVE_STEP_MS);
  const lastStep = Math.floor((day.end - durationMs) / MOVE_STEP_MS);
  return Math.max(day.start, Math.min(nearestStep, lastStep) * MOVE_STEP_MS);
}
