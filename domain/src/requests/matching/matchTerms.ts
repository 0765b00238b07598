import type { Language } from '../../core/language';
import { GARMENT_VOCABULARIES } from '../vocabulary/vocabularies';
import type { Marker } from '../vocabulary/vocabulary';
import { getLexicon, type TextKind } from './lexicon';
import { getWordMeaning, matchPhrase, type PhraseIndex } from './phraseIndex';
import { findSingular, splitCompound } from './spelling';
import { isOccasionTerm, type Term } from './term';
import { NUMERIC_DATE_PATTERN } from './words';

export interface MatchOptions {
    language: Language;
    kind: TextKind;
    /** Returns whether an unknown word may be a typo. */
    isCorrectable: (word: string) => boolean;
}

const SYMBOL_MARKERS: Record<string, Marker> = {
    ',': 'comma',
    '&': 'and',
    '+': 'and',
    '/': 'or',
    '°': 'degrees',
    '−': 'minus',
};

function createUnlistedTerm(text: string): Term {
    if (/^[a-z]/.test(text)) {
        return { text, isKnown: false };
    }
    if (/^\d+$/.test(text)) {
        return { text, isKnown: true, number: Number(text) };
    }
    if (NUMERIC_DATE_PATTERN.test(text)) {
        return { text, isKnown: true };
    }
    if (/^\d/.test(text)) {
        return { text, isKnown: true, number: parseInt(text, 10), markers: ['clockSuffix'] };
    }
    return { text, isKnown: true, markers: [SYMBOL_MARKERS[text] ?? 'boundary'] };
}

/** Returns the vocabulary's words for `word`: itself, its singular, its correction or its parts. */
function resolveWord(word: string, { language, kind, isCorrectable }: MatchOptions): string[] {
    const { index, ordinaryWords, correctSpelling } = getLexicon(language, kind);
    if (index.words.has(word) || ordinaryWords.has(word)) {
        return [word];
    }
    if (getLexicon('en', kind).index.words.has(word)) {
        return [word];
    }
    const listedWord =
        findSingular(index, word) ?? (isCorrectable(word) ? correctSpelling(word) : null);
    if (listedWord !== null) {
        return [listedWord];
    }
    const { hasCompounds } = GARMENT_VOCABULARIES[language];
    return (hasCompounds ? splitCompound(index, word) : null) ?? [word];
}

/** An occasion keeps the weekday that is part of its phrase: "Sunday roast". */
function addWeekday(term: Term, index: PhraseIndex): Term {
    const weekday = term.text
        .split(' ')
        .map((word) => getWordMeaning(index, word)?.weekday)
        .find((value) => value !== undefined);
    return weekday !== undefined && isOccasionTerm(term) ? { ...term, weekday } : term;
}

/** Groups `typedWords` into terms. English phrases are understood in every language. */
export function matchTerms(typedWords: readonly string[], options: MatchOptions): Term[] {
    const { index, ordinaryWords } = getLexicon(options.language, options.kind);
    const englishIndex = getLexicon('en', options.kind).index;
    const words = typedWords.flatMap((word) => resolveWord(word, options));
    const terms: Term[] = [];
    let wordIndex = 0;
    while (wordIndex < words.length) {
        const word = words[wordIndex] ?? '';
        const isNative = index === englishIndex || ordinaryWords.has(word);
        const match = matchPhrase(isNative ? [index] : [index, englishIndex], words, wordIndex);
        terms.push(match ? addWeekday(match.term, index) : createUnlistedTerm(word));
        wordIndex += match?.wordCount ?? 1;
    }
    return terms;
}
