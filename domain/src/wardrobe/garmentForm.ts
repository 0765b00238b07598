import { z } from 'zod';

import type { GarmentAnalysis } from '../contracts/vision';
import type { Language } from '../core/language';
import { MAX_PHOTOS_PER_GARMENT } from '../core/limits';
import {
    ANALYSED_FIELDS,
    type AnalysedField,
    type Garment,
    garmentSchema,
} from '../garments/garment';
import {
    type GarmentType,
    garmentTypeSchema,
    getTypeDefaults,
    getTypicalMaterial,
    type TypeDefaults,
} from '../garments/garmentTypes';
import type { GeneralNoun } from '../labels/labelLocale';
import type { GarmentPhoto } from '../photos/garmentPhoto';
import { parseGarmentName } from '../requests/parseGarmentName';
import { isBlankDraft } from './drafts';
import {
    chooseGeneralNoun,
    findNameSuggestion,
    isCategoryName,
    suggestFactualName,
} from './factualName';
import { parsePrice } from './price';

/** Fields that follow the type until the user sets them. */
const DETAIL_FIELDS = ['warmth', 'formality', 'isWaterResistant', 'wearsPerWash'] as const;

export type Attributes = Pick<Garment, AnalysedField | (typeof DETAIL_FIELDS)[number]>;

/** The garment fields that the editor writes. */
export type EditedFields = Attributes &
    TypeDefaults &
    Pick<Garment, 'name' | 'price' | 'estimatedFields'>;

/** What the editor shows. Until there is a type, nothing follows from it. */
export type ResolvedFields = Omit<EditedFields, 'type'> & { type: GarmentType | null };

/**
 * Each attribute has up to three sources, kept apart so that a later one never destroys an earlier
 * one. `chosen` wins over the words of an edited name, which win over `analysed`.
 */
const formValuesSchema = z.object({
    /** Null while the name follows the attributes. */
    typedName: garmentSchema.shape.name.nullable(),
    isNameEdited: z.boolean(),
    /** The noun of the suggested name while the type is an estimate. */
    generalNoun: z.custom<GeneralNoun>().nullable(),
    priceText: z.string().refine((text) => parsePrice(text) !== undefined),
    chosen: z.custom<Partial<Attributes>>(),
    analysed: z.custom<Partial<Attributes>>(),
    estimatedFields: garmentSchema.shape.estimatedFields,
    typeCandidates: z.array(garmentTypeSchema),
    photos: z.array(z.custom<GarmentPhoto>()).max(MAX_PHOTOS_PER_GARMENT),
    coverPhotoId: garmentSchema.shape.coverPhotoId,
});
export type GarmentFormValues = z.infer<typeof formValuesSchema>;

/** A missing type is reported as an error of `chosen`. */
export function createGarmentFormSchema(language: Language): typeof formValuesSchema {
    return formValuesSchema.refine((values) => resolveFields(values, language).type !== null, {
        path: ['chosen'],
    });
}

export const EMPTY_FORM_VALUES: GarmentFormValues = {
    typedName: null,
    isNameEdited: false,
    generalNoun: null,
    priceText: '',
    chosen: {},
    analysed: {},
    estimatedFields: [],
    typeCandidates: [],
    photos: [],
    coverPhotoId: null,
};

const EMPTY_ATTRIBUTES: Omit<Pick<Garment, AnalysedField>, 'type'> & { type: null } = {
    type: null,
    colours: [],
    material: null,
    care: [],
    fit: null,
    pattern: null,
    occasions: [],
};

