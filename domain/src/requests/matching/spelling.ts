import type { GarmentVocabulary } from '../vocabulary/vocabulary';
import { getWordMeaning, type PhraseIndex } from './phraseIndex';

type SpellingRules = GarmentVocabulary['spellingRules'];
type Edit = 'transposition' | 'omission' | 'insertion' | 'substitution';

const MIN_CORRECTED_LENGTH = 4;
const MIN_COMPOUND_PART_LENGTH = 4;
/** From this length a word is recognised with one edit on top of a spelling by sound. */
const LONG_WORD_LENGTH = 8;
/** The shorter a word, the likelier that an edit turns it into another real word. */
const MIN_LENGTH_BY_EDIT: Record<Edit, number> = {
    transposition: 4,
    omission: 5,
    insertion: 5,
    substitution: 6,
};

const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

/** A wrong vowel or a neighbouring key. Other substitutions mostly give real words. */
function isLikelySubstitution(first: string, second: string): boolean {
    return (
        /[aeiouy]{2}/.test(first + second) ||
        KEYBOARD_ROWS.includes(first + second) ||
        KEYBOARD_ROWS.includes(second + first)
    );
}

function getSoundKey(word: string, rules: SpellingRules): string {
    return rules
        .reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word)
        .replace(/(.)\1+/g, '$1');
}

/** Returns the single edit that turns `expected` into `typed`, or null if there is none. */
function findEdit(typed: string, expected: string): Edit | null {
    const lengthDifference = typed.length - expected.length;
    if (Math.abs(lengthDifference) > 1) {
        return null;
    }
    let index = 0;
    while (index < typed.length && typed[index] === expected[index]) {
        index++;
    }
    if (lengthDifference < 0) {
        return typed.slice(index) === expected.slice(index + 1) ? 'omission' : null;
    }
    if (lengthDifference > 0) {
        return typed.slice(index + 1) === expected.slice(index) ? 'insertion' : null;
    }
    if (typed.slice(index + 1) === expected.slice(index + 1)) {
        return isLikelySubstitution(typed.charAt(index), expected.charAt(index))
            ? 'substitution'
            : null;
    }
    const isSwapped = typed[index] === expected[index + 1] && typed[index + 1] === expected[index];
    return isSwapped && typed.slice(index + 2) === expected.slice(index + 2)
        ? 'transposition'
        : null;
}

function hasContent(index: PhraseIndex, word: string): boolean {
    const meaning = getWordMeaning(index, word) ?? {};
    return Object.keys(meaning).some((field) => !['markers', 'number', 'category'].includes(field));
}

/** Returns a function from a misspelt word to the word of `index` that was meant, or null. */
export function createSpellingCorrector(
    index: PhraseIndex,
    rules: SpellingRules,
): (word: string) => string | null {
    const candidatesByInitial = new Map<string, { word: string; key: string }[]>();

    function getCandidates(initial: string): { word: string; key: string }[] {
        const candidates =
            candidatesByInitial.get(initial) ??
            [...index.words]
                .filter((word) => word.startsWith(initial))
                .filter((word) => hasContent(index, word) || word.length >= LONG_WORD_LENGTH - 1)
                .map((word) => ({ word, key: getSoundKey(word, rules) }));
        candidatesByInitial.set(initial, candidates);
        return candidates;
    }

    return (word) => {
        if (word.length < MIN_CORRECTED_LENGTH) {
            return null;
        }
        const key = getSoundKey(word, rules);
        const candidates = getCandidates(word.charAt(0));
        const match =
            [...candidates, ...getCandidates(key.charAt(0))].find(
                (candidate) => candidate.key === key,
            ) ??
            candidates.find((candidate) => {
                const edit = findEdit(word, candidate.word);
                return edit !== null && candidate.word.length >= MIN_LENGTH_BY_EDIT[edit];
            }) ??
            candidates.find(
                (candidate) =>
                    candidate.key.length >= LONG_WORD_LENGTH &&
                    findEdit(key, candidate.key) !== null,
            );
        return match?.word ?? null;
    };
}

/** Returns the singular of a plural that `index` lists only in the singular. */
export function findSingular(index: PhraseIndex, word: string): string | null {
    const singulars = [word.replace(/[sx]$/, ''), word.replace(/es$/, '')];
    return singulars.find((singular) => singular.length > 3 && hasContent(index, singular)) ?? null;
}

/** Accounts for the letters that join a compound: "Hochzeit-s-", "Seide-n-", "Woll(e)-". */
function findModifier(index: PhraseIndex, prefix: string): string | undefined {
    return [prefix, prefix.replace(/[sn]$/, ''), `${prefix}e`, `${prefix}en`].find(
        (modifier) => modifier.length >= MIN_COMPOUND_PART_LENGTH && hasContent(index, modifier),
    );
}

/** Returns the known parts of a German compound: "Leinenhemd", "Sommerkleid", "Bürotag". */
export function splitCompound(index: PhraseIndex, word: string): string[] | null {
    for (let length = 3; length <= word.length - MIN_COMPOUND_PART_LENGTH; length++) {
        const head = word.slice(length);
        const modifier = findModifier(index, word.slice(0, length));
        if (modifier && hasContent(index, head)) {
            // A "Hosenrock" is one piece, not two.
            return getWordMeaning(index, modifier)?.type ? [head] : [modifier, head];
        }
        const { type, colour, occasion } = getWordMeaning(index, head) ?? {};
        if ((type ?? colour ?? occasion) !== undefined) {
            return [head];
        }
    }
    for (let length = word.length - 3; length >= MIN_COMPOUND_PART_LENGTH; length--) {
        const modifier = findModifier(index, word.slice(0, length));
        if (modifier && getWordMeaning(index, modifier)?.occasion) {
            return [modifier];
        }
    }
    return null;
}
