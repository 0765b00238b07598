import type { Garment } from '@lapel/domain/garments/garment';
import type { QuickPrompt } from '@lapel/domain/outfits/quickPrompt';

import { buildGarment, createTestId } from './coreFactories';

const SMALL_WARDROBE = {
    whiteShirt: { name: 'White shirt', type: 'shirt', colours: ['white'] },
    blueShirt: { name: 'Blue shirt', type: 'shirt', colours: ['lightBlue'] },
    blouse: { name: 'Cream blouse', type: 'blouse', colours: ['cream'] },
    trousers: { name: 'Navy trousers', type: 'trousers', colours: ['navy'] },
    skirt: { name: 'Black skirt', type: 'skirt', colours: ['black'] },
    loafers: { name: 'Brown loafers', type: 'loafers', colours: ['brown'] },
    heels: { name: 'Black heels', type: 'heels', colours: ['black'] },
    blazer: { name: 'Grey blazer', type: 'blazer', colours: ['grey'] },
} satisfies Record<string, Partial<Garment>>;

export type SmallWardrobe = Record<keyof typeof SMALL_WARDROBE, Garment>;

/** Eight clean office pieces. Each id is the piece's key. */
export function buildSmallWardrobe(
    overrides: { [Key in keyof SmallWardrobe]?: Partial<Garment> } = {},
): SmallWardrobe {
    const keys = Object.keys(SMALL_WARDROBE) as (keyof SmallWardrobe)[];
    return Object.fromEntries(
        keys.map((id) => [id, buildGarment({ id, ...SMALL_WARDROBE[id], ...overrides[id] })]),
    ) as SmallWardrobe;
}

export function buildQuickPrompt(overrides: Partial<QuickPrompt> = {}): QuickPrompt {
    return {
        id: createTestId('prompt'),
        createdAt: 1,
        deletedAt: null,
        text: 'Work',
        pinnedItemIds: [],
        ...overrides,
    };
}
