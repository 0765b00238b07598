import { AppError } from '@lapel/domain/core/errors';
import type { Middleware, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from './rootReducer';
import type { AppDispatch, AppThunk } from './types';

/**
 * Binds each thunk to the user that it started under. Once that user's data has been cleared, the
 * thunk's `dispatch` throws `sessionEnded`, so a late result never reaches the next user.
 */
export const sessionGuard: Middleware<object, RootState> = (store) => (next) => (action) => {
    const { owner } = store.getState().session;
    if (typeof action !== 'function' || owner === null) {
        return next(action);
    }
    const guardedThunk: AppThunk<unknown> = (dispatch, getState, context) => {
        const dispatchForOwner = (nestedAction: UnknownAction): UnknownAction => {
            if (getState().session.owner !== owner) {
                throw new AppError('sessionEnded', `User ${owner.uid} signed out`);
            }
            return dispatch(nestedAction);
        };
        return action(dispatchForOwner as AppDispatch, getState, context);
    };
    return next(guardedThunk);
};
