import { getLocalDate } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { type Garment, isAvailable } from '@lapel/domain/garments/garment';
import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import { chooseBasics } from '@lapel/domain/laundry/basics';
import { createWearChanges, getWearId, listUnavailablePieces } from '@lapel/domain/laundry/wear';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { Change } from '@lapel/domain/sync/change';

import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { selectDocument, selectDocuments, selectDocumentsById } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';

export interface WearOptions {
    /** Defaults to today. A past date is never refused. */
    date?: IsoDate;
    /** The user's own choice of basics. Without it, the outfit takes what it needs. */
    basicIds?: readonly string[];
}

export type WearResult =
    | { kind: 'worn'; date: IsoDate; dirtyBasicCount: number; undoChanges: Change[] }
    | { kind: 'alreadyWorn' }
    /** Nothing was changed. `garments` are no longer clean, or were deleted. */
    | { kind: 'unavailable'; garments: Garment[] };

/** The basics that wearing `itemIds` on `date` takes. */
export function selectWearBasics(
    state: RootState,
    itemIds: readonly string[],
    date: IsoDate,
    basicIds: readonly string[] | undefined,
): Garment[] {
    const garmentsById = selectDocumentsById(state, 'garments');
    if (basicIds !== undefined) {
        return listLiveGarments(basicIds, garmentsById).filter(isAvailable);
    }
    const earlierIds = selectDocuments(state, 'wears').flatMap((wear) =>
        wear.date === date ? wear.itemIds : [],
    );
    const trip = selectDocuments(state, 'trips').find(
        ({ startDate, endDate }) => startDate <= date && date <= endDate,
    );
    const packedIds = selectDocuments(state, 'packingItems').flatMap(({ tripId, garmentId }) =>
        tripId === trip?.id ? (garmentId ?? []) : [],
    );
    return chooseBasics({
        pieces: listLiveGarments(itemIds, garmentsById),
        wardrobe: selectDocuments(state, 'garments'),
        earlierPieces: listLiveGarments(earlierIds, garmentsById),
        packedIds: new Set(packedIds),
    });
}

export function wearOutfit(shownOutfit: Outfit, options: WearOptions): AppThunk<WearResult> {
    return (dispatch, getState, { services }) => {
        const state = getState();
        const now = services.clock.now();
        const { timeZone } = state.device;
        const today = getLocalDate(now, timeZone);
        const { date = today, basicIds } = options;
        if (selectDocument(state, 'wears', getWearId(shownOutfit.id, date)) !== undefined) {
            return { kind: 'alreadyWorn' };
        }
        const storedOutfit = selectDocument(state, 'outfits', shownOutfit.id);
        const outfit = storedOutfit ?? shownOutfit;
        const garmentsById = selectDocumentsById(state, 'garments');
        const unavailablePieces = date < today ? [] : listUnavailablePieces(outfit, garmentsById);
        if (unavailablePieces.length > 0) {
            return { kind: 'unavailable', garments: unavailablePieces };
        }
        const changes = createWearChanges({
            outfit,
            isOutfitStored: storedOutfit !== undefined,
            pieces: listLiveGarments(outfit.itemIds, garmentsById),
            basics: selectWearBasics(state, outfit.itemIds, date, basicIds),
            date,
            now,
            timeZone,
        });
        const dirtyBasicCount = changes.filter(
            ({ fields }) => fields.laundryState === 'dirty',
        ).length;
        return {
            kind: 'worn',
            date,
            dirtyBasicCount,
            undoChanges: dispatch(commitChanges(changes)),
        };
    };
}
