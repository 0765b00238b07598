import type { Routes } from '../../navigation/routes';
import { BuilderScreen } from './screens/BuilderScreen';
import { OutfitResultScreen } from './screens/OutfitResultScreen';
import { OutfitScreen } from './screens/OutfitScreen';

export type OutfitsParams = {
    Outfit: { outfitId: string };
    /** A new request, "Style this piece", or a suggestion that is already on the phone. */
    OutfitResult:
        | { text: string; pinnedIds?: string[] }
        | { lockedGarmentId: string }
        | { suggestionId: string };
    Builder: { itemIds?: string[] } | undefined;
};

export const outfitsRoutes: Routes<OutfitsParams> = {
    Outfit: OutfitScreen,
    OutfitResult: OutfitResultScreen,
    Builder: BuilderScreen,
};
