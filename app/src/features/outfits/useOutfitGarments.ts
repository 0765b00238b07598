import type { Garment } from '@lapel/domain/garments/garment';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectDocumentsById } from '../sync/syncSelectors';

/** Includes tombstones, which a collage draws as removed items. */
export function selectOutfitGarments(state: RootState, itemIds: readonly string[]): Garment[] {
    const garmentsById = selectDocumentsById(state, 'garments');
    return itemIds.flatMap((id) => garmentsById[id] ?? []);
}

export function useOutfitGarments(itemIds: readonly string[]): Garment[] {
    return useAppSelector((state) => selectOutfitGarments(state, itemIds), shallowEqual);
}
