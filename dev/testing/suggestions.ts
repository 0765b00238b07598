import type { Garment } from '@lapel/domain/garments/garment';
import type { SuggestionInput } from '@lapel/domain/stylist/inputs';
import type { StyledOutfit, SuggestionResult } from '@lapel/domain/stylist/results';
import { suggestOutfits } from '@lapel/domain/stylist/suggestOutfits';

import {
    buildHours,
    buildPiece,
    buildRequest,
    buildStylistContext,
} from './factories/stylistFactories';

export const PIECES = {
    shirt: buildPiece('shirt', 'white'),
    tShirt: buildPiece('tShirt', 'grey'),
    blouse: buildPiece('blouse', 'cream'),
    sweater: buildPiece('sweater', 'burgundy'),
    jeans: buildPiece('jeans', 'denim'),
    trousers: buildPiece('trousers', 'charcoal'),
    skirt: buildPiece('skirt', 'navy'),
    coat: buildPiece('coat', 'camel'),
    loafers: buildPiece('loafers', 'brown'),
    boots: buildPiece('boots', 'black', { material: 'leather' }),
};
export const WARDROBE = Object.values(PIECES);

/** Asks for anything from `WARDROBE` on a dry day at 20 °C, unless overridden. */
export function getSuggestion(overrides: Partial<SuggestionInput>): SuggestionResult {
    const context = buildStylistContext({ hours: buildHours([20]) });
    return suggestOutfits({ garments: WARDROBE, request: buildRequest(), context, ...overrides });
}

export function listOutfits(overrides: Partial<SuggestionInput>): StyledOutfit[] {
    const result = getSuggestion(overrides);
    if (result.kind === 'noOutfit') {
        throw new Error(`Expected an outfit, got: ${result.message}`);
    }
    return result.outfits;
}

export function getBestOutfit(overrides: Partial<SuggestionInput>): StyledOutfit {
    const [outfit] = listOutfits(overrides);
    if (outfit === undefined) {
        throw new Error('Expected at least one outfit');
    }
    return outfit;
}

export function markDirty(garments: Garment[], ...dirtyGarments: Garment[]): Garment[] {
    return garments.map((garment) =>
        dirtyGarments.includes(garment) ? { ...garment, laundryState: 'dirty' } : garment,
    );
}
