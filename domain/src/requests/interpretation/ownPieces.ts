import type { Language } from '../../core/language';
import { getColourFamily } from '../../garments/colours';
import { isAvailable, type Garment } from '../../garments/garment';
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

/** Lists the garments that fit everything that `mention` says. */
export function listMatchingGarments(
    mention: Mention,
    garments: readonly Garment[],
    language: Language,
): Garment[] {
    return (mention.namedGarments ?? garments).filter(
        (garment) =>
            (mention.type === undefined || garment.type === mention.type) &&
            hasAttributes(garment, mention, language),
    );
}

/** Returns the one piece that `mention` asks for, or null if it asks for any piece of a kind. */
export function findRequestedGarment(
    mention: Mention,
    garments: readonly Garment[],
    language: Language,
): Garment | null {
    const isSpecific = mention.type !== undefined && (mention.isPossessed || isQualified(mention));
    if (!isSpecific && mention.namedGarments === undefined) {
        return null;
    }
    const matches = listMatchingGarments(mention, garments, language);
    if (matches.length > 1 && !(mention.isPossessed && isQualified(mention))) {
        return null;
    }
    const getRank = (garment: Garment): number =>
        (mention.colours.some((colour) => colour === garment.colours[0]) ? 2 : 0) +
        (isAvailable(garment) ? 1 : 0);
    return matches.sort((first, second) => getRank(second) - getRank(first))[0] ?? null;
}
