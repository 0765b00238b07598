const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryScheduler {
    /** Resolves after a run that started after this call, and rejects if that run fails. */
    run(): Promise<void>;
    /** Starts a run without waiting for it. */
    request(): void;
    /** Ends retries. */
    stop(): void;
}

/** Runs `task` one run at a time, merges waiting requests, and retries a failure with backoff. */
export function createRetryScheduler(task: () => Promise<void>): RetryScheduler {
    let lastRun: Promise<void> = Promise.resolve();
    let queuedRun: Promise<void> | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let isStopped = false;

    function stop(): void {
        isStopped = true;
        clearTimeout(retryTimer);
    }

    function scheduleRetry(): void {
        if (!isStopped) {
            retryTimer = setTimeout(request, retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
    }

    function run(): Promise<void> {
        if (queuedRun === null) {
            queuedRun = lastRun.then(async () => {
                queuedRun = null;
                clearTimeout(retryTimer);
                await task();
                retryDelayMs = FIRST_RETRY_DELAY_MS;
            });
            lastRun = queuedRun.catch(scheduleRetry);
        }
        return queuedRun;
    }

    function request(): void {
        // `lastRun` handles the rejection.
        void run();
    }

    return { run, request, stop };
}
