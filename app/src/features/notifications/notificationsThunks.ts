import type { InAppNotification } from '@lapel/domain/notifications/notification';
import { createDocument, deleteDocument, updateDocument } from '@lapel/domain/sync/change';

import type { AppThunk } from '../../store/types';
import { selectDocumentsById } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';
import { selectNotifications, selectUnreadIds } from './notificationsSelectors';

export const MAX_NOTIFICATION_COUNT = 100;

export type NotificationContent = Pick<InAppNotification, 'id' | 'title' | 'body' | 'target'>;

/** Does nothing if `id` has ever been added. Deletes the oldest entries beyond the limit. */
export function addNotification(content: NotificationContent): AppThunk {
    return (dispatch, getState, { services }) => {
        if (selectDocumentsById(getState(), 'notifications')[content.id] !== undefined) {
            return;
        }
        const now = services.clock.now();
        const excessNotifications = selectNotifications(getState()).slice(
            MAX_NOTIFICATION_COUNT - 1,
        );
        dispatch(
            commitChanges([
                createDocument('notifications', {
                    ...content,
                    read: false,
                    createdAt: now,
                    deletedAt: null,
                }),
                ...excessNotifications.map(({ id }) => deleteDocument('notifications', id, now)),
            ]),
        );
    };
}

/** Ignores ids that are unknown or already read. */
export function markNotificationsRead(ids: readonly string[]): AppThunk {
    return (dispatch, getState) => {
        const changes = selectUnreadIds(getState())
            .filter((id) => ids.includes(id))
            .map((id) => updateDocument('notifications', id, { read: true }));
        dispatch(commitChanges(changes));
    };
}
