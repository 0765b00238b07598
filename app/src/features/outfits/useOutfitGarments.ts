import type { Garment } from '@lapel/domain/garments/garment';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../store/hooks';
import { selectOutfitGarments } from './outfitsSelectors';

export function useOutfitGarments(itemIds: readonly string[]): Garment[] {
    return useAppSelector((state) => selectOutfitGarments(state, itemIds), shallowEqual);
}
