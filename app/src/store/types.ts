import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/Services';
import type { RetryScheduler } from './retryScheduler';
import type { RootState } from './rootReducer';

export interface ThunkContext {
    services: Services;
    syncScheduler: RetryScheduler;
    /** Resolves once the current state is in the phone's storage; rejects with `storageFailed`. */
    persistState(): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
