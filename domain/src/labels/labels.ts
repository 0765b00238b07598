import type { Language } from '../core/language';
import { capitaliseText } from '../core/text';
import type { Colour } from '../garments/colours';
import type { GarmentType } from '../garments/garmentTypes';
import type { LabelLocale } from './labelLocale';
import { DE_LABELS } from './locales/de';
import { EN_LABELS } from './locales/en';
import { ES_LABELS } from './locales/es';
import { FR_LABELS } from './locales/fr';
import { IT_LABELS } from './locales/it';

/** Display strings by id, each with a capital first letter. */
export interface Labels extends Omit<
    LabelLocale,
    'typeNouns' | 'generalNouns' | 'colourWords' | 'patternPhrases'
> {
    types: Record<GarmentType, string>;
    colours: Record<Colour, string>;
}

export const LABEL_LOCALES: Record<Language, LabelLocale> = {
    en: EN_LABELS,
    fr: FR_LABELS,
    es: ES_LABELS,
    de: DE_LABELS,
    it: IT_LABELS,
};

function capitaliseEntries<Id extends string>(
    entries: Record<Id, readonly [string, ...string[]]>,
): Record<Id, string> {
    const ids = Object.keys(entries) as Id[];
    const labels = ids.map((id) => [id, capitaliseText(entries[id][0])]);
    return Object.fromEntries(labels) as Record<Id, string>;
}

const labelsByLanguage: Partial<Record<Language, Labels>> = {};

/** Returns the same object for the same `language`, so it is safe as a memo dependency. */
export function getLabels(language: Language): Labels {
    const locale = LABEL_LOCALES[language];
    return (labelsByLanguage[language] ??= {
        ...locale,
        types: capitaliseEntries(locale.typeNouns),
        colours: capitaliseEntries(locale.colourWords),
    });
}
