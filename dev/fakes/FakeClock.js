import { Emitter } from './Emitter';

/** @implements {import('../../src/adapters/device').Clock} */
export class FakeClock {
  #state;
  #changes = new Emitter();

  constructor(state) {
    this.#state = state;
  }

  subscribe = this.#changes.subscribe;

  now = () => {
    const { clockTime, clockSetAt, isClockRunning } = this.#state.get();
    return isClockRunning ? clockTime + Date.now() - clockSetAt : clockTime;
  };

  getTimezone = () => this.#state.get().timezone;

  /** time is anything that the Date constructor accepts. */
  setNow = time => {
    this.#state.update({ clockTime: new Date(time).getTime(), clockSetAt: Date.now() });
    this.#changes.emit();
  };

  advance = durationMs => this.setNow(this.now() + durationMs);

  setTimezone = timezone => {
    this.#state.update({ timezone });
    this.#changes.emit();
  };
}
