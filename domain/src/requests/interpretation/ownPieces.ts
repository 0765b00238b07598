import type { Language } from '../../core/language';
import type { Occasion } from '../../garments/attributes';
import { getColourFamily } from '../../garments/colours';
import { type Garment, isAvailable } from '../../garments/garment';
import { getLexicon } from '../matching/lexicon';
import { getWordMeaning } from '../matching/phraseIndex';
import { findAdjacentIndex, hasMarker, type Term } from '../matching/term';
import { splitWords } from '../matching/words';
import { parseGarmentName } from '../parseGarmentName';
import { isQualified, type Mention } from './mentions';

/** Garments by the words of their names that the vocabulary lacks: "lucky", "levis". */
export type NameIndex = ReadonlyMap<string, readonly Garment[]>;

const MIN_NAME_WORD_LENGTH = 3;

/** Stored garments are immutable, so a name is split once and not on every request. */
const nameWordsByGarment = new WeakMap<Garment, string[]>();

function toNameKey(word: string): string {
    return word.replace(/s$/, '');
}

export function createNameIndex(garments: readonly Garment[], language: Language): NameIndex {
    const { index } = getLexicon(language, 'request');
    const nameIndex = new Map<string, Garment[]>();
    for (const garment of garments) {
        const words = nameWordsByGarment.get(garment) ?? splitWords(garment.name);
        nameWordsByGarment.set(garment, words);
        for (const word of words) {
            if (word.length >= MIN_NAME_WORD_LENGTH && !getWordMeaning(index, word)) {
                const namedGarments = nameIndex.get(toNameKey(word)) ?? [];
                namedGarments.push(garment);
                nameIndex.set(toNameKey(word), namedGarments);
            }
        }
    }
    return nameIndex;
}

export function isNameWord(nameIndex: NameIndex, word: string): boolean {
    return nameIndex.has(toNameKey(word));
}

/**
 * Marks words that name the user's pieces. One such word is weak evidence, so it counts only
 * beside a second one, beside the piece's type, or between a possessive and the end of a phrase.
 */
export function markNamedGarments(terms: readonly Term[], nameIndex: NameIndex): Term[] {
    const getGarments = (term: Term | undefined): readonly Garment[] =>
        term === undefined || (term.isKnown && term.number === undefined)
            ? []
            : (nameIndex.get(toNameKey(term.text)) ?? []);

    return terms.map((term, index) => {
        const garments = getGarments(term);
        if (garments.length === 0) {
            return term;
        }
        const neighbours = [terms[index - 1], terms[index + 1]];
        const neighbourGarments = new Set(neighbours.flatMap(getGarments));
        const confirmedGarments = garments.filter(
            (garment) =>
                neighbourGarments.has(garment) ||
                neighbours.some((neighbour) => neighbour?.type === garment.type),
        );
        if (confirmedGarments.length > 0) {
            return { ...term, namedGarments: confirmedGarments };
        }
        const previousIndex = findAdjacentIndex(terms, index, -1, (other) =>
            hasMarker(other, 'filler'),
        );
        const nextTerm = terms[index + 1];
        const isPhraseEnd = nextTerm === undefined || nextTerm.isKnown;
        return hasMarker(terms[previousIndex], 'possessive') && isPhraseEnd
            ? { ...term, namedGarments: garments }
            : term;
    });
}

function hasAttributes(garment: Garment, mention: Mention, language: Language): boolean {
    const families = garment.colours.map(getColourFamily);
    const isMissing = (field: 'material' | 'pattern'): boolean =>
        mention[field] !== undefined &&
        mention[field] !== (garment[field] ?? parseGarmentName(garment.name, language)[field]);
    return (
        mention.colours.every((colour) => families.includes(getColourFamily(colour))) &&
        !isMissing('material') &&
        !isMissing('pattern')
    );
}

function hasMainColour({ colours: [mainColour] }: Garment, { colours }: Mention): boolean {
    return colours.some(
        (colour) =>
            mainColour !== undefined && getColourFamily(colour) === getColourFamily(mainColour),
    );
}

/** Lists the garments that fit everything that `mention` says. */
export function listMatchingGarments(
    mention: Mention,
    garments: readonly Garment[],
    language: Language,
): Garment[] {
    const matches = (mention.namedGarments ?? garments).filter(
        (garment) =>
            (mention.type === undefined || garment.type === mention.type) &&
            (mention.category === undefined || garment.category === mention.category) &&
            hasAttributes(garment, mention, language),
    );
    // "The white blouse" is the navy one with white dots only if no blouse is mainly white.
    const mainColourMatches = matches.filter((garment) => hasMainColour(garment, mention));
    return mention.hasDeterminer && mainColourMatches.length > 0 ? mainColourMatches : matches;
}

/** A request has no field for a category, a material or a pattern, so a piece is chosen for them. */
function needsChosenPiece({ category, material, pattern }: Mention): boolean {
    return (category ?? material) !== undefined || (pattern !== undefined && pattern !== 'solid');
}

/** Returns the one piece that `mention` asks for, or null if it asks for any piece of a kind. */
export function findRequestedGarment(
    mention: Mention,
    garments: readonly Garment[],
    language: Language,
    occasion: Occasion | null,
): Garment | null {
    const { type, namedGarments, isPossessed } = mention;
    const isSpecific = type !== undefined && (isPossessed || isQualified(mention));
    if (!isSpecific && namedGarments === undefined && !needsChosenPiece(mention)) {
        return null;
    }
    // "Something striped" does not mean the pyjamas.
    const matches = listMatchingGarments(mention, garments, language).filter(
        (garment) => (type ?? namedGarments) !== undefined || garment.category !== 'basic',
    );
    if (
        matches.length > 1 &&
        !needsChosenPiece(mention) &&
        !(isPossessed && isQualified(mention))
    ) {
        return null;
    }
    const getRank = (garment: Garment): number =>
        (mention.colours.some((colour) => colour === garment.colours[0]) ? 8 : 0) +
        (isAvailable(garment) ? 4 : 0) +
        (garment.category === 'accessory' || garment.category === 'shoes' ? 0 : 2) +
        (garment.occasions.includes(occasion ?? 'everyday') ? 1 : 0);
    return matches.sort((first, second) => getRank(second) - getRank(first))[0] ?? null;
}
