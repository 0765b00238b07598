import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthUser } from '../../services/AuthService';

export type SessionRefusal = 'sessionRevoked' | 'accountDeleted';

interface SessionState {
    /** The user whose data is on this phone. Outlives an expired or revoked token. */
    owner: AuthUser | null;
    /** Whether Firebase holds the owner's session. `unknown` until it has started. */
    status: 'unknown' | 'signedIn' | 'signedOut';
    /** Why the server last refused the owner's token. */
    refusal: SessionRefusal | null;
}

const initialState: SessionState = { owner: null, status: 'unknown', refusal: null };

/** Resets every slice but the phone's own settings. */
export const userDataCleared = createAction('session/userDataCleared');

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        authUserChanged(state, { payload: user }: PayloadAction<AuthUser | null>) {
            const isOwner = user !== null && (state.owner === null || state.owner.uid === user.uid);
            state.status = isOwner ? 'signedIn' : 'signedOut';
            if (isOwner) {
                state.owner ??= user;
                state.refusal = null;
            }
        },
        sessionRefused(state, { payload: refusal }: PayloadAction<SessionRefusal>) {
            state.status = 'signedOut';
            state.refusal = refusal;
        },
    },
    extraReducers(builder) {
        builder.addCase(userDataCleared, () => ({ ...initialState, status: 'signedOut' }));
    },
});

export const { authUserChanged, sessionRefused } = sessionSlice.actions;
