import { deleteAccountContract } from '@lapel/domain/contracts/account';
import { issueCodeContract } from '@lapel/domain/contracts/auth';
import { AppError, type ErrorReason, getErrorReason } from '@lapel/domain/core/errors';

import { selectLanguage } from '../../i18n/useLanguage';
import type { AuthService, AuthUser } from '../../services/AuthService';
import { callFunction } from '../../store/callFunction';
import { deviceChanged } from '../../store/deviceSlice';
import type { AppThunk } from '../../store/types';
import { clearPhotoFiles } from '../photos/photoFileThunks';
import { selectDeviceOnlyPhotoCount } from '../photos/photosSelectors';
import { uploadPendingPhotos } from '../photos/transferThunks';
import { reportOfflineRequests } from '../subscription/subscriptionThunks';
import { selectUnsyncedOperationCount } from '../sync/syncSelectors';
import { syncNow } from '../sync/syncThunks';
import { selectCanReachServer } from './sessionSelectors';
import { userDataCleared } from './sessionSlice';

/** Runs `authenticate`, and undoes it if this phone holds the data of another uid. */
function signInAsOwner(
    authenticate: (auth: AuthService) => Promise<AuthUser>,
): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { services }) => {
        const { owner } = getState().session;
        const user = await authenticate(services.auth);
        if (owner !== null && owner.uid !== user.uid) {
            // The forms accept only the owner's address, so that address has a new account.
            await services.auth.signOut();
            throw new AppError('accountDeleted', `Expected uid ${owner.uid}, got ${user.uid}`);
        }
    };
}

export function signUp(email: string, password: string): AppThunk<Promise<void>> {
    return signInAsOwner((auth) => auth.signUp(email, password));
}

export function signInWithPassword(email: string, password: string): AppThunk<Promise<void>> {
    return signInAsOwner((auth) => auth.signIn(email, password));
}

export function signInWithToken(customToken: string): AppThunk<Promise<void>> {
    return signInAsOwner((auth) => auth.signInWithToken(customToken));
}

/** Resolves with the time from which another code can be requested. */
export function requestCode(email: string): AppThunk<Promise<number>> {
    return async (dispatch, getState, { services }) => {
        const language = selectLanguage(getState());
        const { retryAfterSeconds } = await dispatch(
            callFunction(issueCodeContract, { email, language }),
        ).catch((error: unknown) => {
            // The code that was sent a moment ago is still valid.
            if (error instanceof AppError && error.reason === 'codeCooldown') {
                return { retryAfterSeconds: error.details.retryAfterSeconds ?? 0 };
            }
            throw error;
        });
        return services.clock.now() + retryAfterSeconds * 1000;
    };
}

/** Tries to send everything that is waiting, then counts what still exists only on this phone. */
export function drainOutbox(): AppThunk<Promise<{ operationCount: number; photoCount: number }>> {
    return async (dispatch, getState) => {
        if (selectCanReachServer(getState())) {
            await Promise.allSettled([
                dispatch(uploadPendingPhotos()),
                dispatch(reportOfflineRequests()),
            ]);
            if (getState().outbox.pending.length > 0) {
                await Promise.allSettled([dispatch(syncNow())]);
            }
        }
        return {
            operationCount: selectUnsyncedOperationCount(getState()),
            photoCount: selectDeviceOnlyPhotoCount(getState()),
        };
    };
}

/** Removes the user's store, files and notifications from this phone, and ends the session. */
export function signOut(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services, persistState }) => {
        // A cleanup that fails must not keep the user signed in.
        await Promise.allSettled([
            dispatch(clearPhotoFiles()),
            services.fileSharer.clear(),
            services.push.cancelAll(),
            services.lockScreenTimer.setCountdowns([]),
        ]);
        dispatch(deviceChanged({ language: selectLanguage(getState()) }));
        dispatch(userDataCleared());
        await services.auth.signOut();
        await persistState();
    };
}

export function deleteAccount(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await dispatch(callFunction(deleteAccountContract, {}));
        await dispatch(signOut());
    };
}

/** The auth record is deleted last, so a refused token means that the deletion is complete. */
const INVALID_TOKEN_REASONS: readonly ErrorReason[] = ['unauthenticated', 'sessionRevoked'];

/** Repeats a deletion that the server reports as started, on this phone or another. */
export function resumeAccountDeletion(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        try {
            await dispatch(deleteAccount());
        } catch (error) {
            if (!INVALID_TOKEN_REASONS.includes(getErrorReason(error))) {
                throw error;
            }
            await dispatch(signOut());
        }
    };
}
