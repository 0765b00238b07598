import { type Change, createDocument, updateDocument } from '@lapel/domain/sync/change';
import {
    createGarmentItem,
    createRemovalChange,
    createTextItemChange,
    getPackingItemId,
    type PackingRow,
} from '@lapel/domain/trips/packingList';
import type { PackingItem } from '@lapel/domain/trips/trip';

import { createId } from '../../store/createId';
import type { AppThunk } from '../../store/types';
import { commitChanges } from '../sync/syncThunks';

/** Like the other thunks here, it returns the changes that undo it. */
export function addGarments(
    tripId: string,
    garmentIds: readonly string[],
    addedBy: PackingItem['addedBy'],
): AppThunk<Change[]> {
    return (dispatch, _getState, { services }) => {
        const now = services.clock.now();
        const items = garmentIds.map((id) => createGarmentItem(tripId, id, addedBy, now));
        return dispatch(commitChanges(items.map((item) => createDocument('packingItems', item))));
    };
}

export function addTextItem(tripId: string, text: string, key = createId()): AppThunk<Change[]> {
    return (dispatch, _getState, { services }) => {
        const id = getPackingItemId(tripId, key);
        const createdAt = services.clock.now();
        return dispatch(commitChanges([createTextItemChange({ id, tripId, text, createdAt })]));
    };
}

export function removeItems(itemIds: readonly string[]): AppThunk<Change[]> {
    return (dispatch, _getState, { services }) =>
        dispatch(commitChanges(itemIds.map((id) => createRemovalChange(id, services.clock.now()))));
}

export function setRowPacked({ items }: PackingRow, isPacked: boolean): AppThunk<Change[]> {
    return commitChanges(
        items
            .filter(({ packed }) => packed !== isPacked)
            .map(({ id }) => updateDocument('packingItems', id, { packed: isPacked })),
    );
}
