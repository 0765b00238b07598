import {
    suggestOutfitsContract,
    type SuggestOutfitsOutput,
    toSuggestOutfitsOutput,
} from '@lapel/domain/contracts/outfits';
import { getLocalDate } from '@lapel/domain/core/dates';
import { getErrorReason } from '@lapel/domain/core/errors';
import { hashText } from '@lapel/domain/core/random';
import { isAvailable } from '@lapel/domain/garments/garment';
import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import { EMPTY_REQUEST } from '@lapel/domain/requests/outfitRequest';
import { parseOutfitRequest } from '@lapel/domain/requests/parseOutfitRequest';
import type { SuggestionInput } from '@lapel/domain/stylist/inputs';
import type { NoOutfit } from '@lapel/domain/stylist/results';
import { canFormOutfit } from '@lapel/domain/stylist/slots';
import { isStylable } from '@lapel/domain/stylist/stylistGarment';
import { suggestOutfits } from '@lapel/domain/stylist/suggestOutfits';

import { assertConsents, callFunction } from '../../store/callFunction';
import { createId } from '../../store/createId';
import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { assertAllowance, countOfflineRequest } from '../subscription/subscriptionThunks';
import {
    selectDocument,
    selectDocuments,
    selectDocumentsById,
    selectProfile,
} from '../sync/syncSelectors';
import { selectReservedGarmentIds } from '../trips/tripsSelectors';
import { selectLocalForecast } from '../weather/weatherSelectors';
import { loadLocalForecast } from '../weather/weatherThunks';
import { selectOutfitGarments, selectPackedGarmentIds } from './outfitsSelectors';
import { dailyOutfitChosen, suggestionReceived } from './outfitsSlice';
import {
    selectStylistContext,
    selectStylistGarments,
    selectStylistTimeZone,
} from './stylistSelectors';
import { EMPTY_QUERY, type OutfitQuery, type Suggestion } from './suggestion';

/** After this, an outfit uses the cached forecast or none rather than keep the user waiting. */
const FORECAST_TIMEOUT_MS = 2500;

export interface QuerySource {
    text?: string;
    pinnedIds?: string[];
    lockedGarmentId?: string;
}

/** Parses a request. In Travel Mode it is limited to the suitcase, if that can form an outfit. */
export function createQuery({
    text = '',
    pinnedIds = [],
    lockedGarmentId,
}: QuerySource): AppThunk<OutfitQuery> {
    return (_dispatch, getState, { services }) => {
        const state = getState();
        const now = services.clock.now();
        const garmentsById = selectDocumentsById(state, 'garments');
        const pinnedGarments = listLiveGarments(pinnedIds, garmentsById);
        const packedGarments = listLiveGarments(selectPackedGarmentIds(state, now), garmentsById);
        const isPackedSet =
            pinnedGarments.length === 0 && canFormOutfit(packedGarments.filter(isAvailable));
        // Today's outfit has no text, so the start of the app does not build the parser's indexes.
        const request =
            text === ''
                ? EMPTY_REQUEST
                : parseOutfitRequest(text, {
                      language: selectProfile(state).language,
                      today: getLocalDate(now, selectStylistTimeZone(state, now)),
                      garments: selectDocuments(state, 'garments'),
                  });
        return {
            ...EMPTY_QUERY,
            text,
            request,
            pinnedIds: (isPackedSet ? packedGarments : pinnedGarments).map(({ id }) => id),
            isPackedSet,
            lockedIds: lockedGarmentId === undefined ? [] : [lockedGarmentId],
        };
    };
}

export function waitForForecast(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        try {
            await Promise.race([
                dispatch(loadLocalForecast()),
                new Promise<void>((resolve) => {
                    timer = setTimeout(() => resolve(), FORECAST_TIMEOUT_MS);
                }),
            ]);
        } finally {
            clearTimeout(timer);
        }
    };
}

function selectInput(
    state: RootState,
    query: OutfitQuery,
    now: number,
    seed: number,
): SuggestionInput {
    const { text, isPackedSet, ...constraints } = query;
    return {
        ...constraints,
        garments: selectStylistGarments(state),
        context: selectStylistContext(state, { now, seed }),
    };
}

