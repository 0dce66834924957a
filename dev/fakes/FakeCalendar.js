/** @implements {import('../../src/adapters/schedule').CalendarReader} */
export class FakeCalendar {
  #state;
  #permissions;

  constructor(state, permissions) {
    this.#state = state;
    this.#permissions = permissions;
  }

  listEvents = async range => {
    const status = await this.#permissions.getStatus('calendar');
    if (status !== 'granted') {
      throw new Error(`The calendar permission is ${status}`);
    }
    if (this.#state.get().isCalendarFailing) {
      throw new Error('The calendar read failed');
    }
    return this.getEvents().filter(
      event =>
        Date.parse(event.start) < Date.parse(range.end) &&
        Date.parse(event.end) > Date.parse(range.start),
    );
  };

  getEvents = () => this.#state.get().events.map(event => ({ isAllDay: false, ...event }));

  setEvents = events => this.#state.update({ events });

  setFailing = isCalendarFailing => this.#state.update({ isCalendarFailing });
}
