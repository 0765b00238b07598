import type { Language } from '../core/language';
import { capitaliseText } from '../core/text';
import type { Material, Pattern } from '../garments/attributes';
import type { Colour } from '../garments/colours';
import type { GarmentType } from '../garments/garmentTypes';
import type { ColourWord, Gender, GeneralNoun, GrammaticalNumber } from './labelLocale';
import { LABEL_LOCALES } from './labels';

export interface TypeGrammar {
    /** Spelled as in the middle of a sentence. */
    noun: string;
    /** Always `neuter` in English. */
    gender: Gender;
    number: GrammaticalNumber;
}

export interface NamedAttributes {
    type: GarmentType;
    colours: readonly Colour[];
    material: Material | null;
    pattern: Pattern | null;
}

const CONJUNCTIONS = { en: 'and', fr: 'et', es: 'y', it: 'e' };
const MATERIAL_PREPOSITIONS = { fr: 'en', es: 'de', it: 'in' };
const GERMAN_STRONG_ENDINGS: Record<Gender, string> = {
    masculine: 'er',
    feminine: 'e',
    neuter: 'es',
};

/** Materials that the type's noun already implies. */
const IMPLIED_MATERIALS: Partial<Record<GarmentType, Material>> = {
    jeans: 'denim',
    pufferJacket: 'down',
    jewellery: 'metal',
};
const UNNAMED_MATERIALS: readonly Material[] = ['polyester', 'nylon', 'acrylic', 'viscose'];

export function getTypeGrammar(type: GarmentType, language: Language): TypeGrammar {
    const [noun, gender, number] = LABEL_LOCALES[language].typeNouns[type];
    return { noun, gender, number };
}

function getGeneralGrammar(generalNoun: GeneralNoun, language: Language): TypeGrammar {
    const [noun, gender, number] = LABEL_LOCALES[language].generalNouns[generalNoun];
    return { noun, gender, number };
}

/** Returns the stem to which a German adjective ending is added: "rosafarben", "blau". */
export function getGermanColourStem(colour: Colour): string {
    const [name, stem] = LABEL_LOCALES.de.colourWords[colour];
    return stem ?? name;
}

function inflectRomanceColour(word: ColourWord, { gender, number }: TypeGrammar): string {
    return word[(gender === 'feminine' ? 1 : 0) + (number === 'plural' ? 2 : 0)] ?? word[0];
}

function inflectColours(
    colours: readonly Colour[],
    grammar: TypeGrammar,
    language: Language,
): string {
    const { colourWords } = LABEL_LOCALES[language];
    const namedColours = colours.slice(0, 2);
    if (language === 'de') {
        const ending = grammar.number === 'plural' ? 'e' : GERMAN_STRONG_ENDINGS[grammar.gender];
        return namedColours
            .map((colour, index) =>
                index === namedColours.length - 1
                    ? getGermanColourStem(colour) + ending
                    : colourWords[colour][0],
            )
            .join('-');
    }
    // French leaves a pair of colours uninflected: "une robe noir et blanc".
    const isInvariable = language === 'fr' && namedColours.length > 1;
    return namedColours
        .map((colour) => colourWords[colour])
        .map((word) => (isInvariable ? word[0] : inflectRomanceColour(word, grammar)))
        .join(` ${CONJUNCTIONS[language]} `);
}

/** Returns one or two colours as an adjective that agrees with `type`, without an article. */
export function formatColourAdjective(
    colours: readonly Colour[],
    type: GarmentType,
    language: Language,
): string {
    return inflectColours(colours, getTypeGrammar(type, language), language);
}

/** Returns the pattern if there is one, else a material worth naming, else an empty string. */
function formatDetail({ type, material, pattern }: NamedAttributes, language: Language): string {
    const locale = LABEL_LOCALES[language];
    if (pattern !== null && pattern !== 'solid') {
        return locale.patternPhrases[pattern];
    }
    if (
        material === null ||
        material === IMPLIED_MATERIALS[type] ||
        UNNAMED_MATERIALS.includes(material)
    ) {
        return '';
    }
    if (language === 'de') {
        return `aus ${locale.materials[material]}`;
    }
    const name = locale.materials[material].toLowerCase();
    return language === 'en' ? name : `${MATERIAL_PREPOSITIONS[language]} ${name}`;
}

/** Builds a name such as "Navy wool blazer". `generalNoun` replaces the noun of the type. */
export function suggestGarmentName(
    attributes: NamedAttributes,
    language: Language,
    generalNoun: GeneralNoun | null = null,
): string {
    const { type, material, pattern } = attributes;
    const isPatterned = pattern !== null && pattern !== 'solid';
    const isDenim = type === 'jeans' || material === 'denim';
    const colours = attributes.colours
        .slice(0, isPatterned ? 2 : 1)
        .map((colour) => (colour === 'denim' && isDenim ? 'blue' : colour));

    const grammar =
        generalNoun === null
            ? getTypeGrammar(type, language)
            : getGeneralGrammar(generalNoun, language);
    const { noun } = grammar;
    const adjective = inflectColours(colours, grammar, language);
    const detail = formatDetail(attributes, language);
    const wordOrders: Record<Language, string[]> = {
        en: [adjective, detail, noun],
        de: [adjective, noun, detail],
        fr: [noun, adjective, detail],
        es: [noun, adjective, detail],
        it: [noun, adjective, detail],
    };
    return capitaliseText(wordOrders[language].filter(Boolean).join(' '));
}
