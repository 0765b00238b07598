import {
    findAdjacentIndex,
    hasMarker,
    isFunctionWord,
    isTimeTerm,
    type Term,
} from '../matching/term';
import type { Formality, Warmth } from '../vocabulary/vocabulary';
import { listCandidates } from './candidates';
import { isInNegationScope } from './negation';

const OPPOSITE_FORMALITY: Record<Formality, Formality> = {
    dressier: 'moreCasual',
    moreCasual: 'dressier',
};
const OPPOSITE_WARMTH: Record<Warmth, Warmth> = { warmer: 'cooler', cooler: 'warmer' };

const MAX_COLD_TEMPERATURE_C = 10;
const MIN_HOT_TEMPERATURE_C = 26;
/** No weather is this hot in Celsius, so a higher number is in Fahrenheit. */
const MAX_CELSIUS_READING = 48;

function findPreviousTerm(terms: readonly Term[], index: number): Term | undefined {
    const isSkipped = (term: Term): boolean =>
        !hasMarker(term, 'weatherSubject') && (hasMarker(term, 'filler') || isTimeTerm(term));
    return terms[findAdjacentIndex(terms, index, -1, isSkipped)];
}

/** "too formal", "not too formal" and "less formal" ask for the opposite; "not formal enough" does not. */
function isInverted(terms: readonly Term[], index: number): boolean {
    const previousTerm = findPreviousTerm(terms, index);
    if (hasMarker(previousTerm, 'sufficiency') || hasMarker(terms[index + 1], 'sufficiency')) {
        return false;
    }
    return hasMarker(previousTerm, 'excess', 'exception') || isInNegationScope(terms, index, 1);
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

function isAboutWeather(terms: readonly Term[], index: number): boolean {
    const previousTerm = findPreviousTerm(terms, index);
    return (
        hasMarker(previousTerm, 'weatherSubject', 'weatherNoun') ||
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
    if (term.warmth !== undefined) {
        return isAboutWeather(terms, index) ? OPPOSITE_WARMTH[term.warmth] : undefined;
    }
    // "It's not cold" states no need, whereas "I don't want to be cold" does.
    const previousIndex = findAdjacentIndex(terms, index, -1, isFunctionWord);
    const isDenied =
        hasMarker(terms[previousIndex], 'negation') &&
        hasMarker(terms[previousIndex - 1], 'weatherSubject');
    return isDenied ? undefined : (term.condition ?? getTemperatureWarmth(terms, index));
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
