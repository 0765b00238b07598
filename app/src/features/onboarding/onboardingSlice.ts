import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The answers are in the profile. Only the position belongs to this phone. */
export const onboardingSlice = createSlice({
    name: 'onboarding',
    initialState: { stepIndex: 0 },
    reducers: {
        stepChanged(state, { payload: stepIndex }: PayloadAction<number>) {
            state.stepIndex = stepIndex;
        },
    },
});

export const { stepChanged } = onboardingSlice.actions;
