import type { Language } from '@lapel/domain/core/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The phone's own state, which belongs to no user. */
export interface DeviceState {
    /** The language chosen on this phone. A profile's language takes precedence. */
    language: Language | null;
    timeZone: string;
    isOnline: boolean;
    /** Whether the last write to the phone's storage failed. */
    hasStorageFailed: boolean;
}

const initialState: DeviceState = {
    language: null,
    timeZone: 'UTC',
    isOnline: true,
    hasStorageFailed: false,
};

export const deviceSlice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
            Object.assign(state, payload);
        },
    },
});

export const { deviceChanged } = deviceSlice.actions;
