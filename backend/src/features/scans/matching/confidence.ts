import type { ScoredRegion } from './regionScoring';

/** A garment needs its confidence on this many cells, about one per cent of the photo. */
const MIN_SUPPORT_CELL_COUNT = 50;
const MIN_VOTING_PROBABILITY = 0.03;
/** Counts against every garment, so that a cell with only weak votes gives no confidence. */
const ABSTENTION_WEIGHT = 1;
/** How strongly a region that looks like the floor votes against the garments inside it. */
const FLOOR_WEIGHT = 0.5;
/** A region with a larger share of the photo holds the pile as well as the floor. */
const MAX_FLOOR_AREA_SHARE = 0.7;

function addToCells(totals: Float32Array, cells: readonly number[], value: number): void {
    for (const cell of cells) {
        totals[cell] = (totals[cell] ?? 0) + value;
    }
}

/**
 * Returns a confidence for each garment id. All regions that contain a cell vote on what it shows,
 * so a small region that resembles another garment by chance is outvoted by the larger ones.
 */
export function computeConfidences(
    scoredRegions: readonly ScoredRegion[],
    cellCount: number,
): Map<string, number> {
    const totalWeights = new Float32Array(cellCount).fill(ABSTENTION_WEIGHT);
    const votesByGarmentId = new Map<string, Float32Array>();
    for (const { region, candidates } of scoredRegions) {
        const garmentProbability = candidates.reduce(
            (sum, { probability }) => sum + probability,
            0,
        );
        const weight = garmentProbability * Math.sqrt(region.cells.length);
        const floorProbability =
            region.cells.length < cellCount * MAX_FLOOR_AREA_SHARE
                ? (1 - garmentProbability) * region.floorShare
                : 0;
        const floorWeight = FLOOR_WEIGHT * floorProbability * Math.sqrt(region.cells.length);
        addToCells(totalWeights, region.cells, weight + floorWeight);
        for (const { garment, probability } of candidates) {
            if (probability >= MIN_VOTING_PROBABILITY) {
                const votes = votesByGarmentId.get(garment.id) ?? new Float32Array(cellCount);
                addToCells(votes, region.cells, weight * probability);
                votesByGarmentId.set(garment.id, votes);
            }
        }
    }
    return new Map(
        [...votesByGarmentId].map(([garmentId, votes]) => {
            const shares = votes.map((vote, cell) => vote / (totalWeights[cell] ?? 1)).sort();
            return [garmentId, shares.at(-MIN_SUPPORT_CELL_COUNT) ?? 0];
        }),
    );
}
