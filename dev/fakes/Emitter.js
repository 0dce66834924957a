/** A set of listeners. */
export class Emitter {
  #listeners = new Set();

  subscribe = listener => {
    this.#listeners.add(listener);
    return () => {
      this.#listeners.delete(listener);
    };
  };

  emit = (...values) => {
    [...this.#listeners].forEach(listener => listener(...values));
  };
}
