import type { Consent, Contract } from '@lapel/domain/contracts/contract';
import { AppError, type ErrorReason, getErrorReason } from '@lapel/domain/core/errors';

import { selectProfile } from '../features/sync/syncSelectors';
import { requestSync, syncConsent } from '../features/sync/syncThunks';
import type { RootState } from './rootReducer';
import { sendCall } from './sendCall';
import type { AppThunk } from './types';

const CONSENT_REASONS: Record<Consent, ErrorReason> = {
    aiConsent: 'aiConsentRequired',
    photoConsent: 'photoConsentRequired',
};

/** Throws the reason that opens the explanation of the first missing consent. */
export function assertConsents(state: RootState, consents: readonly Consent[]): void {
    const missingConsent = consents.find((consent) => !selectProfile(state)[consent]);
    if (missingConsent !== undefined) {
        throw new AppError(CONSENT_REASONS[missingConsent], `${missingConsent} is false`);
    }
}

/**
 * Calls a Cloud Function. Nothing leaves the phone without the contract's consents. Pass the same
 * `requestId` for "Try again", so that a call that had succeeded is not counted twice.
 */
export function callFunction<Input, Output>(
    contract: Contract<Input, Output>,
    input: Input,
    requestId?: string,
): AppThunk<Promise<Output>> {
    return async (dispatch, getState) => {
        assertConsents(getState(), contract.consents);
        if (!getState().device.isOnline) {
            throw new AppError('offline', `No network for ${contract.name}`);
        }
        if (contract.consents.length > 0) {
            await dispatch(syncConsent());
            // The user or another phone may have withdrawn a consent during the sync.
            assertConsents(getState(), contract.consents);
        }
        try {
            return await dispatch(sendCall(contract, input, requestId));
        } catch (error) {
            if (Object.values(CONSENT_REASONS).includes(getErrorReason(error))) {
                // Another phone withdrew the consent, so this phone's profile is stale.
                dispatch(requestSync());
            }
            throw error;
        }
    };
}

/** Where the server cannot be reached, answers with `runLocally`: the same engine on the phone. */
export function callFunctionOrRunLocally<Input, Output>(
    contract: Contract<Input, Output>,
    runLocally: (input: Input) => Output,
    input: Input,
): AppThunk<Promise<Output>> {
    return async (dispatch) => {
        try {
            return await dispatch(callFunction(contract, input));
        } catch (error) {
            if (getErrorReason(error) !== 'offline') {
                throw error;
            }
            return runLocally(input);
        }
    };
}
