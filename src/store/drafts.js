import { nanoid } from 'nanoid';
import { listBusyIntervals, listDayEvents } from '../domain/calendarEvents';
import { getLocalNow } from '../domain/dates';
import { getDayInterval, getHoursInterval, serializeInterval } from '../domain/intervals';
import { filterPlans } from '../domain/plans';
import { readCalendar } from './calendar';
import { pendingRequestChanged, selectExcludedEventKeys, selectPendingRequest } from './planning';
import { joinTasks, selectDayPlans, selectEntryTasks, selectPlans } from './plans';
import { receiveRecords, updateRecords } from './records';
import { syncNow } from './sync';

function buildRequestFields(state, clock, { date, hours, events }) {
  const timezone = clock.getTimezone();
  const { accepted, draft } = selectDayPlans(state, date, getLocalNow(clock).date);
  const blocks = accepted?.blocks ?? [];
  const dayEvents = listDayEvents(
    events,
    joinTasks(blocks, selectEntryTasks(state, blocks)),
    selectExcludedEventKeys(state),
  );
  const window = getHoursInterval(date, hours, timezone);
  return {
    date,
    windowStart: hours.start,
    windowEnd: hours.end,
    timezone,
    busyIntervals: listBusyIntervals(dayEvents, window).map(serializeInterval),
    replacesPlanId: (draft ?? accepted)?.id,
  };
}

/** An unanswered request may have been counted, so its repetition gets the same id. */
const reserveRequestId = fields => (dispatch, getState) => {
  const fingerprint = JSON.stringify(fields);
  const pendingRequest = selectPendingRequest(getState());
  const id = pendingRequest?.fingerprint === fingerprint ? pendingRequest.id : nanoid();
  dispatch(pendingRequestChanged({ id, fingerprint }));
  return id;
};

/** Generates a draft for date. It regenerates the current draft, or replans the accepted plan. */
export const generateDraft =
  ({ date, hours, shouldIgnoreCalendar = false }) =>
  async (dispatch, getState, { api, adapters: { clock } }) => {
    const { events } = shouldIgnoreCalendar
      ? { events: [] }
      : await dispatch(readCalendar(getDayInterval(date, clock.getTimezone())));
    // The server plans its own copy of the tasks and blocks.
    await dispatch(syncNow([]));

    const fields = buildRequestFields(getState(), clock, { date, hours, events });
    const draft = await api.generatePlan({
      ...fields,
      id: dispatch(reserveRequestId(fields)),
      requestedAt: new Date(clock.now()).toISOString(),
    });
    dispatch(pendingRequestChanged(null));
    dispatch(receiveRecords('plans', [draft]));
  };

/** Rejects with code `accepted_plan_exists` if the date has an accepted plan and replace is false. */
export const acceptDraft =
  (planId, { replace }) =>
  async (dispatch, getState, { api }) => {
    try {
      dispatch(receiveRecords('plans', [await api.acceptPlan(planId, { replace })]));
      dispatch(pendingRequestChanged(null));
    } catch (error) {
      if (error.code === 'plan_discarded') {
        await dispatch(syncNow(['plans']));
      }
      throw error;
    }
  };

/** Discards every draft of date, so that no older one takes the current one's position. */
export const discardDrafts = date => (dispatch, getState) => {
  const drafts = filterPlans(selectPlans(getState()), date, 'draft');
  const updates = drafts.map(({ id }) => ({ id, changes: { status: 'discarded' } }));
  dispatch(updateRecords('plans', updates));
  dispatch(pendingRequestChanged(null));
};
