import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Repeats `assertion` until it stops throwing. After `timeoutMs` its last error is thrown. */
export async function waitUntil<Result>(
    assertion: () => Result | Promise<Result>,
    timeoutMs = 20_000,
): Promise<Result> {
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        try {
            return await assertion();
        } catch {
            await sleep(POLL_INTERVAL_MS);
        }
    }
    return assertion();
}
