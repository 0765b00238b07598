import { AppError } from '@lapel/domain/core/errors';
import { MAX_GARMENT_COUNT } from '@lapel/domain/core/limits';
import type { LaundryState } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { createLaundryChanges } from '@lapel/domain/laundry/stateMachine';
import {
    type Change,
    createDocument,
    deleteDocument,
    updateDocument,
} from '@lapel/domain/sync/change';
import { type Batch, batchSchema, createBatchPieces } from '@lapel/domain/wardrobe/batches';
import { createEditChanges, type GarmentEdit } from '@lapel/domain/wardrobe/garmentChanges';

import { selectLanguage } from '../../i18n/useLanguage';
import { createId } from '../../store/createId';
import type { AppThunk } from '../../store/types';
import { selectDocuments, selectDocumentsById } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';

/** Throws `wardrobeFull` unless `addedCount` more garments fit. */
export function assertWardrobeCapacity(addedCount: number): AppThunk {
    return (_dispatch, getState) => {
        const garmentCount = selectDocuments(getState(), 'garments').length + addedCount;
        if (garmentCount > MAX_GARMENT_COUNT) {
            throw new AppError('wardrobeFull', `${garmentCount} exceeds ${MAX_GARMENT_COUNT}`);
        }
    };
}

export function saveGarment(edit: GarmentEdit): AppThunk {
    return (dispatch, getState, { services }) => {
        // A tombstone counts as existing, so that saving never revives a deleted garment.
        const garment = selectDocumentsById(getState(), 'garments')[edit.garmentId];
        if (garment === undefined) {
            dispatch(assertWardrobeCapacity(1));
        }
        const siblingIds = selectDocuments(getState(), 'garments')
            .filter(
                ({ id, batchId }) => batchId && batchId === garment?.batchId && id !== garment.id,
            )
            .map(({ id }) => id);
        const language = selectLanguage(getState());
        const now = services.clock.now();
        dispatch(commitChanges(createEditChanges(edit, { garment, siblingIds, language, now })));
    };
}

/** Adds all of the pieces in one operation. Returns the changes that undo it. */
export function addBatch(batch: Batch): AppThunk<Change[]> {
    return (dispatch, getState, { services }) => {
        dispatch(assertWardrobeCapacity(batch.count));
        const pieces = createBatchPieces(batchSchema.parse(batch), {
            batchId: createId(),
            language: selectLanguage(getState()),
            now: services.clock.now(),
        });
        return dispatch(commitChanges(pieces.map((piece) => createDocument('garments', piece))));
    };
}

export function deleteGarments(garments: readonly Garment[]): AppThunk<Change[]> {
    return (dispatch, _getState, { services }) => {
        const now = services.clock.now();
        return dispatch(
            commitChanges(garments.map(({ id }) => deleteDocument('garments', id, now))),
        );
    };
}

export function setLaundryState(
    garments: readonly Garment[],
    state: LaundryState,
): AppThunk<Change[]> {
    return (dispatch, _getState, { services }) => {
        const event = { type: 'setState', state, timestamp: services.clock.now() } as const;
        return dispatch(commitChanges(createLaundryChanges(garments, event)));
    };
}

/** Accepts analysed drafts as they are. */
export function acceptDrafts(drafts: readonly Garment[]): AppThunk<Change[]> {
    return commitChanges(
        drafts.map(({ id }) => updateDocument('garments', id, { isDraft: false })),
    );
}
