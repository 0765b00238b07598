import type { ErrorReason } from '@lapel/domain/core/errors';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { documentsPulled } from './documentsSlice';

interface SyncStatusState {
    /** Why the last sync failed, or null if it succeeded. */
    failure: ErrorReason | null;
}

const initialState: SyncStatusState = { failure: null };

export const syncStatusSlice = createSlice({
    name: 'syncStatus',
    initialState,
    reducers: {
        syncFailed(state, { payload: reason }: PayloadAction<ErrorReason>) {
            state.failure = reason;
        },
    },
    extraReducers(builder) {
        builder.addCase(documentsPulled, (state) => {
            state.failure = null;
        });
    },
});

export const { syncFailed } = syncStatusSlice.actions;
