import { findAdjacentIndex, hasMarker, isTimeTerm, type Term } from '../matching/term';
import type { Formality, Marker, Warmth } from '../vocabulary/vocabulary';
import { listCandidates } from './candidates';
import { isInNegationScope } from './negation';

const OPPOSITE_FORMALITY: Record<Formality, Formality> = {
    dressier: 'moreCasual',
    moreCasual: 'dressier',
};
const OPPOSITE_WARMTH: Record<Warmth, Warmth> = { warmer: 'cooler', cooler: 'warmer' };

const MAX_LEADING_TERM_COUNT = 4;
const MAX_COLD_TEMPERATURE_C = 10;
const MIN_HOT_TEMPERATURE_C = 26;
/** No weather is this hot in Celsius, so a higher number is in Fahrenheit. */
const MAX_CELSIUS_READING = 48;

/** Skips fillers and times, except those that also have one of `markers`. */
function findPreviousTerm(
    terms: readonly Term[],
    index: number,
    ...markers: Marker[]
): Term | undefined {
    const isSkipped = (term: Term): boolean =>
        !hasMarker(term, ...markers) && (hasMarker(term, 'filler') || isTimeTerm(term));
    return terms[findAdjacentIndex(terms, index, -1, isSkipped)];
}

/**
 * "Too formal", "not too formal", "less formal" and "overdressed" ask for the opposite.
 * "Not formal enough" does not.
 */
function isInverted(terms: readonly Term[], index: number): boolean {
    const previousTerm = findPreviousTerm(terms, index, 'excess', 'sufficiency');
    if (hasMarker(previousTerm, 'sufficiency') || hasMarker(terms[index + 1], 'sufficiency')) {
        return false;
    }
    return (
        hasMarker(terms[index], 'excess') ||
        hasMarker(previousTerm, 'excess', 'exception') ||
        isInNegationScope(terms, index, 1)
    );
}

/** "Smart but not too formal" is dressier: a plain statement outranks an inverted one. */
function findShift<Value extends string>(
    terms: readonly Term[],
    getValue: (term: Term, index: number) => Value | undefined,
    opposites: Record<Value, Value>,
): Value | null {
    const candidates = listCandidates(terms, getValue);
    const plainCandidate = candidates.find(({ index }) => !isInverted(terms, index));
    return plainCandidate?.value ?? (candidates[0] ? opposites[candidates[0].value] : null);
}

export function findFormality(terms: readonly Term[]): Formality | null {
    return findShift(terms, (term) => term.formality, OPPOSITE_FORMALITY);
}

/** Lists the words that lead up to an adjective, as in "it's not very". */
function listLeadingTerms(terms: readonly Term[], index: number): Term[] {
    const isLeading = (term: Term): boolean =>
        hasMarker(term, 'filler', 'negation', 'weatherSubject') || isTimeTerm(term);
    const startIndex = findAdjacentIndex(terms, index, -1, isLeading) + 1;
    return terms.slice(Math.max(startIndex, index - MAX_LEADING_TERM_COUNT), index);
}

function hasWeatherSubject(terms: readonly Term[], index: number): boolean {
    return listLeadingTerms(terms, index).some((term) => hasMarker(term, 'weatherSubject'));
}

function isAboutWeather(terms: readonly Term[], index: number): boolean {
    return (
        hasWeatherSubject(terms, index) ||
        hasMarker(findPreviousTerm(terms, index), 'weatherNoun') ||
        hasMarker(terms[index + 1], 'weatherNoun')
    );
}

function getTemperatureWarmth(terms: readonly Term[], index: number): Warmth | undefined {
    const reading = terms[index]?.number;
    if (reading !== undefined && hasMarker(terms[index - 1], 'minus')) {
        return 'warmer';
    }
    if (reading === undefined || !hasMarker(terms[index + 1], 'degrees')) {
        return undefined;
    }
    const isFahrenheit =
        reading > MAX_CELSIUS_READING || /^f(ahr|$)/.test(terms[index + 2]?.text ?? '');
    const tempC = isFahrenheit ? (reading - 32) / 1.8 : reading;
    if (tempC <= MAX_COLD_TEMPERATURE_C) {
        return 'warmer';
    }
    return tempC >= MIN_HOT_TEMPERATURE_C ? 'cooler' : undefined;
}

/** Returns the clothes that the conditions call for: "it's warm" is `cooler`. */
function getConditionWarmth(terms: readonly Term[], term: Term, index: number): Warmth | undefined {
    // "It's not cold" states no need, whereas "I don't want to be cold" does.
    const isDenied =
        hasWeatherSubject(terms, index) &&
        listLeadingTerms(terms, index).some((leadingTerm) => hasMarker(leadingTerm, 'negation'));
    if (isDenied) {
        // "Il ne fait pas chaud" is an understatement.
        return term.warmth === 'warmer' ? 'warmer' : undefined;
    }
    if (term.warmth !== undefined) {
        return isAboutWeather(terms, index) ? OPPOSITE_WARMTH[term.warmth] : undefined;
    }
    return term.condition ?? getTemperatureWarmth(terms, index);
}

/** What the user asks of the clothes outranks what they say about the weather. */
export function findWarmth(terms: readonly Term[]): Warmth | null {
    const clothesWarmth = findShift(
        terms,
        (term, index) => (isAboutWeather(terms, index) ? undefined : term.warmth),
        OPPOSITE_WARMTH,
    );
    const conditions = listCandidates(terms, (term, index) =>
        getConditionWarmth(terms, term, index),
    );
    return clothesWarmth ?? conditions[0]?.value ?? null;
}
