import { checkSessionContract } from '@lapel/domain/contracts/account';
import { getErrorReason } from '@lapel/domain/core/errors';
import { type Operation, OPERATION_RETENTION_MS } from '@lapel/domain/sync/operation';

import { sendCall } from '../../store/sendCall';
import type { AppThunk } from '../../store/types';
import { documentsPulled, operationPushed } from './documentsSlice';
import { operationFirstSent, operationRejected } from './outboxSlice';

/** The rules also deny a revoked token and a deleted account; `checkSession` rejects for those. */
function assertSessionIsValid(error: unknown): AppThunk<Promise<void>> {
    return async (dispatch) => {
        if (getErrorReason(error) === 'permissionDenied') {
            await dispatch(sendCall(checkSessionContract, {}));
        }
    };
}

function pushOperation(uid: string, queuedOperation: Operation): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, persistState }) => {
        const now = services.clock.now();
        const operation = { ...queuedOperation, firstSentAt: queuedOperation.firstSentAt ?? now };
        if (now - operation.firstSentAt > OPERATION_RETENTION_MS) {
            // Its idempotency record may be gone, so a replay could apply it a second time.
            dispatch(operationRejected({ operation, reason: 'operationExpired' }));
            return;
        }
        if (queuedOperation.firstSentAt === null) {
            dispatch(operationFirstSent({ operationId: operation.id, sentAt: now }));
            await persistState();
        }
        try {
            const result = await services.syncServer.push(uid, operation);
            dispatch(operationPushed({ ...result, operationId: operation.id }));
        } catch (error) {
            const reason = getErrorReason(error);
            if (reason !== 'permissionDenied' && reason !== 'invalidInput') {
                throw error;
            }
            await dispatch(assertSessionIsValid(error));
            dispatch(operationRejected({ operation, reason }));
        }
    };
}

function pullDocuments(uid: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        try {
            const result = await services.syncServer.pull(uid, getState().documents.cursor ?? 0);
            dispatch(documentsPulled(result));
        } catch (error) {
            await dispatch(assertSessionIsValid(error));
            throw error;
        }
    };
}

/** Pushes the outbox in order, then pulls. Rejects at the first transient failure. */
export function runSync(uid: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        for (
            let [operation] = getState().outbox.pending;
            operation !== undefined;
            [operation] = getState().outbox.pending
        ) {
            await dispatch(pushOperation(uid, operation));
        }
        await dispatch(pullDocuments(uid));
    };
}
