import { createSelector } from '@reduxjs/toolkit';
import { compareIntervals, parseInterval, serializeInterval } from '../domain/intervals';
import { findDayPlans } from '../domain/plans';
import { selectRecord, selectRecords, updateRecords } from './records';
import { selectTask } from './tasks';

export const selectPlans = state => selectRecords(state, 'plans');

/** Returns `{ accepted, draft }`; compare results with shallowEqual. */
export const selectDayPlans = (state, date, today) => findDayPlans(selectPlans(state), date, today);

export const selectPlannedDates = createSelector(
  [selectPlans],
  plans => new Set(plans.filter(plan => plan.status === 'accepted').map(plan => plan.date)),
);

/** Returns the task, or null, of each block or unscheduled entry. */
export const selectEntryTasks = (state, entries) =>
  entries.map(entry => selectTask(state, entry.taskId));

/** Adds its task to each entry. An entry without one is only hidden, so Undo of a deletion restores it. */
export function joinTasks(entries, tasks) {
  return entries
    .map((entry, index) => ({ ...entry, task: tasks[index] }))
    .filter(({ task }) => task);
}

/** Does nothing if another device has replaced the plan. */
const updateBlocks = (planId, getNextBlocks) => (dispatch, getState) => {
  const plan = selectRecord(getState(), 'plans', planId);
  if (plan) {
    const blocks = getNextBlocks(plan.blocks).sort((first, second) =>
      compareIntervals(parseInterval(first), parseInterval(second)),
    );
    dispatch(updateRecords('plans', [{ id: planId, changes: { blocks } }]));
  }
};

function omitBlock(blocks, blockId) {
  return blocks.filter(block => block.id !== blockId);
}

/** Moves a block to the instant start and keeps its duration. */
export const moveBlock = (planId, blockId, start) =>
  updateBlocks(planId, blocks =>
    blocks.map(block => {
      if (block.id !== blockId) {
        return block;
      }
      const end = start + Date.parse(block.end) - Date.parse(block.start);
      return { ...block, ...serializeInterval({ start, end }) };
    }),
  );

export const removeBlock = (planId, blockId) =>
  updateBlocks(planId, blocks => omitBlock(blocks, blockId));

export const restoreBlock = (planId, { id, taskId, title, start, end }) =>
  updateBlocks(planId, blocks => [...omitBlock(blocks, id), { id, taskId, title, start, end }]);
