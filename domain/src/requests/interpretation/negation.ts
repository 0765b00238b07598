import {
    findAdjacentIndex,
    hasMarker,
    isFunctionWord,
    isGarmentTerm,
    isOccasionTerm,
    isShiftTerm,
    isTimeTerm,
    type Term,
} from '../matching/term';

/** How many content words may stand between a negation and the piece that it excludes. */
const MAX_NEGATION_DISTANCE = 3;
const MAX_DOUBLE_NEGATION_DISTANCE = 6;
const MAX_REJECTION_DISTANCE = 2;

function isClauseEnd(term: Term | undefined): boolean {
    return term === undefined || hasMarker(term, 'boundary', 'comma', 'correction');
}

function isFunctionWordOrTime(term: Term): boolean {
    return isFunctionWord(term) || isTimeTerm(term);
}

/** Whether the term at `index` is a negation with nothing after it: "tacones no". */
function isTrailingNegation(terms: readonly Term[], index: number): boolean {
    const nextTerm = terms[findAdjacentIndex(terms, index, 1, isFunctionWordOrTime)];
    return hasMarker(terms[index], 'negation') && isClauseEnd(nextTerm);
}

/** Whether only function words separate the term from a negation: "not at the office". */
export function isDirectlyNegated(terms: readonly Term[], index: number): boolean {
    const isNegated = hasMarker(
        terms[findAdjacentIndex(terms, index, -1, isFunctionWord)],
        'negation',
    );
    // In "not to the interview without my blazer" the negation belongs to "without".
    return isNegated && !hasMarker(terms[index + 1], 'exception');
}

/** Whether the words after an occasion call it off: "is cancelled", "arbeite heute nicht". */
export function isCancelled(terms: readonly Term[], index: number): boolean {
    const nextIndex = findAdjacentIndex(terms, index, 1, isFunctionWordOrTime);
    const isTimeCorrection =
        hasMarker(terms[nextIndex], 'interjection') &&
        terms[nextIndex + 1]?.dayOffset !== undefined;
    return (
        hasMarker(terms[nextIndex], 'cancellation') ||
        (isTrailingNegation(terms, nextIndex) && !isTimeCorrection)
    );
}

/** Whether the term at `index` is the adjective of "too cold for". */
function isTooExtremeFor(terms: readonly Term[], index: number): boolean {
    const nextTerm = terms[findAdjacentIndex(terms, index, 1, isTimeTerm)];
    return hasMarker(terms[index - 1], 'excess') && hasMarker(nextTerm, 'purpose');
}

/** Whether the piece that starts at `startIndex` is in the scope of an earlier negation. */
export function isInNegationScope(
    terms: readonly Term[],
    startIndex: number,
    maxDistance = MAX_NEGATION_DISTANCE,
): boolean {
    let distance = 0;
    for (let index = startIndex - 1; distance <= maxDistance; index--) {
        const term = terms[index];
        if (term === undefined || isClauseEnd(term) || isGarmentTerm(term)) {
            return false;
        }
        if (hasMarker(term, 'exception')) {
            return !isInNegationScope(terms, index, MAX_DOUBLE_NEGATION_DISTANCE);
        }
        if (hasMarker(term, 'negation')) {
            return true;
        }
        if (isShiftTerm(term)) {
            return term.formality === undefined && isTooExtremeFor(terms, index);
        }
        const isNegationUsed =
            hasMarker(term, 'and', 'excess') ||
            (isOccasionTerm(term) && isDirectlyNegated(terms, index));
        if (isNegationUsed) {
            return false;
        }
        distance += isFunctionWordOrTime(term) ? 0 : 1;
    }
    return false;
}

/** Whether the piece that ends at `endIndex` "is too" something. "Too cold" is the weather. */
function isCriticised(terms: readonly Term[], endIndex: number): boolean {
    const isCopula = (term: Term): boolean =>
        hasMarker(term, 'filler') && !hasMarker(term, 'excess');
    const index = findAdjacentIndex(terms, endIndex, 1, isCopula);
    const adjective = terms[index + 1];
    return (
        index > endIndex + 1 &&
        hasMarker(terms[index], 'excess') &&
        adjective !== undefined &&
        (!adjective.isKnown || (adjective.formality ?? adjective.warmth) !== undefined)
    );
}

/** Whether the words after the piece that ends at `endIndex` rule it out: "heels are out". */
export function isRejected(terms: readonly Term[], endIndex: number): boolean {
    if (isCriticised(terms, endIndex)) {
        return true;
    }
    // "Heels? Never."
    const startIndex = endIndex + (terms[endIndex + 1]?.text === '?' ? 2 : 1);
    let distance = 0;
    for (let index = startIndex; distance <= MAX_REJECTION_DISTANCE; index++) {
        const term = terms[index];
        if (hasMarker(term, 'rejection') || isTrailingNegation(terms, index)) {
            return true;
        }
        if (term === undefined || isClauseEnd(term) || isGarmentTerm(term)) {
            return false;
        }
        if (hasMarker(term, 'possessive', 'negation', 'acceptance')) {
            return false;
        }
        if (hasMarker(term, 'and')) {
            // Folded, the Italian "è" (is) equals "e" (and).
            return term.text === 'e' && hasMarker(terms[index + 1], 'rejection');
        }
        distance += isFunctionWordOrTime(term) ? 0 : 1;
    }
    return false;
}
