import { clampValue } from '../../core/numbers';
import { hashText } from '../../core/random';
import type { Fit, Material, Pattern } from '../../garments/attributes';
import { type ColourFamily, getColourFamily } from '../../garments/colours';
import { type GarmentType, getTypeDefaults, getTypicalMaterial } from '../../garments/garmentTypes';
import type { FeedbackPiece } from '../../outfits/feedback';
import type { StylistGarment } from '../stylistGarment';
import { getShade, type Shade } from './shades';

/** Finer than a slot: an outfit holds at most one piece in each position. In display order. */
export const POSITIONS = [
    'outer',
    'blazer',
    'knit',
    'top',
    'dress',
    'bottom',
    'shoes',
    'head',
    'scarf',
    'gloves',
    'tie',
    'belt',
    'bag',
    'jewellery',
    'sunglasses',
] as const;
export type Position = (typeof POSITIONS)[number];

/** What taste and affinity are learned over. */
export type Trait = GarmentType | ColourFamily | Pattern | Fit | Material | 'neutral' | 'vivid';

/** A garment with the derived values that scoring reads. */
export interface Piece<Source extends StylistGarment = StylistGarment> {
    garment: Source;
    type: GarmentType;
    position: Position;
    isAccessory: boolean;
    /** Equal for the identical pieces of one batch. */
    identityHash: number;
    /** Equal for pieces that look alike at a glance. */
    look: string;
    /** How much the piece decides the look: 1 for a top. */
    prominence: number;
    /** The main colour. Null where it is unknown, and for metal, which goes with everything. */
    shade: Shade | null;
    isPatterned: boolean;
    /** Falls back to the type's typical material, so it must never be stated to the user. */
    likelyMaterial: Material | null;
    /** Insulation in clo. */
    clo: number;
    formality: number;
    /** From -1 (slim) to 2 (oversized). */
    volume: number;
    /** From -1 (summer only) to 1 (winter only). */
    season: number;
    isRainproof: boolean;
    traits: Trait[];
}

type TypeRow = readonly [position: Position, clo: number, season: number];

/** Insulation follows ASHRAE 55, except for coats and accessories, which are estimates. */
const TYPE_ROWS: Partial<Record<GarmentType, TypeRow>> = {
    tShirt: ['top', 0.08, 0],
    longSleeve: ['top', 0.2, 0],
    shirt: ['top', 0.22, 0],
    blouse: ['top', 0.2, 0],
    polo: ['top', 0.15, -0.1],
    tankTop: ['top', 0.06, -0.5],
    camisole: ['top', 0.06, -0.2],
    bodysuit: ['top', 0.12, 0],
    sportsTop: ['top', 0.07, 0],
    turtleneck: ['top', 0.32, 0.8],
    sweater: ['knit', 0.36, 0.5],
    cardigan: ['knit', 0.28, 0.1],
    sweatshirt: ['knit', 0.32, 0.1],
    hoodie: ['knit', 0.34, 0.1],
    jeans: ['bottom', 0.22, 0],
    trousers: ['bottom', 0.22, 0],
    chinos: ['bottom', 0.17, 0],
    leggings: ['bottom', 0.15, 0],
    joggers: ['bottom', 0.24, 0.1],
    shorts: ['bottom', 0.08, -0.9],
    skirt: ['bottom', 0.14, 0],
    dress: ['dress', 0.33, 0],
    eveningDress: ['dress', 0.33, 0],
    jumpsuit: ['dress', 0.36, 0],
    blazer: ['blazer', 0.36, 0],
    jacket: ['outer', 0.38, 0.1],
    gilet: ['outer', 0.2, 0.4],
    coat: ['outer', 0.65, 0.9],
    trenchCoat: ['outer', 0.42, 0.2],
    pufferJacket: ['outer', 0.75, 1],
    raincoat: ['outer', 0.25, 0],
    sneakers: ['shoes', 0.03, 0],
    runningShoes: ['shoes', 0.03, 0],
    boots: ['shoes', 0.1, 0.5],
    heels: ['shoes', 0.02, 0],
    flats: ['shoes', 0.02, -0.1],
    loafers: ['shoes', 0.03, 0],
    dressShoes: ['shoes', 0.03, 0],
    sandals: ['shoes', 0.01, -0.9],
    hat: ['head', 0, -0.2],
    beanie: ['head', 0.05, 1],
    scarf: ['scarf', 0.07, 0.8],
    gloves: ['gloves', 0.04, 1],
    bag: ['bag', 0, 0],
    belt: ['belt', 0, 0],
    tie: ['tie', 0, 0],
    jewellery: ['jewellery', 0, 0],
    sunglasses: ['sunglasses', 0, 0],
};

const PROMINENCES: Partial<Record<Position, number>> = {
    dress: 2,
    top: 1,
    knit: 1,
    blazer: 1,
    bottom: 1,
    outer: 0.7,
    shoes: 0.7,
};
const ACCESSORY_PROMINENCE = 0.25;

const FIT_VOLUMES: Record<Fit, number> = { slim: -1, regular: 0, relaxed: 1, oversized: 2 };

type MaterialRow = readonly [cloFactor: number, formalityShift: number, season: number];

