import { z } from 'zod';

import type { Category, Material } from './attributes';

type TypeRow = readonly [
    category: Category,
    material: Material | null,
    warmth: number,
    formality: number,
    wearsPerWash: number | null,
];

const TYPE_ROWS = {
    tShirt: ['top', 'cotton', 2, 2, 1],
    longSleeve: ['top', 'cotton', 2, 2, 1],
    shirt: ['top', 'cotton', 2, 4, 1],
    blouse: ['top', 'viscose', 2, 4, 1],
    polo: ['top', 'cotton', 2, 3, 1],
    tankTop: ['top', 'cotton', 1, 1, 1],
    camisole: ['top', 'viscose', 1, 3, 1],
    bodysuit: ['top', 'cotton', 2, 3, 1],
    sportsTop: ['top', 'polyester', 1, 1, 1],
    turtleneck: ['top', 'wool', 4, 3, 3],
    sweater: ['top', 'wool', 4, 3, 5],
    cardigan: ['top', 'wool', 3, 3, 5],
    sweatshirt: ['top', 'cotton', 3, 2, 3],
    hoodie: ['top', 'cotton', 3, 1, 3],
    jeans: ['bottom', 'denim', 3, 2, 6],
    trousers: ['bottom', 'wool', 3, 4, 4],
    chinos: ['bottom', 'cotton', 2, 3, 3],
    leggings: ['bottom', 'polyester', 2, 1, 1],
    joggers: ['bottom', 'cotton', 3, 1, 2],
    shorts: ['bottom', 'cotton', 1, 2, 2],
    skirt: ['bottom', 'cotton', 2, 3, 3],
    dress: ['dress', 'viscose', 2, 3, 2],
    eveningDress: ['dress', 'silk', 2, 5, 2],
    jumpsuit: ['dress', 'viscose', 2, 3, 2],
    blazer: ['outer', 'wool', 3, 4, 10],
    jacket: ['outer', 'cotton', 3, 2, 15],
    gilet: ['outer', 'nylon', 3, 2, 15],
    coat: ['outer', 'wool', 5, 4, 30],
    trenchCoat: ['outer', 'cotton', 3, 4, 30],
    pufferJacket: ['outer', 'down', 5, 2, 30],
    raincoat: ['outer', 'nylon', 2, 2, 30],
    sneakers: ['shoes', 'leather', 2, 2, null],
    runningShoes: ['shoes', 'polyester', 2, 1, null],
    boots: ['shoes', 'leather', 4, 3, null],
    heels: ['shoes', 'leather', 1, 4, null],
    flats: ['shoes', 'leather', 2, 3, null],
    loafers: ['shoes', 'leather', 2, 4, null],
    dressShoes: ['shoes', 'leather', 2, 5, null],
    sandals: ['shoes', 'leather', 1, 2, null],
    hat: ['accessory', 'cotton', 1, 2, null],
    beanie: ['accessory', 'wool', 4, 2, 20],
    scarf: ['accessory', 'wool', 4, 3, 20],
    gloves: ['accessory', 'leather', 4, 3, null],
    bag: ['accessory', 'leather', 1, 3, null],
    belt: ['accessory', 'leather', 1, 3, null],
    tie: ['accessory', 'silk', 1, 5, null],
    jewellery: ['accessory', 'metal', 1, 4, null],
    sunglasses: ['accessory', null, 1, 3, null],
    socks: ['basic', 'cotton', 2, 2, 1],
    underwear: ['basic', 'cotton', 1, 2, 1],
    bra: ['basic', 'nylon', 1, 2, 1],
    tights: ['basic', 'nylon', 2, 3, 1],
    undershirt: ['basic', 'cotton', 1, 2, 1],
    pyjamas: ['basic', 'cotton', 2, 1, 3],
    swimwear: ['basic', 'nylon', 1, 1, 1],
} as const satisfies Record<string, TypeRow>;

export type GarmentType = keyof typeof TYPE_ROWS;
export const GARMENT_TYPES = Object.keys(TYPE_ROWS) as GarmentType[];
export const garmentTypeSchema = z.enum(GARMENT_TYPES);

const WATER_RESISTANT_TYPES: readonly GarmentType[] = [
    'trenchCoat',
    'pufferJacket',
    'raincoat',
    'boots',
];

export interface TypeDefaults {
    category: Category;
    warmth: number;
    formality: number;
    isWaterResistant: boolean;
    wearsPerWash: number | null;
    isBasic: boolean;
}

/** Returns the garment fields that follow from `type` until the user changes them. */
export function getTypeDefaults(type: GarmentType): TypeDefaults {
    const [category, , warmth, formality, wearsPerWash] = TYPE_ROWS[type];
    return {
        category,
        warmth,
        formality,
        isWaterResistant: WATER_RESISTANT_TYPES.includes(type),
        wearsPerWash,
        isBasic: category === 'basic',
    };
}

/** An estimate for garments whose material is unknown. Never state it as a fact. */
export function getTypicalMaterial(type: GarmentType): Material | null {
    return TYPE_ROWS[type][1];
}

export function listTypesInCategory(category: Category): GarmentType[] {
    return GARMENT_TYPES.filter((type) => TYPE_ROWS[type][0] === category);
}
