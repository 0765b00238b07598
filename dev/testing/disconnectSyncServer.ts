import { AppError } from '@lapel/domain/core/errors';

import type { TestServices } from './testServices';

/** Makes every push and pull fail as offline, until the returned function is called. */
export function disconnectSyncServer({ syncServer }: TestServices): () => void {
    const error = new AppError('offline', 'The test disconnected syncServer');
    const spies = [
        jest.spyOn(syncServer, 'push').mockRejectedValue(error),
        jest.spyOn(syncServer, 'pull').mockRejectedValue(error),
    ];
    return () => spies.forEach((spy) => spy.mockRestore());
}
