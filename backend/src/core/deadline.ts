import { SERVER_DEADLINE_MS } from '@lapel/domain/contracts/contract';
import { AppError } from '@lapel/domain/core/errors';

/** Rejects with `timeout` unless `run` finishes within `SERVER_DEADLINE_MS` of `startedAt`. */
export async function runWithDeadline<Result>(
    run: (signal: AbortSignal) => Result | Promise<Result>,
    startedAt: number,
    getNow: () => number,
): Promise<Result> {
    const deadline = startedAt + SERVER_DEADLINE_MS;
    const controller = new AbortController();
    const timeoutError = new AppError('timeout', `No result within ${SERVER_DEADLINE_MS} ms`);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => {
            reject(timeoutError);
            controller.abort(timeoutError);
        }, deadline - getNow());
    });
    try {
        const result = await Promise.race([run(controller.signal), timeout]);
        // Synchronous work delays the timer, so a late result can win the race.
        if (getNow() > deadline) {
            throw timeoutError;
        }
        return result;
    } finally {
        clearTimeout(timer);
    }
}
