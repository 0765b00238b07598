import type { Language } from '../core/language';
import type { Fit, Material, Pattern } from '../garments/attributes';
import type { Colour } from '../garments/colours';
import { MAX_COLOUR_COUNT } from '../garments/garment';
import { type GarmentType, getTypeDefaults } from '../garments/garmentTypes';
import { matchTerms } from './matching/matchTerms';
import { hasMarker, type Term } from './matching/term';
import { splitWords } from './matching/words';
import { GARMENT_VOCABULARIES } from './vocabulary/vocabularies';

/** Null or empty means that the name does not state the attribute. */
export interface NameAttributes {
    type: GarmentType | null;
    colours: Colour[];
    material: Material | null;
    pattern: Pattern | null;
    fit: Fit | null;
}

const TRIMMING_TYPES: readonly (GarmentType | undefined)[] = ['belt', 'tie'];

function matchNameTerms(words: string[], language: Language, isCorrecting: boolean): Term[] {
    return matchTerms(words, { language, kind: 'garmentName', isCorrectable: () => isCorrecting });
}

function hasType(term: Term): boolean {
    return (term.type ?? term.genericType) !== undefined;
}

/** Returns the type of the head noun: a "shirt dress" and a "robe chemise" are dresses. */
function findHeadType(terms: readonly Term[], language: Language): GarmentType | null {
    const firstIndex = terms.findIndex(hasType);
    const endIndex = terms.findIndex(
        (term, index) => index > firstIndex && hasMarker(term, 'boundary'),
    );
    const typeTerms = terms.slice(0, endIndex < 0 ? undefined : endIndex).filter(hasType);
    const { isAdjectiveFirst } = GARMENT_VOCABULARIES[language];
    if (isAdjectiveFirst) {
        typeTerms.reverse();
    }
    // Shops append what comes with a piece: "midi dress belt", "blouse bow tie".
    if (isAdjectiveFirst && typeTerms.length > 1 && TRIMMING_TYPES.includes(typeTerms[0]?.type)) {
        typeTerms.shift();
    }
    const genericType = typeTerms[0]?.genericType;
    if (genericType === undefined) {
        return typeTerms[0]?.type ?? null;
    }
    const { category } = getTypeDefaults(genericType);
    const specificTerm = typeTerms.find(
        ({ type }) => type !== undefined && getTypeDefaults(type).category === category,
    );
    return specificTerm?.type ?? genericType;
}

function isAttributeTerm(term: Term | undefined): boolean {
    return (
        term !== undefined &&
        !hasType(term) &&
        (term.colour ?? term.material ?? term.pattern ?? term.fit) !== undefined
    );
}

/**
 * Where adjectives follow the noun, they can split the phrase of a type: "sweat vert à capuche".
 * Matches the words again without the attributes and an unlisted word before each ("en laine").
 */
function joinSplitPhrases(terms: readonly Term[], language: Language): readonly Term[] {
    if (GARMENT_VOCABULARIES[language].isAdjectiveFirst) {
        return terms;
    }
    const words = terms
        .filter((term, index) => term.isKnown || !isAttributeTerm(terms[index + 1]))
        .filter((term) => !isAttributeTerm(term))
        .flatMap((term) => term.text.split(' '));
    return matchNameTerms(words, language, false);
}

/** Reads attributes from a name that a user or a shop wrote, such as "navy wool blazer". */
export function parseGarmentName(name: string, language: Language): NameAttributes {
    const words = splitWords(name);
    // Brand names resemble typos, so spelling is corrected only when no type is found without.
    const exactTerms = matchNameTerms(words, language, false);
    const terms = exactTerms.some(hasType) ? exactTerms : matchNameTerms(words, language, true);
    const materials = terms.flatMap((term) => term.material ?? []);
    const patterns = terms.flatMap((term) => term.pattern ?? []);
    return {
        type: findHeadType(joinSplitPhrases(terms, language), language),
        colours: [...new Set(terms.flatMap((term) => term.colour ?? []))].slice(
            0,
            MAX_COLOUR_COUNT,
        ),
        material: materials.find((material) => material !== 'metal') ?? materials[0] ?? null,
        pattern: patterns.find((pattern) => pattern !== 'graphic') ?? patterns[0] ?? null,
        fit: terms.find((term) => term.fit)?.fit ?? null,
    };
}
