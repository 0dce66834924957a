import { ApiError } from '../api/ApiError';
import { serializeInterval } from '../domain/intervals';

/**
 * Resolves to `{ permission, events }` for the interval day; events never enter the store.
 * A failed read rejects with code `calendar`, so that it cannot pass for an empty calendar.
 */
export const readCalendar =
  day =>
  async (dispatch, getState, { adapters }) => {
    try {
      const permission = await adapters.permissions.getStatus('calendar');
      const events =
        permission === 'granted'
          ? await adapters.calendarReader.listEvents(serializeInterval(day))
          : [];
      return { permission, events };
    } catch (error) {
      throw new ApiError({ code: 'calendar', message: error.message });
    }
  };
