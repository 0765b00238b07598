import { type Account, getActivePlan, type Plan } from '@lapel/domain/plans/plans';
import type { Usage, UsageDay } from '@lapel/domain/plans/usage';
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
    /** The phone's uptime when `serverTime` was first read. */
    serverTimeUptime: number | null;
    /** Outfit requests that the phone answered and the server has not counted yet. */
    offlineRequestIds: string[];
    /** The day that `offlineRequestIds` count against. With null they count until reported. */
    offlineRequestDay: UsageDay | null;
}

const initialState: SubscriptionState = {
    plan: 'free',
    planExpiresAt: null,
    usage: null,
    serverTime: 0,
    serverTimeUptime: null,
    offlineRequestIds: [],
    offlineRequestDay: null,
};

export const subscriptionSlice = createSlice({
    name: 'subscription',
    initialState,
    reducers: {
        accountReceived(state, { payload }: PayloadAction<{ account: Account; now: number }>) {
            state.plan = getActivePlan(payload.account, Math.max(payload.now, state.serverTime));
            state.planExpiresAt = payload.account.planExpiresAt;
        },
        serverTimeReceived(
            state,
            { payload }: PayloadAction<{ serverTime: number; uptime: number }>,
        ) {
            // Every read reports the same time until the ID token is refreshed.
            if (payload.serverTime !== state.serverTime || state.serverTimeUptime === null) {
                state.serverTime = payload.serverTime;
                state.serverTimeUptime = payload.uptime;
            }
        },
        planExpired(state) {
            state.plan = 'free';
        },
        offlineRequestsChanged(
            state,
            { payload }: PayloadAction<{ requestIds: string[]; day: UsageDay }>,
        ) {
            state.offlineRequestIds = payload.requestIds;
            state.offlineRequestDay = payload.day;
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
    offlineRequestsChanged,
    offlineRequestReported,
} = subscriptionSlice.actions;
