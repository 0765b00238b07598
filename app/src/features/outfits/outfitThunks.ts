import { rateOutfitContract } from '@lapel/domain/contracts/outfits';
import { getLocalDate } from '@lapel/domain/core/dates';
import type { FeedbackTag } from '@lapel/domain/outfits/feedback';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { EMPTY_REQUEST, type OutfitRequest } from '@lapel/domain/requests/outfitRequest';
import { rateOutfit } from '@lapel/domain/stylist/rateOutfit';
import type { OutfitAnalysis, StyledOutfit } from '@lapel/domain/stylist/results';
import { type Change, createDocument, updateDocument } from '@lapel/domain/sync/change';

import { callFunctionOrRunLocally } from '../../store/callFunction';
import { createId } from '../../store/createId';
import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { createFeedbackChange } from '../feedback/feedbackThunks';
import { selectDocument } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';
import { selectOutfitGarments, selectStylingNote } from './outfitsSelectors';
import { stylingNoteReceived, suggestionReceived } from './outfitsSlice';
import { waitForForecast } from './requestThunks';
import { selectStylistContext, selectStylistGarments } from './stylistSelectors';
import { EMPTY_QUERY } from './suggestion';

/** A suggestion becomes a document with its first status. */
function createStatusChange(state: RootState, outfit: Outfit, status: Outfit['status']): Change {
    return selectDocument(state, 'outfits', outfit.id) === undefined
        ? createDocument('outfits', { ...outfit, status })
        : updateDocument('outfits', outfit.id, { status });
}

/** Returns the changes that undo it. */
export function toggleOutfitSaved(outfit: Outfit): AppThunk<Change[]> {
    return (dispatch, getState) => {
        const unsavedStatus = outfit.wornAt === null ? 'suggested' : 'worn';
        const status = outfit.status === 'saved' ? unsavedStatus : 'saved';
        return dispatch(commitChanges([createStatusChange(getState(), outfit, status)]));
    };
}

/** Returns the changes that undo it. */
export function dismissOutfit(outfit: Outfit, tags: FeedbackTag[]): AppThunk<Change[]> {
    return (dispatch, getState, { services }) =>
        dispatch(
            commitChanges([
                createStatusChange(getState(), outfit, 'dismissed'),
                createFeedbackChange({
                    id: createId(),
                    createdAt: services.clock.now(),
                    outfitId: outfit.id,
                    kind: 'notMe',
                    tags,
                    pieces: selectOutfitGarments(getState(), outfit.itemIds),
                }),
            ]),
        );
}

/** A stored outfit is history, so a swap in it gives a new suggestion. Returns that one's id. */
export function suggestVariant(outfit: Outfit, variant: StyledOutfit): AppThunk<string> {
    return (dispatch, getState, { services }) => {
        const id = createId();
        const now = services.clock.now();
        const request = { ...EMPTY_REQUEST, occasion: outfit.occasion };
        dispatch(
            suggestionReceived({
                kind: 'outfits',
                id,
                createdAt: now,
                date: getLocalDate(now, getState().device.timeZone),
                origin: 'swap',
                query: { ...EMPTY_QUERY, request },
                outfits: [{ ...variant, id, stylingNote: null }],
                weather: null,
            }),
        );
        return id;
    };
}

/** Rates on the server, or on the phone where the server cannot be reached. */
export function analyseOutfit(
    itemIds: string[],
    request: OutfitRequest,
): AppThunk<Promise<OutfitAnalysis>> {
    return async (dispatch, getState, { services }) => {
        await dispatch(waitForForecast());
        const state = getState();
        // A fixed seed gives the same outfit the same score each time.
        const context = selectStylistContext(state, { now: services.clock.now(), seed: 0 });
        const input = { itemIds, request, context, garments: selectStylistGarments(state) };
        return dispatch(callFunctionOrRunLocally(rateOutfitContract, rateOutfit, input));
    };
}

/** Gives an outfit that was saved before its analysis the rating and the reasons. */
export function storeAnalysis(
    outfitId: string,
    { headline, reasons, rating }: StyledOutfit,
): AppThunk {
    return (dispatch, getState) => {
        if (selectDocument(getState(), 'outfits', outfitId) !== undefined) {
            dispatch(
                commitChanges([updateDocument('outfits', outfitId, { headline, reasons, rating })]),
            );
        }
    };
}

/** A note never changes, so each is read from the server once. */
export function loadStylingNote(outfitId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const state = getState();
        const { owner } = state.session;
        if (owner === null || selectStylingNote(state, outfitId) !== undefined) {
            return;
        }
        const text = await services.accountReader.readStylingNote(owner.uid, outfitId);
        dispatch(stylingNoteReceived({ outfitId, text }));
    };
}
