import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { sessionSlice, userDataCleared } from '../features/auth/sessionSlice';
import { onboardingSlice } from '../features/onboarding/onboardingSlice';
import { outfitsSlice } from '../features/outfits/outfitsSlice';
import { photosSlice } from '../features/photos/photosSlice';
import { subscriptionSlice } from '../features/subscription/subscriptionSlice';
import { documentsReducer } from '../features/sync/documentsSlice';
import { outboxSlice } from '../features/sync/outboxSlice';
import { syncStatusSlice } from '../features/sync/syncStatusSlice';
import { tripsSlice } from '../features/trips/tripsSlice';
import { weatherSlice } from '../features/weather/weatherSlice';
import { deviceSlice } from './deviceSlice';

const combinedReducer = combineSlices(
    deviceSlice,
    sessionSlice,
    { documents: documentsReducer },
    outboxSlice,
    syncStatusSlice,
    onboardingSlice,
    subscriptionSlice,
    photosSlice,
    weatherSlice,
    outfitsSlice,
    tripsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
    return combinedReducer(
        userDataCleared.match(action) ? { device: state?.device } : state,
        action,
    );
}
