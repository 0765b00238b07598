import type { Occasion } from '../../garments/attributes';
import { findAdjacentIndex, hasMarker, isFunctionWord, type Term } from '../matching/term';
import { listCandidates, type Candidate } from './candidates';
import { isCancelled, isDirectlyNegated } from './negation';

/** Of several occasions the first decides the outfit: a "beach wedding" is a wedding. */
const OCCASION_PRIORITY: readonly Occasion[] = [
    'funeral',
    'wedding',
    'interview',
    'date',
    'party',
    'dinner',
    'travel',
    'beach',
    'outdoors',
    'sport',
    'lounge',
    'work',
    'everyday',
];

function listOccasions(
    terms: readonly Term[],
    field: 'occasion' | 'occasionHint',
): Candidate<Occasion>[] {
    return listCandidates(terms, (term, index) =>
        term[field] === undefined || isDirectlyNegated(terms, index) || isCancelled(terms, index)
            ? undefined
            : term[field],
    ).sort(
        (first, second) =>
            OCCASION_PRIORITY.indexOf(first.value) - OCCASION_PRIORITY.indexOf(second.value),
    );
}

export function findOccasion(terms: readonly Term[]): Candidate<Occasion> | null {
    const candidates = [
        ...listOccasions(terms, 'occasion'),
        ...listOccasions(terms, 'occasionHint'),
    ];
    const primaryCandidate = candidates.find(
        ({ index }) =>
            !hasMarker(
                terms[findAdjacentIndex(terms, index, -1, isFunctionWord)],
                'secondary',
                'excess',
            ),
    );
    return primaryCandidate ?? candidates[0] ?? null;
}
