import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../core/limits';
import { documentSchema, idSchema, timestampSchema } from '../core/primitives';
import {
    careSymbolSchema,
    categorySchema,
    fitSchema,
    laundryStateSchema,
    levelSchema,
    materialSchema,
    OCCASIONS,
    occasionSchema,
    patternSchema,
} from './attributes';
import { colourSchema } from './colours';
import { garmentTypeSchema, getTypeDefaults } from './garmentTypes';

export const MAX_COLOUR_COUNT = 3;
export const MAX_WEARS_PER_WASH = 99;

export const ANALYSED_FIELDS = [
    'type',
    'colours',
    'material',
    'care',
    'fit',
    'pattern',
    'occasions',
] as const;
const analysedFieldSchema = z.enum(ANALYSED_FIELDS);
export type AnalysedField = z.infer<typeof analysedFieldSchema>;

export const garmentSchema = documentSchema.extend({
    /** Empty only while `isDraft` is true. */
    name: z.string().max(MAX_NAME_LENGTH),
    type: garmentTypeSchema,
    category: categorySchema,
    /** The main colour comes first. */
    colours: z.array(colourSchema).max(MAX_COLOUR_COUNT),
    material: materialSchema.nullable(),
    care: z.array(careSymbolSchema).max(4),
    fit: fitSchema.nullable(),
    pattern: patternSchema.nullable(),
    occasions: z.array(occasionSchema).max(OCCASIONS.length),
    /** Fields that photo analysis estimated and the user has not changed. */
    estimatedFields: z.array(analysedFieldSchema).max(ANALYSED_FIELDS.length),
    warmth: levelSchema,
    formality: levelSchema,
    isWaterResistant: z.boolean(),
    /** Null for pieces that are not laundered, such as shoes and bags. */
    wearsPerWash: z.number().int().min(1).max(MAX_WEARS_PER_WASH).nullable(),
    price: z.number().min(0).max(1_000_000).nullable(),
    isBasic: z.boolean(),
    /** Shared by the pieces of one basics batch. */
    batchId: idSchema.nullable(),
    /** An imported piece that awaits review. Drafts are never suggested. */
    isDraft: z.boolean(),
    coverPhotoId: idSchema.nullable(),
    laundryState: laundryStateSchema,
    laundryLoadId: idSchema.nullable(),
    wearCountSinceWash: z.number().int().nonnegative(),
    lastWornAt: timestampSchema.nullable(),
});
export type Garment = z.infer<typeof garmentSchema>;

export type NewGarment = Pick<Garment, 'id' | 'createdAt' | 'name' | 'type'> & Partial<Garment>;

/** Completes `fields` with the defaults of its type. */
export function createGarment(fields: NewGarment): Garment {
    return {
        ...getTypeDefaults(fields.type),
        deletedAt: null,
        colours: [],
        material: null,
        care: [],
        fit: null,
        pattern: null,
        occasions: [],
        estimatedFields: [],
        price: null,
        batchId: null,
        isDraft: false,
        coverPhotoId: null,
        laundryState: 'clean',
        laundryLoadId: null,
        wearCountSinceWash: 0,
        lastWornAt: null,
        ...fields,
    };
}

/** False for a tombstone and for a draft. */
export function isInWardrobe({
    deletedAt,
    isDraft,
}: Pick<Garment, 'deletedAt' | 'isDraft'>): boolean {
    return deletedAt === null && !isDraft;
}

export function isInLaundry({ laundryState }: Pick<Garment, 'laundryState'>): boolean {
    return laundryState === 'dirty' || laundryState === 'washing';
}

/** Whether the garment may be suggested or chosen in the builder. */
export function isAvailable(
    garment: Pick<Garment, 'laundryState' | 'deletedAt' | 'isDraft'>,
): boolean {
    return garment.laundryState === 'clean' && isInWardrobe(garment);
}
