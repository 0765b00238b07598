import type { GarmentType } from '@lapel/domain/garments/garmentTypes';
import { z } from 'zod';

/** The training data's 17 labels, with the garment types that each covers. The default is first. */
export const LABEL_TYPES = {
    Blazer: ['blazer'],
    Blouse: ['blouse'],
    Body: ['bodysuit'],
    Dress: ['dress'],
    Hat: ['hat', 'beanie'],
    Hoodie: ['hoodie'],
    Longsleeve: ['longSleeve', 'sweater', 'sweatshirt', 'cardigan'],
    Outwear: ['jacket', 'coat', 'pufferJacket', 'raincoat', 'gilet'],
    Pants: ['trousers', 'jeans', 'joggers', 'leggings'],
    Polo: ['polo'],
    Shirt: ['shirt'],
    Shoes: ['sneakers', 'boots', 'sandals', 'heels', 'flats', 'loafers', 'dressShoes'],
    Shorts: ['shorts'],
    Skirt: ['skirt'],
    'T-Shirt': ['tShirt'],
    Top: ['camisole'],
    Undershirt: ['tankTop'],
} as const satisfies Record<string, readonly [GarmentType, ...GarmentType[]]>;

export type Label = keyof typeof LABEL_TYPES;
export const LABELS = Object.keys(LABEL_TYPES) as Label[];
export const labelSchema = z.enum(LABELS);

export function listLabelTypes(label: Label): readonly GarmentType[] {
    return LABEL_TYPES[label];
}
