/** @implements {import('../../src/adapters/device').Storage} */
export class FakeStorage {
  #entries = new Map();
  #writeError = null;

  getItem = async key => this.#entries.get(key) ?? null;

  getMany = async keys =>
    Object.fromEntries(keys.map(key => [key, this.#entries.get(key) ?? null]));

  getAllKeys = async () => [...this.#entries.keys()];

  setItem = (key, value) => this.setMany({ [key]: value });

  setMany = async entries => {
    if (this.#writeError) {
      throw this.#writeError;
    }
    Object.entries(entries).forEach(([key, value]) => this.#entries.set(key, value));
  };

  removeItem = key => this.removeMany([key]);

  removeMany = async keys => keys.forEach(key => this.#entries.delete(key));

  clear = async () => this.#entries.clear();

  /** Makes writes reject with error, as on a full disk, until called with null. */
  setWriteError = error => {
    this.#writeError = error;
  };
}
