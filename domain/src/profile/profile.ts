import { z } from 'zod';

import { type Language, languageSchema } from '../core/language';
import { MAX_NAME_LENGTH } from '../core/limits';
import { coordinatesSchema, documentSchema, idSchema, timestampSchema } from '../core/primitives';
import { levelSchema } from '../garments/attributes';
import { COLOUR_FAMILIES, colourFamilySchema } from '../garments/colours';

/** Each user has one profile: `users/{uid}/profiles/main`. */
export const PROFILE_ID = 'main';

export const STYLE_TAGS = [
    'classic',
    'minimal',
    'casual',
    'elegant',
    'sporty',
    'streetwear',
    'romantic',
    'bohemian',
    'preppy',
    'edgy',
    'colourful',
    'outdoorsy',
] as const;
const styleTagSchema = z.enum(STYLE_TAGS);
export type StyleTag = z.infer<typeof styleTagSchema>;

const temperatureUnitSchema = z.enum(['celsius', 'fahrenheit']);
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>;

const homeLocationSchema = z.strictObject({
    ...coordinatesSchema.shape,
    name: z.string().max(MAX_NAME_LENGTH),
});

export const profileSchema = documentSchema.extend({
    language: languageSchema,
    styleTags: z.array(styleTagSchema).max(STYLE_TAGS.length),
    avoidColours: z.array(colourFamilySchema).max(COLOUR_FAMILIES.length),
    dressiness: levelSchema,
    temperatureUnit: temperatureUnitSchema,
    aiConsent: z.boolean(),
    photoConsent: z.boolean(),
    homeLocation: homeLocationSchema.nullable(),
    travelModeTripId: idSchema.nullable(),
    onboardedAt: timestampSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export function createProfile(language: Language, createdAt: number): Profile {
    return {
        id: PROFILE_ID,
        createdAt,
        deletedAt: null,
        language,
        styleTags: [],
        avoidColours: [],
        dressiness: 3,
        temperatureUnit: 'celsius',
        aiConsent: false,
        photoConsent: false,
        homeLocation: null,
        travelModeTripId: null,
        onboardedAt: null,
    };
}
