import { SERVER_DEADLINE_MS } from '@lapel/domain/contracts/contract';

import { runWithDeadline } from './deadline';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects and aborts a handler that never finishes', async () => {
    const onAbort = jest.fn();
    const result = runWithDeadline(
        (signal) => new Promise(() => signal.addEventListener('abort', onAbort)),
        Date.now(),
        Date.now,
    );

    jest.advanceTimersByTime(SERVER_DEADLINE_MS);

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
    expect(onAbort).toHaveBeenCalled();
});

it('leaves no timer after a result', async () => {
    await runWithDeadline(() => 'answer', Date.now(), Date.now);

    expect(jest.getTimerCount()).toBe(0);
});
