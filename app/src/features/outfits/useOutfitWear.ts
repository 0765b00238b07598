import type { Garment } from '@lapel/domain/garments/garment';
import { listUnavailablePieces } from '@lapel/domain/laundry/wear';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../store/hooks';
import { useWear, useWearOutfit } from '../laundry/useWearOutfit';
import { selectDocumentsById } from '../sync/syncSelectors';

export interface OutfitWear {
    isWornToday: boolean;
    /** The pieces that stop the outfit from being worn. Empty once it is worn today. */
    unavailableGarments: Garment[];
    /** The user's choice of basics, if they have made one. */
    basicIds: string[] | undefined;
    setBasicIds(basicIds: string[]): void;
    wear(): void;
}

/** Wear for one outfit on screen. `onSwap` is called with a piece that is no longer available. */
export function useOutfitWear(outfit: Outfit, onSwap: (garmentId: string) => void): OutfitWear {
    const wearOutfit = useWearOutfit();
    const isWornToday = useWear(outfit.id) !== undefined;
    const [basics, setBasics] = useState<{ outfitId: string; ids: string[] } | null>(null);
    const basicIds = basics?.outfitId === outfit.id ? basics.ids : undefined;
    const unavailableGarments = useAppSelector(
        (state) =>
            isWornToday
                ? []
                : listUnavailablePieces(outfit, selectDocumentsById(state, 'garments')),
        shallowEqual,
    );
    return {
        isWornToday,
        unavailableGarments,
        basicIds,
        setBasicIds: (ids) => setBasics({ outfitId: outfit.id, ids }),
        wear() {
            const result = wearOutfit(outfit, { basicIds });
            const [unavailableGarment] = result.kind === 'unavailable' ? result.garments : [];
            if (unavailableGarment !== undefined) {
                onSwap(unavailableGarment.id);
            }
        },
    };
}
