import type { Occasion } from '../../garments/attributes';
import { findAdjacentIndex, hasMarker, isFunctionWord, type Term } from '../matching/term';
import { type Candidate, listCandidates } from './candidates';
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

const MAX_SPECTATING_DISTANCE = 5;

/** "Watching my son play football" calls for no sportswear. */
function getOwnOccasion(terms: readonly Term[], index: number, occasion: Occasion): Occasion {
    const isWatched =
        occasion === 'sport' &&
        terms
            .slice(Math.max(0, index - MAX_SPECTATING_DISTANCE), index + 2)
            .some((term) => hasMarker(term, 'spectating'));
    return isWatched ? 'everyday' : occasion;
}

function listOccasions(
    terms: readonly Term[],
    field: 'occasion' | 'occasionHint',
): Candidate<Occasion>[] {
    return listCandidates(terms, (term, index) =>
        term[field] === undefined || isDirectlyNegated(terms, index) || isCancelled(terms, index)
            ? undefined
            : getOwnOccasion(terms, index, term[field]),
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