/** Applied where the material is not the type's typical one, whose effect the defaults include. */
const MATERIAL_ROWS: Partial<Record<Material, MaterialRow>> = {
    linen: [0.65, -0.7, -0.8],
    silk: [0.75, 0.4, 0],
    wool: [1.2, 0.2, 0.4],
    cashmere: [1.05, 0.3, 0.5],
    denim: [1.05, -1, 0],
    corduroy: [1.2, -0.8, 0.6],
    fleece: [1.1, -0.8, 0.7],
    velvet: [1.15, 0.4, 0.5],
    down: [1.3, -0.5, 1],
    canvas: [1, -0.2, 0],
    rubber: [1, -1, 0],
};
const TYPICAL_MATERIAL_ROW: MaterialRow = [1, 0, 0];

const PATTERN_FORMALITY_SHIFTS: Partial<Record<Pattern, number>> = {
    graphic: -0.6,
    checked: -0.5,
    floral: -0.2,
    other: -0.2,
};

const CLO_GAIN_PER_WARMTH_LEVEL = 0.2;
const VIVID_INTENSITY = 0.65;

export function listTraits(garment: FeedbackPiece): Trait[] {
    const traits: Trait[] = [garment.type];
    const mainColour = garment.colours[0];
    if (mainColour !== undefined && garment.material !== 'metal') {
        traits.push(getColourFamily(mainColour));
        const { intensity } = getShade(mainColour);
        if (intensity === 0 || intensity >= VIVID_INTENSITY) {
            traits.push(intensity === 0 ? 'neutral' : 'vivid');
        }
    }
    if (garment.pattern !== null && garment.pattern !== 'solid') {
        traits.push(garment.pattern);
    }
    if (garment.fit !== null && garment.fit !== 'regular') {
        traits.push(garment.fit);
    }
    if (garment.material !== null) {
        traits.push(garment.material);
    }
    return traits;
}

export function getPosition(type: GarmentType): Position | null {
    return TYPE_ROWS[type]?.[0] ?? null;
}

function preparePiece<Source extends StylistGarment>(
    garment: Source,
    [position, typeClo, typeSeason]: TypeRow,
): Piece<Source> {
    const { type, material, pattern, colours } = garment;
    const defaults = getTypeDefaults(type);
    const typicalMaterial = getTypicalMaterial(type);
    const likelyMaterial = material ?? typicalMaterial;
    const [cloFactor, materialShift, materialSeason] =
        (material !== null && material !== typicalMaterial && MATERIAL_ROWS[material]) ||
        TYPICAL_MATERIAL_ROW;
    const warmthOffset = garment.warmth - defaults.warmth;
    // A formality that the user set already accounts for fabric and pattern.
    const formalityShift =
        garment.formality === defaults.formality
            ? materialShift + (PATTERN_FORMALITY_SHIFTS[pattern ?? 'solid'] ?? 0)
            : 0;
    const isLightScarf = type === 'scarf' && (material === 'silk' || garment.warmth <= 2);
    const season = isLightScarf ? 0 : typeSeason + materialSeason + 0.2 * warmthOffset;
    return {
        garment,
        type,
        position,
        isAccessory: PROMINENCES[position] === undefined,
        identityHash: hashText(garment.batchId ?? garment.id),
        look: `${type} ${colours[0]} ${pattern ?? 'solid'}`,
        prominence: PROMINENCES[position] ?? ACCESSORY_PROMINENCE,
        shade: colours[0] === undefined || likelyMaterial === 'metal' ? null : getShade(colours[0]),
        isPatterned: pattern !== null && pattern !== 'solid' && type !== 'sunglasses',
        likelyMaterial,
        clo: typeClo * cloFactor * (1 + CLO_GAIN_PER_WARMTH_LEVEL * warmthOffset),
        formality: clampValue(garment.formality + formalityShift, 1, 5),
        volume: FIT_VOLUMES[garment.fit ?? (type === 'leggings' ? 'slim' : 'regular')],
        season: clampValue(season, -1, 1),
        isRainproof: garment.isWaterResistant && material !== 'suede',
        traits: listTraits(garment),
    };
}

/** Skips socks, underwear and other hidden basics. Does not look at the laundry state. */
export function preparePieces<Source extends StylistGarment>(
    garments: readonly Source[],
): Piece<Source>[] {
    return garments.flatMap((garment) => {
        const row = TYPE_ROWS[garment.type];
        return row ? preparePiece(garment, row) : [];
    });
}

export function listPairs<Item extends Piece>(pieces: readonly Item[]): [Item, Item][] {
    return pieces.flatMap((first, index) =>
        pieces.slice(index + 1).map((second): [Item, Item] => [first, second]),
    );
}

export function sortByPosition<Item extends Piece>(pieces: readonly Item[]): Item[] {
    return [...pieces].sort(
        (first, second) => POSITIONS.indexOf(first.position) - POSITIONS.indexOf(second.position),
    );
}

/** Returns the material only where it may be stated as a fact: set, and not estimated. */
export function getKnownMaterial({ garment }: Piece): Material | null {
    return garment.estimatedFields.includes('material') ? null : garment.material;
}

/** Returns a filter that accepts one piece of each batch, and none of the batches of `seenPieces`. */
export function createBatchFilter(seenPieces: readonly Piece[] = []): (piece: Piece) => boolean {
    const seenHashes = new Set(seenPieces.map(({ identityHash }) => identityHash));
    return ({ identityHash }) => {
        const isNew = !seenHashes.has(identityHash);
        seenHashes.add(identityHash);
        return isNew;
    };
}
