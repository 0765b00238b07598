import type { Pattern } from '@lapel/domain/garments/attributes';
import type { Colour } from '@lapel/domain/garments/colours';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';
import type { GarmentAppearance } from '@lapel/domain/illustrations/renderGarmentSvg';
import type { StyleTag } from '@lapel/domain/profile/profile';

function createPiece(
    type: GarmentType,
    colour: Colour,
    [pattern, patternColour]: [Pattern, Colour] | [] = [],
): GarmentAppearance {
    const colours = patternColour === undefined ? [colour] : [colour, patternColour];
    return { type, colours, pattern: pattern ?? null, material: null };
}

/** What each style word looks like. */
export const STYLE_OUTFITS: Record<StyleTag, GarmentAppearance[]> = {
    classic: [
        createPiece('trenchCoat', 'camel'),
        createPiece('shirt', 'lightBlue'),
        createPiece('trousers', 'navy'),
        createPiece('loafers', 'brown'),
    ],
    minimal: [
        createPiece('coat', 'lightGrey'),
        createPiece('turtleneck', 'cream'),
        createPiece('trousers', 'black'),
        createPiece('sneakers', 'white'),
    ],
    casual: [
        createPiece('jacket', 'olive'),
        createPiece('tShirt', 'white', ['striped', 'navy']),
        createPiece('jeans', 'denim'),
        createPiece('sneakers', 'white'),
    ],
    elegant: [
        createPiece('coat', 'cream'),
        createPiece('eveningDress', 'burgundy'),
        createPiece('heels', 'black'),
        createPiece('bag', 'black'),
    ],
    sporty: [
        createPiece('gilet', 'navy'),
        createPiece('sportsTop', 'turquoise'),
        createPiece('joggers', 'charcoal'),
        createPiece('runningShoes', 'coral'),
    ],
    streetwear: [
        createPiece('pufferJacket', 'black'),
        createPiece('hoodie', 'orange'),
        createPiece('joggers', 'khaki'),
        createPiece('sneakers', 'white'),
    ],
    romantic: [
        createPiece('cardigan', 'cream'),
        createPiece('dress', 'blush', ['floral', 'burgundy']),
        createPiece('flats', 'pink'),
        createPiece('bag', 'lilac'),
    ],
    bohemian: [
        createPiece('blouse', 'cream'),
        createPiece('skirt', 'rust', ['floral', 'cream']),
        createPiece('sandals', 'tan'),
        createPiece('bag', 'tan'),
    ],
    preppy: [
        createPiece('blazer', 'navy'),
        createPiece('polo', 'forest'),
        createPiece('chinos', 'beige'),
        createPiece('loafers', 'burgundy'),
    ],
    edgy: [
        { ...createPiece('jacket', 'black'), material: 'leather' },
        createPiece('tShirt', 'charcoal', ['graphic', 'red']),
        createPiece('jeans', 'black'),
        createPiece('boots', 'black'),
    ],
    colourful: [
        createPiece('coat', 'fuchsia'),
        createPiece('sweater', 'yellow'),
        createPiece('trousers', 'teal'),
        createPiece('sneakers', 'orange'),
    ],
    outdoorsy: [
        createPiece('raincoat', 'mustard'),
        createPiece('shirt', 'red', ['checked', 'navy']),
        createPiece('chinos', 'olive'),
        createPiece('boots', 'brown'),
    ],
};

/** The dressiness levels 1 to 5, in order. */
export const DRESSINESS_LEVELS = [
    {
        name: 'relaxed',
        outfit: [
            createPiece('hoodie', 'sage'),
            createPiece('joggers', 'grey'),
            createPiece('runningShoes', 'white'),
            createPiece('beanie', 'rust'),
        ],
    },
    { name: 'casual', outfit: STYLE_OUTFITS.casual },
    {
        name: 'smartCasual',
        outfit: [
            createPiece('blazer', 'camel'),
            createPiece('sweater', 'burgundy'),
            createPiece('jeans', 'navy'),
            createPiece('loafers', 'brown'),
        ],
    },
    { name: 'smart', outfit: STYLE_OUTFITS.classic },
    {
        name: 'formal',
        outfit: [
            createPiece('blazer', 'black'),
            createPiece('shirt', 'white'),
            createPiece('trousers', 'black'),
            createPiece('dressShoes', 'black'),
            createPiece('tie', 'burgundy'),
        ],
    },
] as const;
