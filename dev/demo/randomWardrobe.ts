import { createRandomGenerator, pickRandom, type RandomGenerator } from '@lapel/domain/core/random';
import type { Category, Fit, Material, Pattern } from '@lapel/domain/garments/attributes';
import type { Colour } from '@lapel/domain/garments/colours';
import { createGarment, type Garment } from '@lapel/domain/garments/garment';
import {
    type GarmentType,
    getTypeDefaults,
    getTypicalMaterial,
} from '@lapel/domain/garments/garmentTypes';

import { getTypicalCare } from './typicalCare';

type WardrobeStyle = 'menswear' | 'womenswear' | 'mixed';

export interface RandomWardrobeOptions {
    seed: number;
    garmentCount: number;
    style?: WardrobeStyle;
}

type Weights<Key extends string> = Partial<Record<Key, number>>;

// prettier-ignore
const UNISEX_TYPES: Weights<GarmentType> = {
    tShirt: 10, longSleeve: 3, shirt: 5, tankTop: 1, sportsTop: 2, turtleneck: 2, sweater: 5,
    cardigan: 2, sweatshirt: 2, hoodie: 2, jeans: 7, trousers: 5, chinos: 2, joggers: 2, shorts: 3,
    blazer: 3, jacket: 3, gilet: 1, coat: 2, trenchCoat: 1, pufferJacket: 1, raincoat: 1,
    sneakers: 4, runningShoes: 2, boots: 3, loafers: 2, sandals: 2, hat: 1, beanie: 1, scarf: 2,
    gloves: 1, bag: 1, belt: 2, sunglasses: 1, socks: 4, underwear: 4, pyjamas: 1, swimwear: 1,
};
// prettier-ignore
const MENSWEAR_TYPES: Weights<GarmentType> = {
    shirt: 9, polo: 4, chinos: 5, dressShoes: 3, tie: 2, undershirt: 1,
};
// prettier-ignore
const WOMENSWEAR_TYPES: Weights<GarmentType> = {
    blouse: 6, camisole: 2, bodysuit: 1, leggings: 2, skirt: 5, dress: 7, eveningDress: 1,
    jumpsuit: 1, heels: 3, flats: 2, bag: 3, jewellery: 3, bra: 2, tights: 1,
};
const TYPE_WEIGHTS: Record<WardrobeStyle, Weights<GarmentType>> = {
    menswear: { ...UNISEX_TYPES, ...MENSWEAR_TYPES },
    womenswear: { ...UNISEX_TYPES, ...WOMENSWEAR_TYPES },
    mixed: { ...UNISEX_TYPES, ...MENSWEAR_TYPES, ...WOMENSWEAR_TYPES },
};

/** The first pieces of every wardrobe, so that even a small one forms an outfit. */
const STARTER_TYPES: GarmentType[][] = [
    ['tShirt', 'longSleeve'],
    ['jeans'],
    ['sneakers'],
    ['shirt'],
    ['trousers', 'chinos'],
    ['jacket', 'coat', 'blazer', 'trenchCoat'],
    ['sweater', 'cardigan'],
    ['boots', 'loafers'],
];

// prettier-ignore
const FABRIC_COLOURS: Weights<Colour> = {
    black: 18, white: 12, navy: 11, grey: 6, charcoal: 4, lightGrey: 3, cream: 5, beige: 5, camel: 3,
    khaki: 2, brown: 3, olive: 4, forest: 2, sage: 2, green: 2, teal: 1, blue: 4, lightBlue: 4,
    turquoise: 1, burgundy: 3, red: 3, pink: 2, blush: 2, fuchsia: 1, rust: 2, orange: 1, coral: 1,
    mustard: 1, yellow: 1, purple: 1, lilac: 1, plum: 1,
};
const LEATHER_COLOURS: Weights<Colour> = { black: 9, brown: 5, tan: 4, burgundy: 1, beige: 1 };
const COLOURS_BY_MATERIAL: Partial<Record<Material, Weights<Colour>>> = {
    denim: { denim: 6, navy: 3, black: 2, lightBlue: 2 },
    leather: LEATHER_COLOURS,
    suede: LEATHER_COLOURS,
    metal: { mustard: 1, lightGrey: 1 },
};
const SNEAKER_COLOURS: Weights<Colour> = { white: 6, black: 2, navy: 1, grey: 1 };

