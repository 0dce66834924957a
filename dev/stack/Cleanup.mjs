/** A stack of asynchronous functions that release resources in reverse order of acquisition. */
export class Cleanup {
  #steps = [];

  add(step) {
    this.#steps.push(step);
  }

  run = async () => {
    while (this.#steps.length > 0) {
      await this.#steps.pop()();
    }
  };

  /** Resolves to acquire()'s result; if it rejects, first releases what was acquired. */
  async runOnFailure(acquire) {
    try {
      return await acquire();
    } catch (error) {
      await this.run();
      throw error;
    }
  }
}
