import type {
    CareSymbol,
    Fit,
    Material,
    Occasion,
    Pattern,
} from '@lapel/domain/garments/attributes';
import type { ColourFamily } from '@lapel/domain/garments/colours';
import {
    type GarmentType,
    getTypeDefaults,
    getTypicalMaterial,
} from '@lapel/domain/garments/garmentTypes';

import { getMaskBounds, getMaskCoverage, type Mask } from '../raster';

const MACHINE_CARE: CareSymbol[] = ['wash30', 'noTumbleDry', 'ironLow', 'noBleach'];
const KNIT_CARE: CareSymbol[] = ['handWash', 'dryFlat', 'ironLow', 'noBleach'];
const WIPE_CARE: CareSymbol[] = ['wipeClean'];

/** Errs on the gentle side, since a wrong estimate must not ruin a garment. */
const MATERIAL_CARE: Partial<Record<Material, CareSymbol[]>> = {
    wool: KNIT_CARE,
    cashmere: KNIT_CARE,
    silk: ['handWash', 'noTumbleDry', 'ironLow', 'noBleach'],
    nylon: ['wash30', 'noTumbleDry', 'noIron', 'noBleach'],
    down: ['wash30', 'noIron', 'noBleach'],
    leather: WIPE_CARE,
    suede: WIPE_CARE,
};
const TAILORED_TYPES: GarmentType[] = ['blazer', 'coat'];

/**
 * The median of area / height² over each type's silhouettes in the training photos. Types with long
 * sleeves are absent: their ratio depends on how the sleeves were laid out.
 */
const TYPICAL_WIDTH_RATIOS: Partial<Record<GarmentType, number>> = {
    tShirt: 0.73,
    polo: 0.69,
    tankTop: 0.58,
    trousers: 0.44,
    jeans: 0.39,
    joggers: 0.45,
    dress: 0.5,
};
const FIT_LIMITS: [fit: Fit, maxRelativeWidth: number][] = [
    ['slim', 0.85],
    ['regular', 1.15],
    ['relaxed', 1.4],
];

const FORMALITY_OCCASIONS: Record<number, Occasion[]> = {
    1: ['everyday', 'sport', 'lounge'],
    2: ['everyday', 'travel'],
    3: ['everyday', 'work', 'dinner', 'date'],
    4: ['work', 'interview', 'dinner'],
    5: ['work', 'interview', 'dinner', 'wedding'],
};
const TYPE_OCCASIONS: Partial<Record<GarmentType, Occasion[]>> = {
    shorts: ['beach'],
    sandals: ['beach'],
    tankTop: ['beach'],
    hat: ['outdoors'],
    beanie: ['outdoors'],
    boots: ['outdoors'],
    gilet: ['outdoors'],
    raincoat: ['outdoors'],
    pufferJacket: ['outdoors'],
    sweatshirt: ['lounge'],
    dress: ['party'],
    camisole: ['party'],
    heels: ['date', 'party', 'wedding'],
};

/** Refines the fibre on the label, if one was read, into the garment's material. */
export function chooseMaterial(type: GarmentType, labelFibre: Material | null): Material | null {
    if (type === 'jeans' && labelFibre === 'cotton') {
        return 'denim';
    }
    return labelFibre ?? getTypicalMaterial(type);
}

export function estimateCare(type: GarmentType, material: Material | null): CareSymbol[] {
    if (getTypeDefaults(type).wearsPerWash === null) {
        return WIPE_CARE;
    }
    if (TAILORED_TYPES.includes(type)) {
        return ['dryCleanOnly', 'noTumbleDry', 'noBleach'];
    }
    return (material && MATERIAL_CARE[material]) ?? MACHINE_CARE;
}

/** Returns the silhouette's mean width relative to its height. */
function getWidthRatio(mask: Mask): number {
    return (getMaskCoverage(mask) * mask.data.length) / getMaskBounds(mask).height ** 2;
}

/** Compares the silhouette with the type's usual one. Shoes and accessories have no fit. */
export function estimateFit(type: GarmentType, mask: Mask | null): Fit | null {
    const { category } = getTypeDefaults(type);
    if (category === 'shoes' || category === 'accessory') {
        return null;
    }
    const typicalRatio = TYPICAL_WIDTH_RATIOS[type];
    if (!mask || typicalRatio === undefined) {
        return type === 'leggings' ? 'slim' : 'regular';
    }
    const relativeWidth = getWidthRatio(mask) / typicalRatio;
    const widestFit = category === 'bottom' ? 'relaxed' : 'oversized';
    return FIT_LIMITS.find(([, limit]) => relativeWidth <= limit)?.[0] ?? widestFit;
}

export function estimateOccasions(
    type: GarmentType,
    mainFamily: ColourFamily,
    pattern: Pattern,
): Occasion[] {
    const typeFormality = getTypeDefaults(type).formality;
    const isLoud = pattern === 'graphic' || pattern === 'floral' || pattern === 'other';
    const formality = Math.min(typeFormality, isLoud ? 3 : 5);
    const isSombre = pattern === 'solid' && mainFamily === 'black';
    const occasions = [...(FORMALITY_OCCASIONS[formality] ?? []), ...(TYPE_OCCASIONS[type] ?? [])];
    if (isSombre && (formality >= 4 || type === 'dress')) {
        occasions.push('funeral');
    }
    return [...new Set(occasions)].filter(
        (occasion) => occasion !== 'work' || pattern !== 'graphic',
    );
}
