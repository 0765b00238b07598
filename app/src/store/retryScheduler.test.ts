import { createRetryScheduler } from './retryScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('merges the requests that arrive during a run into one more run', async () => {
    const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
    const scheduler = createRetryScheduler(task);
    scheduler.request();
    await jest.advanceTimersByTimeAsync(50);

    scheduler.request();
    scheduler.request();
    await jest.advanceTimersByTimeAsync(1000);

    expect(task).toHaveBeenCalledTimes(2);
});

it('retries a failure with a delay that doubles up to a minute', async () => {
    const startTime = Date.now();
    const attemptSeconds: number[] = [];
    const scheduler = createRetryScheduler(async () => {
        attemptSeconds.push((Date.now() - startTime) / 1000);
        throw new Error('offline');
    });

    scheduler.request();
    await jest.advanceTimersByTimeAsync(190_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});
