import type { Needs } from '../needs/needs';
import type { Piece } from '../pieces/piece';
import { isClassicColourPair } from '../pieces/shades';
import { haveSharedKeyword } from './nameAffinity';
import TRAIT_AFFINITIES from './traitAffinities.json';
import { createTypePairLookup } from './typePairs';

/**
 * Log-odds that people put two traits in one outfit, under the alphabetically first trait.
 * `tools/affinity/fit.ts` writes the table.
 */
const TABLE: Record<string, Record<string, number>> = TRAIT_AFFINITIES;

/** `TABLE` in both directions. */
const WEIGHTS = new Map<string, Map<string, number>>();
for (const [trait, row] of Object.entries(TABLE)) {
    for (const [otherTrait, weight] of Object.entries(row)) {
        WEIGHTS.set(trait, (WEIGHTS.get(trait) ?? new Map()).set(otherTrait, weight));
        WEIGHTS.set(otherTrait, (WEIGHTS.get(otherTrait) ?? new Map()).set(trait, weight));
    }
}

/** Staples that the data, which is mostly womenswear, hardly contains. Set by judgement. */
const getMenswearAffinity = createTypePairLookup([
    [['chinos'], ['shirt', 'polo', 'sweater', 'tShirt', 'loafers', 'sneakers'], 0.3],
    [['loafers', 'dressShoes'], ['shirt', 'blazer'], 0.3],
    [['tie'], ['shirt'], 0.3],
]);

const SHARED_KEYWORD_AFFINITY = 0.6;
const MAX_PENALTY = 0.38;
const GAIN = 2.4;

/**
 * Much of the table stands in for season and occasion. Where one of those is known, its own factor
 * judges it better, and the table counts for this much less.
 */
const KNOWN_CONTEXT_WEIGHT = 0.45;

export function getTraitAffinity(first: Piece, second: Piece): number {
    // The data lists one top an outfit, so it knows nothing about layering two.
    const positions = [first.position, second.position];
    if (positions.includes('top') && positions.includes('knit')) {
        return 0;
    }
    let affinity = haveSharedKeyword(first, second) ? SHARED_KEYWORD_AFFINITY : 0;
    for (const trait of first.traits) {
        const row = WEIGHTS.get(trait);
        for (const otherTrait of second.traits) {
            affinity += row?.get(otherTrait) ?? 0;
        }
    }
    // The table knows only colour families, and would hold beige with black against camel.
    const isClassic = first.shade && second.shade && isClassicColourPair(first.shade, second.shade);
    return (isClassic ? Math.max(0, affinity) : affinity) + getMenswearAffinity(first, second);
}

/** `totalAffinity` is the sum of `getTraitAffinity` over all pairs of an outfit. */
export function getAffinityPenalty(totalAffinity: number, { climate, request }: Needs): number {
    const weight =
        (climate ? KNOWN_CONTEXT_WEIGHT : 1) * (request.occasion ? KNOWN_CONTEXT_WEIGHT : 1);
    return (weight * MAX_PENALTY) / (1 + Math.exp(GAIN * totalAffinity));
}
