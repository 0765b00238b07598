import { createStylistContext, type StylistContext } from '@lapel/domain/stylist/context';
import { isStylable, toStylistGarments } from '@lapel/domain/stylist/stylistGarment';
import type { Forecast } from '@lapel/domain/weather/forecast';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments, selectProfile } from '../sync/syncSelectors';
import { selectGarments } from '../wardrobe/wardrobeSelectors';
import { selectLocalForecast } from '../weather/weatherSelectors';

export interface StylistContextOptions {
    now: number;
    seed: number;
    /** Defaults to the forecast of the current weather location. Null means no weather. */
    forecast?: Forecast | null;
}

export const selectStylistGarments = createSelector(selectGarments, toStylistGarments);

export function selectHasStylistGarments(state: RootState): boolean {
    return selectDocuments(state, 'garments').some(isStylable);
}

/** Returns a new object on each call, so call it in a thunk or an event, not in `useAppSelector`. */
export function selectStylistContext(
    state: RootState,
    { now, seed, forecast = selectLocalForecast(state, now) }: StylistContextOptions,
): StylistContext {
    return createStylistContext({
        profile: selectProfile(state),
        feedback: selectDocuments(state, 'feedback'),
        outfits: selectDocuments(state, 'outfits'),
        wears: selectDocuments(state, 'wears'),
        timeZone: state.device.timeZone,
        forecast,
        now,
        seed,
    });
}

/** The zone whose calendar a request's days follow: the weather location's, else the phone's. */
export function selectStylistTimeZone(state: RootState, now: number): string {
    return selectLocalForecast(state, now)?.timeZone ?? state.device.timeZone;
}