const MATERIALS_BY_TYPE: Partial<Record<GarmentType, Weights<Material>>> = {
    shirt: { cotton: 7, linen: 2, denim: 1 },
    blouse: { viscose: 4, silk: 2, polyester: 2, cotton: 2 },
    sweater: { wool: 5, cotton: 2, cashmere: 1, acrylic: 2 },
    trousers: { wool: 5, polyester: 2, linen: 2, corduroy: 1 },
    skirt: { cotton: 3, viscose: 3, wool: 2, denim: 1 },
    dress: { viscose: 4, cotton: 3, linen: 2, polyester: 2 },
    jacket: { cotton: 3, denim: 3, leather: 2, nylon: 2, fleece: 1 },
    sneakers: { leather: 3, canvas: 2 },
    loafers: { leather: 2, suede: 1 },
};

// prettier-ignore
const PATTERNED_TYPES: Partial<Record<GarmentType, Weights<Pattern>>> = {
    tShirt: { solid: 7, graphic: 2, striped: 1 },
    longSleeve: { solid: 3, striped: 1 },
    shirt: { solid: 6, striped: 2, checked: 2 },
    blouse: { solid: 6, floral: 2, dotted: 1, other: 1 },
    sweater: { solid: 8, striped: 1, other: 1 },
    sweatshirt: { solid: 3, graphic: 1 },
    skirt: { solid: 7, floral: 1, checked: 1, dotted: 1 },
    dress: { solid: 5, floral: 3, dotted: 1, other: 1 },
    blazer: { solid: 6, checked: 1 },
    scarf: { solid: 2, checked: 1 },
    tie: { solid: 2, striped: 2, dotted: 1 },
};

const FIT_WEIGHTS: Weights<Fit> = { slim: 2, regular: 5, relaxed: 2, oversized: 1 };
const FITTED_CATEGORIES: Category[] = ['top', 'bottom', 'dress', 'outer'];

function pickWeighted<Key extends string>(weights: Weights<Key>, random: RandomGenerator): Key {
    const entries = Object.entries(weights) as [Key, number][];
    return pickRandom(
        entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key)),
        random,
    );
}

function createRandomGarment(
    id: string,
    index: number,
    type: GarmentType,
    random: RandomGenerator,
): Garment {
    const materialWeights = MATERIALS_BY_TYPE[type];
    const material = materialWeights
        ? pickWeighted(materialWeights, random)
        : getTypicalMaterial(type);
    const colourWeights =
        type === 'sneakers' ? SNEAKER_COLOURS : material && COLOURS_BY_MATERIAL[material];
    const colour = pickWeighted(colourWeights ?? FABRIC_COLOURS, random);
    const pattern = pickWeighted(PATTERNED_TYPES[type] ?? { solid: 1 }, random);
    const colours = [colour];
    if (pattern !== 'solid') {
        colours.push(pickWeighted({ ...FABRIC_COLOURS, [colour]: 0 }, random));
    }
    const hasFit = FITTED_CATEGORIES.includes(getTypeDefaults(type).category);
    return createGarment({
        id,
        createdAt: index + 1,
        name: `${colour} ${type} ${index + 1}`,
        type,
        colours,
        material,
        pattern,
        fit: hasFit ? pickWeighted(FIT_WEIGHTS, random) : null,
        care: getTypicalCare(type, material),
    });
}

/** Returns `garmentCount` clean garments. The same options always give the same wardrobe. */
export function createRandomWardrobe({
    seed,
    garmentCount,
    style = 'mixed',
}: RandomWardrobeOptions): Garment[] {
    const random = createRandomGenerator(seed);
    return Array.from({ length: garmentCount }, (_, index) => {
        const starterTypes = STARTER_TYPES[index];
        const type = starterTypes
            ? pickRandom(starterTypes, random)
            : pickWeighted(TYPE_WEIGHTS[style], random);
        return createRandomGarment(`random-${seed}-${index}`, index, type, random);
    });
}
