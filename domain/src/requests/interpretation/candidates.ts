import { hasMarker, isFunctionWord, isTimeTerm, type Term } from '../matching/term';

/** A value that the term at `index` gives to one field of the request. */
export interface Candidate<Value> {
    index: number;
    value: Value;
}

const MAX_CORRECTION_DISTANCE = 6;

/** Whether the speaker replaced the term at `index` with the one at `nextIndex`. */
export function isCorrected(terms: readonly Term[], index: number, nextIndex: number): boolean {
    const termsBetween = terms.slice(index + 1, nextIndex);
    const hasCorrection = termsBetween.some(
        (term, offset) =>
            hasMarker(term, 'correction') &&
            !hasMarker(termsBetween[offset - 1], 'and') &&
            Math.max(offset, termsBetween.length - offset) <= MAX_CORRECTION_DISTANCE,
    );
    return hasCorrection || isInterjected(terms, index, nextIndex);
}

function isInterjected(terms: readonly Term[], index: number, nextIndex: number): boolean {
    const termsBetween = terms.slice(index + 1, nextIndex);
    const nextTerm = terms[nextIndex];
    // Only before a time: "dress no heels" and "gym no work" are negations.
    return (
        nextTerm !== undefined &&
        isTimeTerm(nextTerm) &&
        termsBetween.some((term) => hasMarker(term, 'interjection')) &&
        termsBetween.every(
            (term) =>
                hasMarker(term, 'interjection', 'comma') ||
                isFunctionWord(term) ||
                isTimeTerm(term),
        )
    );
}

/** Lists the values that `getValue` finds, without those that the speaker corrected. */
export function listCandidates<Value>(
    terms: readonly Term[],
    getValue: (term: Term, index: number) => Value | undefined,
): Candidate<Value>[] {
    return terms
        .flatMap((term, index) => {
            const value = getValue(term, index);
            return value === undefined ? [] : [{ index, value }];
        })
        .filter(({ index }, position, candidates) => {
            const next = candidates[position + 1];
            return next === undefined || !isCorrected(terms, index, next.index);
        });
}
