import type { Language } from '../../core/language';
import { MAX_OUTFIT_ITEM_COUNT } from '../../core/limits';
import type { Occasion } from '../../garments/attributes';
import { type ColourFamily, getColourFamily } from '../../garments/colours';
import type { Garment } from '../../garments/garment';
import type { GarmentType } from '../../garments/garmentTypes';
import { MAX_EXCLUDED_GARMENT_COUNT, type OutfitRequest } from '../outfitRequest';
import { isQualified, type Mention } from './mentions';
import { findRequestedGarment, listMatchingGarments } from './ownPieces';

type PieceFields = Pick<
    OutfitRequest,
    `${'include' | 'exclude'}${'Types' | 'Colours' | 'GarmentIds'}`
>;

function listKeys<Key>(polarities: ReadonlyMap<Key, boolean>, isIncluded: boolean): Key[] {
    return [...polarities].filter(([, value]) => value === isIncluded).map(([key]) => key);
}

/** Turns mentions into constraints. Of two statements about one value, the later one holds. */
export function resolvePieces(
    mentions: readonly Mention[],
    garments: readonly Garment[],
    language: Language,
    occasion: Occasion | null,
): PieceFields {
    const types = new Map<GarmentType, boolean>();
    const colours = new Map<ColourFamily, boolean>();
    const garmentIds = new Map<string, boolean>();

    function includeMention(mention: Mention): void {
        mention.companionTypes?.forEach((type) => types.set(type, true));
        const garment = findRequestedGarment(mention, garments, language, occasion);
        if (garment !== null) {
            garmentIds.set(garment.id, true);
            return;
        }
        if (mention.type !== undefined) {
            types.set(mention.type, true);
        }
        mention.colours.forEach((colour) => colours.set(getColourFamily(colour), true));
    }

    function excludeMention(mention: Mention): void {
        const { type, category, material, pattern, namedGarments } = mention;
        const ownedCategory = garments.find((garment) => garment.category === category)?.category;
        if ((type ?? ownedCategory ?? material ?? pattern ?? namedGarments) === undefined) {
            mention.colours.forEach((colour) => colours.set(getColourFamily(colour), false));
        } else if (type !== undefined && !isQualified(mention)) {
            types.set(type, false);
        } else if (type === undefined || garments.some((garment) => garment.type === type)) {
            // "No black jeans" leaves other jeans and other black pieces.
            listMatchingGarments(mention, garments, language).forEach(({ id }) =>
                garmentIds.set(id, false),
            );
        } else if (!types.has(type)) {
            types.set(type, false);
        }
    }

    mentions.forEach((mention) => (mention.isNegated ? excludeMention : includeMention)(mention));
    return {
        includeTypes: listKeys(types, true),
        excludeTypes: listKeys(types, false),
        includeColours: listKeys(colours, true),
        excludeColours: listKeys(colours, false),
        includeGarmentIds: listKeys(garmentIds, true).slice(0, MAX_OUTFIT_ITEM_COUNT),
        excludeGarmentIds: listKeys(garmentIds, false).slice(0, MAX_EXCLUDED_GARMENT_COUNT),
    };
}
