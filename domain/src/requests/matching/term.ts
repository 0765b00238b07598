import type { Category, Fit, Material, Occasion, Pattern } from '../../garments/attributes';
import type { Colour } from '../../garments/colours';
import type { Garment } from '../../garments/garment';
import type { GarmentType } from '../../garments/garmentTypes';
import type { DayPart } from '../outfitRequest';
import type { Formality, Marker, Warmth } from '../vocabulary/vocabulary';

export interface Meaning {
    type?: GarmentType;
    genericType?: GarmentType;
    /** Requested along with `type`: a suit is a blazer with trousers. */
    companionTypes?: readonly GarmentType[];
    /** The phrase rules `type` out: "flat shoes" means no heels. */
    isExclusion?: boolean;
    category?: Category;
    colour?: Colour;
    material?: Material;
    pattern?: Pattern;
    fit?: Fit;
    occasion?: Occasion;
    occasionHint?: Occasion;
    dayOffset?: number;
    weekday?: number;
    /** From 0 for January. */
    month?: number;
    dayPart?: DayPart;
    number?: number;
    formality?: Formality;
    warmth?: Warmth;
    condition?: Warmth;
    markers?: Marker[];
}

/** A phrase of the vocabulary, or one word that is not in it. */
export interface Term extends Meaning {
    text: string;
    isKnown: boolean;
    /** The user's pieces whose names have these words. */
    namedGarments?: readonly Garment[];
}

export function hasMarker(term: Term | undefined, ...markers: Marker[]): boolean {
    return term?.markers?.some((marker) => markers.includes(marker)) ?? false;
}

export function isGarmentTerm(term: Term): boolean {
    const { type, colour, material, pattern, namedGarments } = term;
    return (type ?? colour ?? material ?? pattern ?? namedGarments) !== undefined;
}

export function isOccasionTerm(term: Term): boolean {
    return (term.occasion ?? term.occasionHint) !== undefined;
}

export function isTimeTerm(term: Term): boolean {
    return (term.dayOffset ?? term.weekday ?? term.dayPart) !== undefined;
}

export function isShiftTerm(term: Term): boolean {
    return (term.formality ?? term.warmth ?? term.condition) !== undefined;
}

export function isFunctionWord(term: Term): boolean {
    return hasMarker(term, 'filler', 'determiner', 'possessive', 'purpose');
}

/** Returns the nearest index before (`step` −1) or after (1) `index` that is not skipped. */
export function findAdjacentIndex(
    terms: readonly Term[],
    index: number,
    step: -1 | 1,
    isSkipped: (term: Term) => boolean,
): number {
    for (let adjacentIndex = index + step; ; adjacentIndex += step) {
        const term = terms[adjacentIndex];
        if (term === undefined || !isSkipped(term)) {
            return adjacentIndex;
        }
    }
}
