import { getActivePlan, type Account, type Plan } from '@lapel/domain/plans/plans';
import type { Usage } from '@lapel/domain/plans/usage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { usageReceived } from '../../store/sendCall';

export interface SubscriptionState {
    /** The plan in force: `free` once a paid plan has expired. */
    plan: Plan;
    planExpiresAt: number | null;
    /** The server's counters, before any daily reset. */
    usage: Usage | null;
    /** The latest time that the server is known to have reached. */
    serverTime: number;
    /** Outfit requests that the phone answered and the server has not counted yet. */
    offlineRequestIds: string[];
}

const initialState: SubscriptionState = {
    plan: 'free',
    planExpiresAt: null,
    usage: null,
    serverTime: 0,
    offlineRequestIds: [],
};

export const subscriptionSlice = createSlice({
    name: 'subscription',
    initialState,
    reducers: {
        accountReceived(state, { payload }: PayloadAction<{ account: Account; now: number }>) {
            state.plan = getActivePlan(payload.account, Math.max(payload.now, state.serverTime));
            state.planExpiresAt = payload.account.planExpiresAt;
        },
        serverTimeReceived(state, { payload: serverTime }: PayloadAction<number>) {
            state.serverTime = serverTime;
        },
        planExpired(state) {
            state.plan = 'free';
        },
        offlineRequestCounted(state, { payload: requestId }: PayloadAction<string>) {
            state.offlineRequestIds.push(requestId);
        },
        offlineRequestReported(state, { payload: requestId }: PayloadAction<string>) {
            state.offlineRequestIds = state.offlineRequestIds.filter((id) => id !== requestId);
        },
    },
    extraReducers(builder) {
        builder.addCase(usageReceived, (state, { payload: usage }) => {
            state.usage = usage;
        });
    },
});

export const {
    accountReceived,
    serverTimeReceived,
    planExpired,
    offlineRequestCounted,
    offlineRequestReported,
} = subscriptionSlice.actions;
