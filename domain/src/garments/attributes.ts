import { z } from 'zod';

export const CATEGORIES = [
    'top',
    'bottom',
    'dress',
    'outer',
    'shoes',
    'accessory',
    'basic',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const MATERIALS = [
    'cotton',
    'linen',
    'wool',
    'cashmere',
    'silk',
    'denim',
    'leather',
    'suede',
    'polyester',
    'nylon',
    'viscose',
    'acrylic',
    'fleece',
    'corduroy',
    'velvet',
    'down',
    'canvas',
    'rubber',
    'metal',
] as const;
export const materialSchema = z.enum(MATERIALS);
export type Material = z.infer<typeof materialSchema>;

export const PATTERNS = [
    'solid',
    'striped',
    'checked',
    'dotted',
    'floral',
    'graphic',
    'other',
] as const;
export const patternSchema = z.enum(PATTERNS);
export type Pattern = z.infer<typeof patternSchema>;

export const FITS = ['slim', 'regular', 'relaxed', 'oversized'] as const;
export const fitSchema = z.enum(FITS);
export type Fit = z.infer<typeof fitSchema>;

export const OCCASIONS = [
    'everyday',
    'work',
    'interview',
    'dinner',
    'date',
    'party',
    'wedding',
    'funeral',
    'sport',
    'outdoors',
    'beach',
    'travel',
    'lounge',
] as const;
export const occasionSchema = z.enum(OCCASIONS);
export type Occasion = z.infer<typeof occasionSchema>;

/** A garment has at most one symbol from each group. */
export const CARE_SYMBOL_GROUPS = {
    wash: ['wash30', 'wash40', 'wash60', 'handWash', 'dryCleanOnly', 'wipeClean'],
    dry: ['tumbleDry', 'noTumbleDry', 'dryFlat'],
    iron: ['ironLow', 'ironHot', 'noIron'],
    bleach: ['noBleach'],
} as const;
export const CARE_SYMBOLS = Object.values(CARE_SYMBOL_GROUPS).flat();
export const careSymbolSchema = z.enum(CARE_SYMBOLS);
export type CareSymbol = z.infer<typeof careSymbolSchema>;

export const LAUNDRY_STATES = ['clean', 'worn', 'dirty', 'washing'] as const;
export const laundryStateSchema = z.enum(LAUNDRY_STATES);
export type LaundryState = z.infer<typeof laundryStateSchema>;

/** The 1 to 5 scale of warmth, formality and dressiness. */
export const levelSchema = z.number().int().min(1).max(5);
