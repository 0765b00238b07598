import type { Language } from '../core/language';
import { foldText } from '../core/text';
import type { Category, LaundryState } from '../garments/attributes';
import { type ColourFamily, getColourFamily } from '../garments/colours';
import type { Garment } from '../garments/garment';
import { getLabels } from '../labels/labels';

export interface WardrobeFilter {
    query: string;
    category: Category | null;
    /** A garment matches if any of its colours is in any of these families. */
    colourFamilies: readonly ColourFamily[];
    laundryStates: readonly LaundryState[];
}

export const EMPTY_FILTER: WardrobeFilter = {
    query: '',
    category: null,
    colourFamilies: [],
    laundryStates: [],
};

/** Garments are immutable, so an entry is valid for as long as its key lives. */
const searchTexts = new WeakMap<Garment, { language: Language; text: string }>();
const foldedLabels = new Map<string, string>();

function foldLabel(label: string): string {
    let foldedLabel = foldedLabels.get(label);
    if (foldedLabel === undefined) {
        foldedLabel = foldText(label);
        foldedLabels.set(label, foldedLabel);
    }
    return foldedLabel;
}

function createSearchText(garment: Garment, language: Language): string {
    const labels = getLabels(language);
    const attributeLabels = [
        labels.types[garment.type],
        labels.categories[garment.category],
        garment.material ? labels.materials[garment.material] : '',
        garment.pattern ? labels.patterns[garment.pattern] : '',
        garment.fit ? labels.fits[garment.fit] : '',
        ...garment.colours.map((colour) => labels.colours[colour]),
        ...garment.colours.map((colour) => labels.colours[getColourFamily(colour)]),
        ...garment.occasions.map((occasion) => labels.occasions[occasion]),
    ];
    return `${foldText(garment.name)} ${attributeLabels.map(foldLabel).join(' ')}`;
}

function getSearchText(garment: Garment, language: Language): string {
    let entry = searchTexts.get(garment);
    if (entry?.language !== language) {
        entry = { language, text: createSearchText(garment, language) };
        searchTexts.set(garment, entry);
    }
    return entry.text;
}

/** Fills the search cache, so that the first keystroke is as quick as the later ones. */
export function indexGarments(garments: readonly Garment[], language: Language): void {
    garments.forEach((garment) => getSearchText(garment, language));
}

/** Keeps the order of `garments`. Every word of the query must be in the name or an attribute. */
export function filterGarments(
    garments: readonly Garment[],
    { query, category, colourFamilies, laundryStates }: WardrobeFilter,
    language: Language,
): Garment[] {
    const words = foldText(query).split(' ').filter(Boolean);
    return garments.filter(
        (garment) =>
            (category === null || garment.category === category) &&
            (laundryStates.length === 0 || laundryStates.includes(garment.laundryState)) &&
            (colourFamilies.length === 0 ||
                garment.colours.some((colour) =>
                    colourFamilies.includes(getColourFamily(colour)),
                )) &&
            words.every((word) => getSearchText(garment, language).includes(word)),
    );
}

export function countByCategory(garments: readonly Garment[]): Partial<Record<Category, number>> {
    const counts: Partial<Record<Category, number>> = {};
    for (const { category } of garments) {
        counts[category] = (counts[category] ?? 0) + 1;
    }
    return counts;
}
