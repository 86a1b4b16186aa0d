const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryingTask {
  /** Resolves after a run that started later than this call has ended, whether or not it succeeded. */
  request(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

interface TaskOptions {
  run(): Promise<void>;
  onError(error: unknown): void;
  signal: AbortSignal;
}

/** Doubles with each failure. The jitter keeps devices from retrying together after a server restart. */
function computeRetryDelayMs(failureCount: number): number {
  return (
    Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.75 + Math.random() / 4)
  );
}

/** Runs `run` one at a time, merges the requests that arrive meanwhile, and retries a failure with backoff. */
export function createRetryingTask({ run, onError, signal }: TaskOptions): RetryingTask {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function attemptRun(): Promise<void> {
    isQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    try {
      await run();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      retryTimer = setTimeout(request, computeRetryDelayMs(failureCount));
      failureCount += 1;
      onError(error);
    }
  }

  function request(): Promise<void> {
    if (!isQueued) lastRun = lastRun.then(attemptRun);
    isQueued = true;
    return lastRun;
  }

  return { request, waitUntilIdle: () => lastRun };
}
