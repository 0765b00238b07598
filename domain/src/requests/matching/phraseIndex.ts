import { foldText } from '../../core/text';
import type { Phrases } from '../vocabulary/vocabulary';
import type { Meaning, Term } from './term';

/** A trie over words. */
export interface PhraseNode {
    children?: Map<string, PhraseNode>;
    meaning?: Meaning;
}

export interface PhraseIndex {
    root: PhraseNode;
    /** Every word of every phrase. */
    words: Set<string>;
}

export type PhraseEntry = readonly [phrases: Phrases, meaning: Meaning];

function expandAlternatives(phrase: string): string[] {
    const closeIndex = phrase.indexOf(')');
    if (closeIndex < 0) {
        // People often leave the apostrophe out: "dont", "jai".
        return phrase.includes("'") ? [phrase, phrase.replace(/'/g, '')] : [phrase];
    }
    const openIndex = phrase.lastIndexOf('(', closeIndex);
    return phrase
        .slice(openIndex + 1, closeIndex)
        .split('|')
        .flatMap((alternative) =>
            expandAlternatives(
                phrase.slice(0, openIndex) + alternative + phrase.slice(closeIndex + 1),
            ),
        );
}

function addPhrase(index: PhraseIndex, words: readonly string[], meaning: Meaning): void {
    let node = index.root;
    for (const word of words) {
        node.children ??= new Map();
        const child = node.children.get(word) ?? {};
        node.children.set(word, child);
        index.words.add(word);
        node = child;
    }
    node.meaning = node.meaning
        ? {
              ...node.meaning,
              ...meaning,
              markers: [...(node.meaning.markers ?? []), ...(meaning.markers ?? [])],
          }
        : meaning;
}

export function createPhraseIndex(
    entries: readonly PhraseEntry[],
    adjectiveEndings: string,
): PhraseIndex {
    const index: PhraseIndex = { root: {}, words: new Set() };
    for (const [phrases, meaning] of entries) {
        const patterns = foldText(phrases).replace(/~/g, adjectiveEndings).split(',');
        for (const phrase of patterns.flatMap(expandAlternatives)) {
            const words = phrase.match(/[a-z]+|\d+/g);
            if (words) {
                addPhrase(index, words, meaning);
            }
        }
    }
    return index;
}

/** Returns the meaning of `word` as a phrase of its own. */
export function getWordMeaning(index: PhraseIndex, word: string): Meaning | undefined {
    return index.root.children?.get(word)?.meaning;
}

/** Returns the longest phrase that starts at `startIndex`. On a tie the earlier index wins. */
export function matchPhrase(
    indexes: readonly PhraseIndex[],
    words: readonly string[],
    startIndex: number,
): { term: Term; wordCount: number } | null {
    let meaning: Meaning | undefined;
    let wordCount = 0;
    for (const index of indexes) {
        let node: PhraseNode | undefined = index.root;
        for (let offset = 0; node; offset++) {
            node = node.children?.get(words[startIndex + offset] ?? '');
            if (node?.meaning && offset >= wordCount) {
                meaning = node.meaning;
                wordCount = offset + 1;
            }
        }
    }
    const text = words.slice(startIndex, startIndex + wordCount).join(' ');
    return meaning ? { term: { ...meaning, text, isKnown: true }, wordCount } : null;
}
