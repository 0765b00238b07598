import type { Language } from '../../core/language';
import { MATERIAL_PHRASES } from '../vocabulary/materials';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import { GARMENT_VOCABULARIES, REQUEST_VOCABULARIES } from '../vocabulary/vocabularies';
import type { Marker, Phrases } from '../vocabulary/vocabulary';
import { createPhraseIndex, type PhraseEntry, type PhraseIndex } from './phraseIndex';
import { createSpellingCorrector } from './spelling';
import type { Meaning } from './term';

export type TextKind = 'request' | 'garmentName';

/** One language's vocabulary, indexed for one kind of text. */
export interface Lexicon {
    index: PhraseIndex;
    ordinaryWords: ReadonlySet<string>;
    correctSpelling: (word: string) => string | null;
}

function listEntries<Field extends keyof Meaning>(
    field: Field,
    table: Partial<Record<Extract<Meaning[Field], string>, Phrases>>,
): PhraseEntry[] {
    const rows = Object.entries(table) as [string, Phrases][];
    return rows.map(([value, phrases]) => [phrases, { [field]: value }]);
}

function listAttributeEntries(language: Language): PhraseEntry[] {
    const { types, colours, patterns } = GARMENT_VOCABULARIES[language];
    return [
        ...listEntries('type', types),
        ...listEntries('colour', colours),
        ...listEntries('pattern', patterns),
        ...listEntries('material', MATERIAL_PHRASES[language]),
    ];
}

function listNameEntries(language: Language): PhraseEntry[] {
    const { fits, nameOnly } = GARMENT_VOCABULARIES[language];
    return [
        ...listEntries('fit', fits),
        ...listEntries('type', nameOnly.types),
        ...listEntries('genericType', nameOnly.genericTypes),
        ...listEntries('colour', nameOnly.colours),
        [nameOnly.details, {}],
        [nameOnly.attachments, { markers: ['boundary'] }],
    ];
}

function listRequestEntries(language: Language): PhraseEntry[] {
    const vocabulary = REQUEST_VOCABULARIES[language];
    const { suit, suitAndTie, flatShoes } = vocabulary.idioms;
    return [
        ...listEntries('occasion', vocabulary.occasions),
        ...listEntries('occasionHint', vocabulary.occasionHints),
        ...listEntries('category', vocabulary.categories),
        ...listEntries('dayPart', vocabulary.dayParts),
        ...listEntries('formality', vocabulary.formality),
        ...listEntries('warmth', vocabulary.warmth),
        ...listEntries('condition', vocabulary.conditions),
        ...Object.entries(vocabulary.dayOffsets).map(([offset, phrases]): PhraseEntry => [
            phrases,
            { dayOffset: Number(offset) },
        ]),
        ...vocabulary.weekdays.map((phrases, weekday): PhraseEntry => [phrases, { weekday }]),
        ...vocabulary.months.map((phrases, month): PhraseEntry => [phrases, { month }]),
        ...vocabulary.numbers.map((phrases, index): PhraseEntry => [
            phrases,
            { number: index + 1 },
        ]),
        [suit, { type: 'blazer', companionTypes: ['trousers'] }],
        [suitAndTie, { type: 'blazer', companionTypes: ['trousers', 'tie'] }],
        [flatShoes, { type: 'heels', isExclusion: true }],
        ...Object.entries(vocabulary.markers).map(([marker, phrases]): PhraseEntry => [
            phrases,
            { markers: [marker as Marker] },
        ]),
    ];
}

function createLexicon(language: Language, kind: TextKind): Lexicon {
    const { adjectiveEndings, spellingRules } = GARMENT_VOCABULARIES[language];
    const entries = [
        ...listAttributeEntries(language),
        ...(kind === 'request' ? listRequestEntries(language) : listNameEntries(language)),
    ];
    const index = createPhraseIndex(entries, adjectiveEndings);
    return {
        index,
        ordinaryWords: new Set(ORDINARY_WORDS[language].split(/\s+/)),
        correctSpelling: createSpellingCorrector(index, spellingRules),
    };
}

const lexicons: Record<TextKind, Partial<Record<Language, Lexicon>>> = {
    request: {},
    garmentName: {},
};

/** Indexes the vocabulary on first use, so that importing it costs nothing at start-up. */
export function getLexicon(language: Language, kind: TextKind): Lexicon {
    return (lexicons[kind][language] ??= createLexicon(language, kind));
}
