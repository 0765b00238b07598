import type { ErrorReason } from '@lapel/domain/core/errors';
import type { Operation } from '@lapel/domain/sync/operation';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { operationPushed } from './documentsSlice';

export interface RejectedOperation {
    operation: Operation;
    reason: ErrorReason;
}

interface OutboxState {
    pending: Operation[];
    rejected: RejectedOperation[];
}

const initialState: OutboxState = { pending: [], rejected: [] };

export const outboxSlice = createSlice({
    name: 'outbox',
    initialState,
    reducers: {
        operationQueued(state, { payload: operation }: PayloadAction<Operation>) {
            state.pending.push(operation);
        },
        operationFirstSent(
            state,
            { payload }: PayloadAction<{ operationId: string; sentAt: number }>,
        ) {
            const operation = state.pending.find(({ id }) => id === payload.operationId);
            if (operation !== undefined) {
                operation.firstSentAt = payload.sentAt;
            }
        },
        operationRejected(state, { payload }: PayloadAction<RejectedOperation>) {
            state.pending = state.pending.filter(({ id }) => id !== payload.operation.id);
            state.rejected.push(payload);
        },
        operationRetried(state, { payload: operation }: PayloadAction<Operation>) {
            state.rejected = state.rejected.filter((entry) => entry.operation.id !== operation.id);
            state.pending.push({ ...operation, firstSentAt: null });
        },
        operationDiscarded(state, { payload: operationId }: PayloadAction<string>) {
            state.rejected = state.rejected.filter(({ operation }) => operation.id !== operationId);
        },
    },
    extraReducers(builder) {
        builder.addCase(operationPushed, (state, { payload }) => {
            state.pending = state.pending.filter(({ id }) => id !== payload.operationId);
        });
    },
});

export const {
    operationQueued,
    operationFirstSent,
    operationRejected,
    operationRetried,
    operationDiscarded,
} = outboxSlice.actions;
