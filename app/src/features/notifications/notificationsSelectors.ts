import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments } from '../sync/syncSelectors';

/** Newest first. */
export const selectNotifications = createSelector(
    (state: RootState) => selectDocuments(state, 'notifications'),
    (notifications) =>
        [...notifications].sort((first, second) => second.createdAt - first.createdAt),
);

export const selectUnreadIds = createSelector(selectNotifications, (notifications) =>
    notifications.filter(({ read }) => !read).map(({ id }) => id),
);
