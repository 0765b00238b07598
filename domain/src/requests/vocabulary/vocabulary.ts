import type { Category, Fit, Occasion, Pattern } from '../../garments/attributes';
import type { Colour } from '../../garments/colours';
import type { GarmentType } from '../../garments/garmentTypes';
import type { DayPart, OutfitRequest } from '../outfitRequest';

/**
 * Comma-separated phrases. `(a|b)` lists alternatives, `(a|)` is optional, and `~` stands for the
 * language's adjective endings. Case, accents and hyphens are ignored. A phrase may be in several
 * tables and then has all of their meanings; the longest matching phrase wins.
 */
export type Phrases = string;

export type Formality = NonNullable<OutfitRequest['formality']>;
export type Warmth = NonNullable<OutfitRequest['warmth']>;

export type Marker =
    /** Negates what follows, or what precedes it if the clause ends there: "no", "avoid". */
    | 'negation'
    /** A negation that an earlier negation cancels: "without", "except". */
    | 'exception'
    /** Excludes the preceding piece: "are out", "in the wash". */
    | 'rejection'
    /** Keeps the preceding piece out of a negated list: "are fine". */
    | 'acceptance'
    /** Cancels the preceding occasion. */
    | 'cancellation'
    /** What follows replaces what precedes: "no wait", "I mean". */
    | 'correction'
    /** A correction only between two values of one field: "today no tomorrow". */
    | 'interjection'
    /** Ends the scope of a negation. Includes idioms that only look like a term. */
    | 'boundary'
    | 'comma'
    | 'and'
    | 'or'
    | 'possessive'
    /** Articles and prepositions that introduce a piece. */
    | 'determiner'
    /** Words that do not count as distance between related terms. */
    | 'filler'
    /** "too", and words that imply it: "overdressed". */
    | 'excess'
    /** "enough" */
    | 'sufficiency'
    /** "for" */
    | 'purpose'
    /** The next occasion is not the one to dress for: "after". */
    | 'secondary'
    /** A sport beside it is watched, not played: "watching". */
    | 'spectating'
    /** A following "warm" or "cool" describes the weather, not the clothes: "it's". */
    | 'weatherSubject'
    /** The same for a preceding one: "outside". */
    | 'weatherNoun'
    | 'clockPrefix'
    | 'clockSuffix'
    | 'am'
    | 'pm'
    | 'degrees'
    | 'minus'
    /** "in", as in "in three days" */
    | 'delay'
    | 'days'
    /** Makes a bare number a day of the month: "le 15". */
    | 'datePrefix'
    /** Follows a day of the month: "th", "er". */
    | 'ordinal'
    | 'next'
    | 'weekend';

export interface GarmentVocabulary {
    adjectiveEndings: string;
    /** "red dress" as opposed to "robe rouge". */
    isAdjectiveFirst: boolean;
    /** Whether nouns are joined into one word: "Leinenhemd". */
    hasCompounds: boolean;
    /** Replacements that give words which sound alike the same spelling. */
    spellingRules: readonly (readonly [pattern: RegExp, replacement: string])[];
    types: Record<GarmentType, Phrases>;
    colours: Record<Colour, Phrases>;
    patterns: Record<Pattern, Phrases>;
    fits: Record<Fit, Phrases>;
    /** Words that are unambiguous only in a garment's name: "boot", "watch", "stone". */
    nameOnly: {
        types: Partial<Record<GarmentType, Phrases>>;
        /** Words for a whole category, with the type to assume: "top", "shoes". */
        genericTypes: Partial<Record<GarmentType, Phrases>>;
        colours: Partial<Record<Colour, Phrases>>;
        /** Details that contain a type or a colour: "tie front", "boot cut". */
        details: Phrases;
        /** Words after which a name describes a part of the garment: "with". */
        attachments: Phrases;
    };
}

export interface RequestVocabulary {
    occasions: Record<Occasion, Phrases>;
    /** Weaker evidence, used when no occasion is named: "clients", "train". */
    occasionHints: Partial<Record<Occasion, Phrases>>;
    dayOffsets: Record<number, Phrases>;
    /** Sunday first. */
    weekdays: readonly Phrases[];
    /** January first. */
    months: readonly Phrases[];
    dayParts: Record<DayPart, Phrases>;
    /** From one to twelve. */
    numbers: readonly Phrases[];
    formality: Record<Formality, Phrases>;
    /** Words for clothes, which a negation inverts: "warm", "light". */
    warmth: Record<Warmth, Phrases>;
    /** Conditions, by the clothes that they call for: "freezing" is `warmer`. */
    conditions: Record<Warmth, Phrases>;
    /** Nouns that name no type, but tie a colour or a fabric to a category: "black shoes". */
    categories: Partial<Record<Category, Phrases>>;
    /** Phrases that ask for several types, or that rule one out without a negation. */
    idioms: Record<'suit' | 'suitAndTie' | 'flatShoes', Phrases>;
    markers: Record<Marker, Phrases>;
}
