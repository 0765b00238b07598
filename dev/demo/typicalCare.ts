import type { CareSymbol, Material } from '@lapel/domain/garments/attributes';
import { type GarmentType, getTypeDefaults } from '@lapel/domain/garments/garmentTypes';

const CARE_BY_MATERIAL: Partial<Record<Material, CareSymbol[]>> = {
    cotton: ['wash40', 'tumbleDry', 'ironHot'],
    linen: ['wash30', 'noTumbleDry', 'ironHot'],
    denim: ['wash30', 'noTumbleDry', 'noBleach'],
    wool: ['handWash', 'dryFlat', 'noBleach'],
    cashmere: ['handWash', 'dryFlat', 'noIron'],
    silk: ['handWash', 'noTumbleDry', 'ironLow'],
    leather: ['wipeClean'],
    suede: ['wipeClean'],
};
const TAILORED_TYPES: GarmentType[] = ['blazer', 'coat', 'trenchCoat', 'trousers', 'eveningDress'];

/** Returns the care label that a shop would sew into a `type` made of `material`. */
export function getTypicalCare(type: GarmentType, material: Material | null): CareSymbol[] {
    if (material === null || getTypeDefaults(type).wearsPerWash === null) {
        return ['wipeClean'];
    }
    if (TAILORED_TYPES.includes(type) && material !== 'linen') {
        return ['dryCleanOnly', 'ironLow'];
    }
    return CARE_BY_MATERIAL[material] ?? ['wash30', 'noTumbleDry', 'ironLow'];
}