function suggestOnPhone(input: SuggestionInput, requestId: string): SuggestOutfitsOutput {
    return toSuggestOutfitsOutput(suggestOutfits(input), requestId);
}

/** Throws the reason that opens the consent explanation or the paywall. */
export function assertRequestAllowed(): AppThunk {
    return (dispatch, getState) => {
        assertConsents(getState(), suggestOutfitsContract.consents);
        dispatch(assertAllowance('outfitRequests'));
    };
}

/** Asks the server, or the same engine on the phone where the server cannot be reached. */
export function requestOutfits(
    query: OutfitQuery,
    requestId: string,
): AppThunk<Promise<Suggestion | NoOutfit>> {
    return async (dispatch, getState, { services }) => {
        await dispatch(waitForForecast());
        const now = services.clock.now();
        const input = selectInput(getState(), query, now, hashText(requestId));
        let origin: Suggestion['origin'] = 'server';
        let output: SuggestOutfitsOutput;
        try {
            const serverInput = { ...input, text: query.text };
            output = await dispatch(callFunction(suggestOutfitsContract, serverInput, requestId));
        } catch (error) {
            if (getErrorReason(error) !== 'offline') {
                throw error;
            }
            origin = 'offline';
            output = suggestOnPhone(input, requestId);
        }
        if (output.kind === 'noOutfit') {
            return output;
        }
        if (origin === 'offline') {
            dispatch(countOfflineRequest(requestId));
        }
        const date = getLocalDate(now, getState().device.timeZone);
        const suggestion = { ...output, id: requestId, createdAt: now, date, origin, query };
        dispatch(suggestionReceived(suggestion));
        return suggestion;
    };
}

/** Today's outfit stays once the user has used or edited it, or while its inputs hold. */
function selectIsDailyOutfitCurrent(state: RootState, date: string, inputKey: string): boolean {
    const { daily } = state.outfits;
    if (daily?.result.kind !== 'outfits' || daily.result.date !== date) {
        return false;
    }
    return daily.result.outfits.some(
        ({ id, itemIds }) =>
            daily.inputKey === null ||
            selectDocument(state, 'outfits', id) !== undefined ||
            (daily.inputKey === inputKey &&
                selectOutfitGarments(state, itemIds).every(isAvailable)),
    );
}

/** Leaves out the garments in `reservedIds`, unless the others cannot form an outfit. */
function omitReservedGarments(input: SuggestionInput, reservedIds: string[]): SuggestionInput {
    const garments = input.garments.filter(({ id }) => !reservedIds.includes(id));
    const cleanGarments = garments.filter(({ laundryState }) => laundryState === 'clean');
    return canFormOutfit(cleanGarments) ? { ...input, garments } : input;
}

/** Chooses Today's outfit on the phone, uncounted, unless the stored one still stands. */
export function refreshDailyOutfit(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        await dispatch(waitForForecast());
        const state = getState();
        const now = services.clock.now();
        const date = getLocalDate(now, state.device.timeZone);
        const { aiConsent, language, temperatureUnit } = selectProfile(state);
        const query = { ...dispatch(createQuery({})), request: { ...EMPTY_REQUEST, dayOffset: 0 } };
        const forecast = selectLocalForecast(state, now);
        const reservedIds = query.isPackedSet ? [] : selectReservedGarmentIds(state, now);
        const inputKey = [
            language,
            temperatureUnit,
            forecast?.lat,
            forecast?.lon,
            query.pinnedIds.length,
            reservedIds.length,
            // Putting yesterday's coat back makes it a candidate, so clean pieces are counted.
            selectDocuments(state, 'garments').filter(isStylable).filter(isAvailable).length,
        ].join();
        if (!aiConsent || selectIsDailyOutfitCurrent(state, date, inputKey)) {
            return;
        }
        const id = createId();
        const input = { ...selectInput(state, query, now, hashText(date)), maxOutfitCount: 1 };
        const output = suggestOnPhone(omitReservedGarments(input, reservedIds), id);
        const result: Suggestion | NoOutfit =
            output.kind === 'noOutfit'
                ? output
                : { ...output, id, createdAt: now, date, origin: 'daily', query };
        dispatch(dailyOutfitChosen({ result, inputKey }));
    };
}
