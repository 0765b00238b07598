import type { Language } from '../../core/language';
import { foldText } from '../../core/text';
import type { Colour } from '../../garments/colours';
import {
    formatColourAdjective,
    getGermanColourStem,
    getTypeGrammar,
    type TypeGrammar,
} from '../../labels/garmentName';
import { getLabels, LABEL_LOCALES } from '../../labels/labels';
import { parseGarmentName } from '../../requests/parseGarmentName';
import type { StylistGarment } from '../stylistGarment';

/** A definite noun phrase that a template can inflect and agree with. */
export interface Phrase extends Pick<TypeGrammar, 'gender' | 'number'> {
    /** `form` is a German case, a Romance preposition, `bare` for no article, or empty. */
    inflect(form: string): string;
    /** Set where the phrase names a garment. */
    garmentId?: string;
}

/** How much is needed to tell a garment from the others that a text mentions. */
export type Detail = 'type' | 'colour' | 'name';

const QUOTATION_MARKS: Record<Language, readonly [opening: string, closing: string]> = {
    en: ['“', '”'],
    fr: ['«\u00a0', '\u00a0»'],
    es: ['«', '»'],
    de: ['„', '“'],
    it: ['«', '»'],
};

const GERMAN_ARTICLES: Record<string, Record<TypeGrammar['gender'] | 'plural', string>> = {
    '': { masculine: 'der', feminine: 'die', neuter: 'das', plural: 'die' },
    acc: { masculine: 'den', feminine: 'die', neuter: 'das', plural: 'die' },
    dat: { masculine: 'dem', feminine: 'der', neuter: 'dem', plural: 'den' },
};

const CONTRACTIONS: Record<string, string> = {
    'fr de le ': 'du ',
    'fr de les ': 'des ',
    'fr à le ': 'au ',
    'fr à les ': 'aux ',
    'es de el ': 'del ',
    'es a el ': 'al ',
};
const ITALIAN_PREPOSITION_STEMS: Record<string, string> = { di: 'de', in: 'ne' };

export function quoteName(name: string, language: Language): string {
    const [opening, closing] = QUOTATION_MARKS[language];
    return opening + name.trim() + closing;
}

/** Returns the article with its trailing space or apostrophe. */
function getRomanceArticle({ noun, gender, number }: TypeGrammar, language: Language): string {
    const isFeminine = gender === 'feminine';
    const isPlural = number === 'plural';
    const word = foldText(noun);
    const isElided = /^[aeiou]/.test(word);
    if (language === 'fr') {
        return isPlural ? 'les ' : isElided ? 'l’' : isFeminine ? 'la ' : 'le ';
    }
    if (language === 'es') {
        return isFeminine ? (isPlural ? 'las ' : 'la ') : isPlural ? 'los ' : 'el ';
    }
    if (isFeminine) {
        return isPlural ? 'le ' : isElided ? 'l’' : 'la ';
    }
    const hasLoArticle = /^(s[^aeiou]|z|gn|ps|x|y)/.test(word);
    if (isPlural) {
        return isElided || hasLoArticle ? 'gli ' : 'i ';
    }
    return isElided ? 'l’' : hasLoArticle ? 'lo ' : 'il ';
}

function addPreposition(preposition: string, article: string, language: Language): string {
    if (preposition === '') {
        return article;
    }
    if (language !== 'it') {
        return CONTRACTIONS[`${language} ${preposition} ${article}`] ?? `${preposition} ${article}`;
    }
    const stem = ITALIAN_PREPOSITION_STEMS[preposition] ?? preposition;
    return stem + (article === 'il ' ? 'l ' : article.startsWith('l') ? `l${article}` : article);
}

function inflectGerman(grammar: TypeGrammar, colour: Colour | null, form: string): string {
    const { noun, gender, number } = grammar;
    const isPlural = number === 'plural';
    const article = GERMAN_ARTICLES[form]?.[isPlural ? 'plural' : gender];
    const hasEnEnding = isPlural || form === 'dat' || (form === 'acc' && gender === 'masculine');
    const adjective = colour && getGermanColourStem(colour) + (hasEnEnding ? 'en' : 'e');
    const nounEnding = isPlural && form === 'dat' && !/[ns]$/.test(noun) ? 'n' : '';
    return [article, adjective, noun + nounEnding].filter(Boolean).join(' ');
}

/** Whether the name only describes the garment, so that "the blazer" says the same in less. */
function hasDescriptiveName({ name, type, colours }: StylistGarment, language: Language): boolean {
    const foldedName = foldText(name);
    const words = Object.values(LABEL_LOCALES).flatMap(({ typeNouns, colourWords }) => [
        typeNouns[type][0],
        ...colours.flatMap((colour) => colourWords[colour]),
    ]);
    return (
        foldedName === '' ||
        words.some((word) => foldedName.includes(foldText(word))) ||
        ([language, 'en'] as const).some(
            (nameLanguage) => parseGarmentName(name, nameLanguage).type === type,
        )
    );
}

function getNamedColour({ type, colours, material }: StylistGarment): Colour | null {
    const [colour = null] = colours;
    if (material === 'metal' || type === 'jewellery') {
        return null;
    }
    return colour === 'denim' && (type === 'jeans' || material === 'denim') ? 'blue' : colour;
}

/**
 * A name has no known gender, so the type's noun carries the grammar and a personal name follows
 * it in quotation marks, untouched.
 */
export function createGarmentPhrase(
    garment: StylistGarment,
    detail: Detail,
    language: Language,
): Phrase {
    const grammar = getTypeGrammar(garment.type, language);
    return {
        gender: grammar.gender,
        number: grammar.number,
        garmentId: garment.id,
        inflect(form) {
            const isNameShown = detail === 'name' || !hasDescriptiveName(garment, language);
            const colour = detail === 'colour' && !isNameShown ? getNamedColour(garment) : null;
            const name = isNameShown ? ` ${quoteName(garment.name, language)}` : '';
            if (language === 'de') {
                return inflectGerman(grammar, colour, form) + name;
            }
            const adjectives = colour
                ? [formatColourAdjective([colour], garment.type, language)]
                : [];
            if (language === 'en') {
                return isNameShown ? `the${name}` : ['the', ...adjectives, grammar.noun].join(' ');
            }
            const article = addPreposition(form, getRomanceArticle(grammar, language), language);
            return article + [grammar.noun, ...adjectives].join(' ') + name;
        },
    };
}

/** A colour as a noun: "navy", "le bleu marine", "Marineblau". */
export function createColourPhrase(colour: Colour, language: Language): Phrase {
    const noun =
        language === 'de'
            ? getLabels(language).colours[colour]
            : LABEL_LOCALES[language].colourWords[colour][0];
    const grammar: TypeGrammar = { noun, gender: 'masculine', number: 'singular' };
    return {
        gender: grammar.gender,
        number: grammar.number,
        inflect: (form) =>
            form === 'bare' || language === 'en' || language === 'de'
                ? noun
                : addPreposition(form, getRomanceArticle(grammar, language), language) + noun,
    };
}
