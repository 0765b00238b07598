import type { GarmentType } from '../garments/garmentTypes';
import { ACCESSORIES } from './art/accessories';
import { BASICS } from './art/basics';
import { BOTTOMS } from './art/bottoms';
import { DRESSES } from './art/dresses';
import { OUTERWEAR } from './art/outerwear';
import { SHOES } from './art/shoes';
import { TOPS } from './art/tops';
import type { Drawing } from './layer';

export const DRAWINGS: Record<GarmentType, Drawing> = {
    ...TOPS,
    ...BOTTOMS,
    ...DRESSES,
    ...OUTERWEAR,
    ...SHOES,
    ...ACCESSORIES,
    ...BASICS,
};
