import type { Language } from '../core/language';
import { foldText } from '../core/text';
import type { Category } from '../garments/attributes';
import type { Garment } from '../garments/garment';
import { type GarmentType, getTypeDefaults } from '../garments/garmentTypes';
import { type NamedAttributes, suggestGarmentName } from '../labels/garmentName';
import type { GeneralNoun } from '../labels/labelLocale';
import { LABEL_LOCALES } from '../labels/labels';
import { parseGarmentName } from '../requests/parseGarmentName';

const CATEGORY_NOUNS: Record<Category, GeneralNoun> = {
    top: 'top',
    bottom: 'bottom',
    dress: 'piece',
    outer: 'outer',
    shoes: 'shoes',
    accessory: 'piece',
    basic: 'piece',
};

function getCategoryNoun(type: GarmentType): GeneralNoun {
    return CATEGORY_NOUNS[getTypeDefaults(type).category];
}

/** The noun that covers the two likeliest types, or null where the analysis was sure of one. */
export function chooseGeneralNoun(typeCandidates: readonly GarmentType[]): GeneralNoun | null {
    const [firstNoun, secondNoun = firstNoun] = typeCandidates.map(getCategoryNoun);
    if (firstNoun === undefined) {
        return null;
    }
    return firstNoun === secondNoun ? firstNoun : 'piece';
}

/**
 * A name cannot be marked as an estimate, so it leaves out an estimated material, and has
 * `generalNoun` instead of an estimated type.
 */
export function suggestFactualName(
    attributes: NamedAttributes & Pick<Garment, 'estimatedFields'>,
    generalNoun: GeneralNoun | null,
    language: Language,
): string {
    const { estimatedFields } = attributes;
    const material = estimatedFields.includes('material') ? null : attributes.material;
    const noun = estimatedFields.includes('type') ? generalNoun : null;
    return suggestGarmentName({ ...attributes, material }, language, noun);
}

/** Returns how the name of `garment` was suggested, or undefined if the user typed it. */
export function findNameSuggestion(
    garment: Garment,
    language: Language,
): { generalNoun: GeneralNoun | null } | undefined {
    return [null, getCategoryNoun(garment.type), 'piece' as const]
        .map((generalNoun) => ({ generalNoun }))
        .find(
            ({ generalNoun }) =>
                garment.name === suggestFactualName(garment, generalNoun, language),
        );
}

/** Whether `name` says no more about the type than the category of `type`, as "my best shoes". */
export function isCategoryName(name: string, type: GarmentType, language: Language): boolean {
    const [noun] = LABEL_LOCALES[language].generalNouns[getCategoryNoun(type)];
    return (
        foldText(name).includes(foldText(noun)) &&
        parseGarmentName(name, language).type === parseGarmentName(noun, language).type
    );
}
