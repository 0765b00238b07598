import type { Contract } from '@lapel/domain/contracts/contract';
import { AppError, getErrorReason } from '@lapel/domain/core/errors';
import type { Usage } from '@lapel/domain/plans/usage';
import { createAction } from '@reduxjs/toolkit';

import { sessionRefused } from '../features/auth/sessionSlice';
import { createId } from './createId';
import type { AppThunk } from './types';

export const usageReceived = createAction<Usage>('calls/usageReceived');

/** The transport of a call, without consent checks. Features use `callFunction`. */
export function sendCall<Input, Output>(
    contract: Contract<Input, Output>,
    input: Input,
    requestId: string = createId(),
): AppThunk<Promise<Output>> {
    return async (dispatch, getState, { services }) => {
        const { owner } = getState().session;
        try {
            const request = { requestId, timeZone: getState().device.timeZone, input };
            const { output, usage } = await services.callableClient.call(contract.name, request);
            if (contract.requiresSignIn && getState().session.owner !== owner) {
                throw new AppError('sessionEnded', `The user signed out during ${contract.name}`);
            }
            if (usage !== null) {
                dispatch(usageReceived(usage));
            }
            return contract.output.parse(output);
        } catch (error) {
            const reason = getErrorReason(error);
            if (reason === 'sessionRevoked' || reason === 'accountDeleted') {
                dispatch(sessionRefused(reason));
            }
            throw error;
        }
    };
}