function pickAttributes(
    source: Partial<Record<keyof Attributes, unknown>>,
    fields: readonly (keyof Attributes)[],
): Partial<Attributes> {
    return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

function hasValue(value: unknown): boolean {
    return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined;
}

export function createFormValues(
    garment: Garment,
    photos: GarmentPhoto[],
    language: Language,
): GarmentFormValues {
    const values = { ...EMPTY_FORM_VALUES, photos, coverPhotoId: garment.coverPhotoId };
    if (isBlankDraft(garment)) {
        return values;
    }
    const { name, price, estimatedFields, isDraft } = garment;
    const defaults = getTypeDefaults(garment.type);
    const confirmedFields = ANALYSED_FIELDS.filter(
        (field) => !isDraft && hasValue(garment[field]) && !estimatedFields.includes(field),
    );
    const changedDetails = DETAIL_FIELDS.filter((field) => garment[field] !== defaults[field]);
    const suggestion = findNameSuggestion(garment, language);
    const decimalSeparator = language === 'en' ? '.' : ',';
    return {
        ...values,
        typedName: suggestion ? null : name,
        generalNoun: suggestion?.generalNoun ?? null,
        priceText: price?.toFixed(2).replace('.', decimalSeparator) ?? '',
        chosen: pickAttributes(garment, [...confirmedFields, ...changedDetails]),
        analysed: pickAttributes(garment, ANALYSED_FIELDS),
        estimatedFields,
    };
}

export function getAnalysisValues(
    analysis: GarmentAnalysis,
): Pick<GarmentFormValues, 'analysed' | 'estimatedFields' | 'typeCandidates' | 'generalNoun'> {
    const { estimatedFields, typeCandidates } = analysis;
    return {
        analysed: pickAttributes(analysis, ANALYSED_FIELDS),
        estimatedFields,
        typeCandidates,
        generalNoun: chooseGeneralNoun(typeCandidates),
    };
}

/** Leaves out what merely repeats the analysis, as an edit of the suggested name does. */
function getNamedAttributes(values: GarmentFormValues, language: Language): Partial<Attributes> {
    const { isNameEdited, typedName, analysed } = values;
    if (!isNameEdited || typedName === null) {
        return {};
    }
    const { colours, ...named } = parseGarmentName(typedName, language);
    if (analysed.type !== undefined && isCategoryName(typedName, analysed.type, language)) {
        named.type = null;
    }
    const fields = (['type', 'material', 'pattern', 'fit'] as const).filter(
        (field) => named[field] !== null && named[field] !== analysed[field],
    );
    const hasNewColour = colours.some((colour) => !analysed.colours?.includes(colour));
    return { ...pickAttributes(named, fields), ...(hasNewColour && { colours }) };
}

/** Estimates rest on the analysed type, so they are revised when the user corrects it. */
function reviseEstimates(
    { analysed, estimatedFields }: GarmentFormValues,
    type: GarmentType | undefined,
): Partial<Attributes> {
    if (type === undefined || analysed.type === undefined || type === analysed.type) {
        return analysed;
    }
    const material = getTypicalMaterial(type);
    const isSameCategory =
        getTypeDefaults(type).category === getTypeDefaults(analysed.type).category;
    const revised: Partial<Attributes> = {
        ...analysed,
        material,
        ...(!(isSameCategory && material === analysed.material) && { care: [] }),
        ...(!isSameCategory && { fit: null, occasions: [] }),
    };
    return { ...analysed, ...pickAttributes(revised, estimatedFields) };
}

export function resolveFields(values: GarmentFormValues, language: Language): ResolvedFields {
    const entered = { ...getNamedAttributes(values, language), ...values.chosen };
    const attributes = {
        ...EMPTY_ATTRIBUTES,
        ...reviseEstimates(values, entered.type),
        ...entered,
    };
    const type: GarmentType | null = attributes.type;
    const estimatedFields = values.estimatedFields.filter((field) => !(field in entered));
    const suggestedName =
        type === null
            ? ''
            : suggestFactualName(
                  { ...attributes, type, estimatedFields },
                  values.generalNoun,
                  language,
              );
    return {
        ...getTypeDefaults(type ?? 'tShirt'),
        ...attributes,
        name: values.typedName?.trim().replace(/\s+/g, ' ') || suggestedName,
        price: parsePrice(values.priceText) ?? null,
        estimatedFields,
    };
}

/** The chosen cover, or the first photo if that one has been removed. */
export function getCoverPhotoId({
    photos,
    coverPhotoId,
}: Pick<GarmentFormValues, 'photos' | 'coverPhotoId'>): string | null {
    return (photos.find(({ id }) => id === coverPhotoId) ?? photos[0])?.id ?? null;
}
