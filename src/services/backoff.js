const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay after failureCount (1 or more) consecutive failures: 1 s, doubling up to 60 s,
 * less a random share of up to half, so that devices do not retry in step after an outage.
 */
export function computeBackoffDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round(delayMs * (1 - Math.random() / 2));
}

/**
 * Returns a job that runs work on request, one run at a time, and retries it with backoff while it
 * rejects. Requests during a run are merged into one further run. Reporting a failure to the user
 * is the task of work.
 */
export function createRetryingJob(work) {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer = null;

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry(error) {
    failureCount += 1;
    const delayMs = Math.max(
      computeBackoffDelayMs(failureCount),
      (error.retryAfterSec ?? 0) * 1000,
    );
    retryTimer = isStopped ? null : setTimeout(runNow, delayMs);
  }

  async function runWhileRequested() {
    isRunning = true;
    try {
      while (isRequested && !isStopped) {
        isRequested = false;
        await work();
        failureCount = 0;
      }
    } catch (error) {
      scheduleRetry(error);
    }
    isRunning = false;
  }

  /** Requests a run, which waits for a pending retry. */
  function requestRun() {
    isRequested = true;
    if (!isRunning && retryTimer === null) {
      runWhileRequested();
    }
  }

  function runNow() {
    cancelRetry();
    requestRun();
  }

  /** Requests a run and resets the backoff, for when the cause of a failure may be gone. */
  function restart() {
    failureCount = 0;
    runNow();
  }

  function stop() {
    isStopped = true;
    cancelRetry();
  }

  return { requestRun, restart, stop };
}
