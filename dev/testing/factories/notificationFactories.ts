import type { InAppNotification } from '@lapel/domain/notifications/notification';

import { createTestId } from './coreFactories';

export function buildNotification(overrides: Partial<InAppNotification> = {}): InAppNotification {
    return {
        id: createTestId('notification'),
        createdAt: 1,
        deletedAt: null,
        title: 'Your wash is done',
        body: 'Mark the pieces clean when they are out.',
        read: false,
        target: { screen: 'laundry', id: null },
        ...overrides,
    };
}
