import { Emitter } from './Emitter';

/**
 * What the fake OS remembers, as one immutable JSON value that all fakes share. The preview saves
 * it across reloads and renders its panel from it.
 */
export class DeviceState {
  #values;
  #changes = new Emitter();

  constructor(values) {
    this.#values = values;
  }

  subscribe = this.#changes.subscribe;

  get = () => this.#values;

  update = changes => {
    this.#values = { ...this.#values, ...changes };
    this.#changes.emit();
  };

  /** Calls listener with the new value of key whenever it changes. */
  subscribeToKey = (key, listener) => {
    let previousValue = this.#values[key];
    return this.subscribe(() => {
      if (this.#values[key] !== previousValue) {
        previousValue = this.#values[key];
        listener(previousValue);
      }
    });
  };

  append = (key, item) => this.update({ [key]: [...this.#values[key], item] });

  removeWhere = (key, predicate) =>
    this.update({ [key]: this.#values[key].filter(item => !predicate(item)) });
}
