import { createBatchFilter, type Piece, type Position } from '../pieces/piece';
import type { PenaltyModel } from '../scoring/scorer';

const SHORTLIST_LENGTHS: Partial<Record<Position, number>> = {
    top: 10,
    bottom: 8,
    dress: 6,
    knit: 6,
    blazer: 4,
    outer: 7,
    shoes: 7,
};
const ACCESSORY_SHORTLIST_LENGTH = 3;

/** A wardrobe up to this size is searched whole. */
const MAX_UNPRUNED_PIECE_COUNT = 45;

const REPEATED_TYPE_COST = 0.015;
const REPEATED_LOOK_COST = 0.04;
const CANDIDATES_PER_ENTRY = 12;
const SEED_COST = 0.012;

/** Estimates the whole-outfit penalties that `piece` tends to bring or remove. */
function estimateOutfitPenalty(piece: Piece, { needs }: PenaltyModel): number {
    const { climate, formality, formalityTolerance } = needs;
    const formalityExcess = Math.abs(piece.formality - formality) - formalityTolerance / 2;
    let penalty = 0.03 * Math.max(0, formalityExcess) + 0.01 * (piece.shade?.intensity ?? 0);
    if (climate !== null) {
        penalty += 0.5 * (0.9 - climate.coldestClo) * piece.clo;
        penalty -= climate.isWet && piece.position === 'outer' && piece.isRainproof ? 0.25 : 0;
    }
    return penalty;
}

function selectVariedPieces<Item extends Piece>(
    entries: { piece: Item; cost: number }[],
    length: number,
): Item[] {
    const counts = new Map<string, number>();
    const isFirstOfBatch = createBatchFilter();
    const distinctEntries = entries
        .sort((first, second) => first.cost - second.cost)
        .filter(({ piece }) => isFirstOfBatch(piece))
        .slice(0, CANDIDATES_PER_ENTRY * length);
    for (const entry of distinctEntries) {
        const { type, look } = entry.piece;
        const typeCount = counts.get(type) ?? 0;
        const lookCount = counts.get(look) ?? 0;
        entry.cost += REPEATED_TYPE_COST * typeCount + REPEATED_LOOK_COST * lookCount;
        counts.set(type, typeCount + 1).set(look, lookCount + 1);
    }
    return distinctEntries
        .sort((first, second) => first.cost - second.cost)
        .slice(0, length)
        .map(({ piece }) => piece);
}

/**
 * Prunes each position to a few promising pieces of varied types and colours, one per batch, so
 * that the search takes the same time for any wardrobe. A locked piece is alone in its position.
 */
export function createShortlists<Item extends Piece>(
    scorer: PenaltyModel,
    pieces: readonly Item[],
    lockedPieces: readonly Item[],
    getExtraCost: (piece: Item) => number,
): Map<Position, Item[]> {
    const entriesByPosition = new Map<Position, { piece: Item; cost: number }[]>();
    for (const piece of pieces) {
        const seedShare =
            (Math.imul(piece.identityHash ^ scorer.needs.context.seed, 0x9e3779b1) >>> 0) / 2 ** 32;
        let cost =
            scorer.getPiecePenalty(piece) +
            estimateOutfitPenalty(piece, scorer) +
            getExtraCost(piece) +
            SEED_COST * seedShare;
        for (const lockedPiece of lockedPieces) {
            cost += scorer.getPairPenalty(lockedPiece, piece);
        }
        const entries = entriesByPosition.get(piece.position) ?? [];
        entries.push({ piece, cost });
        entriesByPosition.set(piece.position, entries);
    }
    const shortlists = new Map<Position, Item[]>();
    for (const [position, entries] of entriesByPosition) {
        const length = SHORTLIST_LENGTHS[position] ?? ACCESSORY_SHORTLIST_LENGTH;
        shortlists.set(
            position,
            selectVariedPieces(
                entries,
                pieces.length > MAX_UNPRUNED_PIECE_COUNT ? length : Infinity,
            ),
        );
    }
    for (const piece of lockedPieces) {
        shortlists.set(piece.position, [piece]);
    }
    return shortlists;
}
