import { getErrorReason } from '@lapel/domain/core/errors';
import { type Profile, PROFILE_ID } from '@lapel/domain/profile/profile';
import { type Change, invertChange, updateDocument } from '@lapel/domain/sync/change';
import {
    MAX_OPERATION_CHANGE_COUNT,
    type Operation,
    validateChange,
} from '@lapel/domain/sync/operation';

import { createId } from '../../store/createId';
import type { AppThunk } from '../../store/types';
import { operationQueued, operationRetried } from './outboxSlice';
import { runSync } from './syncRun';
import { selectDocumentsById } from './syncSelectors';
import { syncFailed } from './syncStatusSlice';

/**
 * Records one user action. Screens show it at once; it is persisted, then sent. Returns the
 * changes that undo it. Only an action of over `MAX_OPERATION_CHANGE_COUNT` changes is split.
 */
export function commitChanges(changes: Change[]): AppThunk<Change[]> {
    return (dispatch, getState, { services, syncScheduler }) => {
        changes.forEach(validateChange);
        const now = services.clock.now();
        const undoChanges = changes.flatMap(
            (change) =>
                invertChange(
                    selectDocumentsById(getState(), change.collection)[change.id],
                    change,
                    now,
                ) ?? [],
        );
        for (let index = 0; index < changes.length; index += MAX_OPERATION_CHANGE_COUNT) {
            const operationChanges = changes.slice(index, index + MAX_OPERATION_CHANGE_COUNT);
            dispatch(
                operationQueued({
                    id: createId(),
                    createdAt: now,
                    firstSentAt: null,
                    changes: operationChanges,
                }),
            );
            syncScheduler.request();
        }
        return undoChanges;
    };
}

export function updateProfile(fields: Partial<Profile>): AppThunk {
    return (dispatch) => {
        dispatch(commitChanges([updateDocument('profiles', PROFILE_ID, fields)]));
    };
}

/** The scheduler's task: syncs the signed-in owner and records a failure for the screens. */
export function syncOwner(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { owner, status } = getState().session;
        if (owner === null || status !== 'signedIn') {
            return;
        }
        try {
            await dispatch(runSync(owner.uid));
        } catch (error) {
            dispatch(syncFailed(getErrorReason(error)));
            throw error;
        }
    };
}

/** Pushes and pulls. Rejects if the server cannot be reached. */
export function syncNow(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { syncScheduler }) => syncScheduler.run();
}

/** Syncs in the background, retrying until it succeeds. */
export function requestSync(): AppThunk {
    return (_dispatch, _getState, { syncScheduler }) => syncScheduler.request();
}

/** Waits until the server has any profile change, so that it does not refuse a consent just given. */
export function syncConsent(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const hasProfileChange = getState().outbox.pending.some(({ changes }) =>
            changes.some(({ collection }) => collection === 'profiles'),
        );
        if (hasProfileChange) {
            await dispatch(syncNow());
        }
    };
}

export function retryOperation(operation: Operation): AppThunk {
    return (dispatch) => {
        dispatch(operationRetried(operation));
        dispatch(requestSync());
    };
}
