import {
    completeSuitcaseContract,
    reviewSuitcaseContract,
    seasonNoteContract,
    tripTipsContract,
} from '@lapel/domain/contracts/trips';
import { ignoreAppError } from '@lapel/domain/core/errors';
import { hashText } from '@lapel/domain/core/random';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { StyledOutfit } from '@lapel/domain/stylist/results';
import { type Change, createDocument, updateDocument } from '@lapel/domain/sync/change';
import { completeSuitcase } from '@lapel/domain/trips/completeSuitcase';
import { createPackingInput, type PackingInput } from '@lapel/domain/trips/packingInput';
import type { TripTip } from '@lapel/domain/trips/results';
import { reviewSuitcase } from '@lapel/domain/trips/reviewSuitcase';
import type { Trip } from '@lapel/domain/trips/trip';
import { listDatesBeyondForecast } from '@lapel/domain/trips/tripDates';
import { getTripTips } from '@lapel/domain/trips/tripTips';
import { shallowEqual } from 'react-redux';

import { assertConsents, callFunction, callFunctionOrRunLocally } from '../../store/callFunction';
import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { selectStylistContext } from '../outfits/stylistSelectors';
import {
    selectDocument,
    selectDocuments,
    selectDocumentsById,
    selectProfile,
} from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';
import { selectForecast } from '../weather/weatherSelectors';
import { loadForecast } from '../weather/weatherThunks';
import { addGarments } from './packingThunks';
import {
    selectAdviceSourceHash,
    selectSeasonNote,
    selectSuitcaseIds,
    selectTripItems,
} from './tripsSelectors';
import { adviceReceived, seasonNoteReceived, tipOutfitSwapped } from './tripsSlice';

/** Fetches the note for the days beyond the forecast, or for the whole trip if there are none. */
export function loadSeasonNote(trip: Trip): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const { language, temperatureUnit } = selectProfile(getState());
        const { lat, lon, endDate } = trip;
        const [startDate = trip.startDate] = listDatesBeyondForecast(trip, services.clock.now());
        const input = { lat, lon, startDate, endDate, language, temperatureUnit };
        if (!shallowEqual(input, selectSeasonNote(getState(), trip)?.input)) {
            const note = await dispatch(callFunction(seasonNoteContract, input));
            dispatch(seasonNoteReceived({ tripId: trip.id, note: { ...note, input } }));
        }
    };
}

/** Packing works without either, from the latitude's typical climate. */
function loadWeather(trip: Trip): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        assertConsents(getState(), tripTipsContract.consents);
        const forecast = await dispatch(loadForecast(trip));
        if (forecast === null || listDatesBeyondForecast(trip, services.clock.now()).length > 0) {
            await dispatch(loadSeasonNote(trip)).catch(ignoreAppError);
        }
    };
}

function selectPackingInput(state: RootState, trip: Trip, now: number): PackingInput {
    const forecast = selectForecast(state, trip, now);
    return createPackingInput({
        trip,
        garments: selectDocuments(state, 'garments'),
        items: selectTripItems(state, trip.id),
        outfitsById: selectDocumentsById(state, 'outfits'),
        context: selectStylistContext(state, { now, seed: hashText(trip.id), forecast }),
        climateClass: selectSeasonNote(state, trip)?.climateClass ?? null,
    });
}

export function completeTripSuitcase(
    trip: Trip,
): AppThunk<Promise<{ addedCount: number; undoChanges: Change[] }>> {
    return async (dispatch, getState, { services }) => {
        await dispatch(loadWeather(trip));
        const input = selectPackingInput(getState(), trip, services.clock.now());
        const { additions } = await dispatch(
            callFunctionOrRunLocally(completeSuitcaseContract, completeSuitcase, input),
        );
        const garmentIds = additions.map(({ garmentId }) => garmentId);
        return {
            addedCount: garmentIds.length,
            undoChanges: dispatch(addGarments(trip.id, garmentIds, 'app')),
        };
    };
}

/** Fetches the daily tips and the review. An answer for a list that has since changed is dropped. */
export function refreshAdvice(trip: Trip): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        await dispatch(loadWeather(trip));
        const state = getState();
        const now = services.clock.now();
        const sourceHash = selectAdviceSourceHash(state, trip, now);
        const input = selectPackingInput(state, trip, now);
        const suitcaseInput = { ...input, listedIds: selectSuitcaseIds(state, trip, now) };
        const [{ tips }, { warnings }] = await Promise.all([
            dispatch(callFunctionOrRunLocally(tripTipsContract, getTripTips, suitcaseInput)),
            dispatch(callFunctionOrRunLocally(reviewSuitcaseContract, reviewSuitcase, input)),
        ]);
        const latestTrip = selectDocument(getState(), 'trips', trip.id);
        if (latestTrip && selectAdviceSourceHash(getState(), latestTrip, now) === sourceHash) {
            const forecastFetchedAt = selectForecast(state, trip, now)?.fetchedAt ?? null;
            const advice = { sourceHash, forecastFetchedAt, tips, warnings };
            dispatch(adviceReceived({ tripId: trip.id, advice }));
        }
    };
}

export function createTipOutfit(tip: TripTip, outfit: StyledOutfit, createdAt: number): Outfit {
    const { itemIds, headline, reasons, rating } = outfit;
    return {
        id: tip.id,
        createdAt,
        deletedAt: null,
        itemIds,
        headline,
        reasons,
        rating,
        source: 'trip',
        promptText: tip.text || null,
        occasion: tip.request.occasion,
        status: 'suggested',
        wornAt: null,
    };
}

/** Stores `outfit` as the user's choice for the tip's activity, which the engine then keeps. */
export function chooseTipOutfit(trip: Trip, tip: TripTip, outfit: StyledOutfit): AppThunk {
    return (dispatch, getState, { services }) => {
        const { itemIds, headline, reasons, rating } = outfit;
        const day = { plan: trip.days[tip.date]?.plan ?? '', outfitId: tip.id };
        dispatch(
            commitChanges([
                selectDocument(getState(), 'outfits', tip.id)
                    ? updateDocument('outfits', tip.id, { itemIds, headline, reasons, rating })
                    : createDocument('outfits', createTipOutfit(tip, outfit, services.clock.now())),
                updateDocument('trips', trip.id, { days: { ...trip.days, [tip.date]: day } }),
            ]),
        );
        dispatch(tipOutfitSwapped({ tripId: trip.id, tipId: tip.id, outfit }));
    };
}
