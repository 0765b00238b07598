import { matchPile } from '@lapel/backend/src/features/scans/matching/pileMatching';
import { decodePhoto } from '@lapel/backend/src/features/vision/decodePhoto';
import type { ScanMatch } from '@lapel/domain/contracts/scans';
import { createRandomGenerator } from '@lapel/domain/core/random';
import { isPreselected } from '@lapel/domain/scans/checklist';

import { getPercentile, roundTo, summarizeDurations } from '../benchmark/support/timing';
import { perturbGarment } from './support/descriptorNoise';
import { readPhotoRows } from './support/photoData';
import { createPile, loadWardrobe } from './support/pileData';

const PILE_COUNT = 25;
const SEED = 1;

interface PileResult {
    expectedIds: string[];
    matches: ScanMatch[];
}

function scoreResults(results: PileResult[]): { precision: number; recall: number } {
    const correctMatches = results.flatMap(({ expectedIds, matches }) =>
        matches.filter(({ garmentId }) => expectedIds.includes(garmentId)),
    );
    const getShare = (items: unknown[]): number =>
        roundTo(correctMatches.length / Math.max(items.length, 1), 3);
    return {
        precision: getShare(results.flatMap(({ matches }) => matches)),
        recall: getShare(results.flatMap(({ expectedIds }) => expectedIds)),
    };
}

/**
 * Scans synthetic piles made from the photos in labels.csv whose split is not `train`. `precision`
 * and `recall` count the matches that the app ticks; `listed` also counts those that it only offers.
 * `perturbed` repeats the scans with noisy descriptors, as a hint of what real piles may cost.
 * Every piece of a pile is expected, however little of it shows.
 */
export async function runEvaluation(dataDirectory: string): Promise<object> {
    const rows = readPhotoRows(dataDirectory).filter(({ split }) => split !== 'train');
    const wardrobe = await loadWardrobe(dataDirectory, rows, SEED);
    const targets = wardrobe.map(({ id, signatures }) => ({
        id,
        signatures,
        colours: [],
        pieceCount: 1,
    }));
    const random = createRandomGenerator(SEED);
    const perturbedTargets = targets.map((target) => perturbGarment(target, 1, random));

    const perturbed: PileResult[] = [];
    const preselected: PileResult[] = [];
    const listed: PileResult[] = [];
    const durationsMs: number[] = [];
    const visibleShares: number[] = [];
    for (let pileIndex = 0; pileIndex < PILE_COUNT; pileIndex++) {
        const pile = await createPile(wardrobe, SEED + 1 + pileIndex);
        const startTime = performance.now();
        const { image } = await decodePhoto(pile.jpeg);
        const matches = await matchPile(image, targets);
        durationsMs.push(performance.now() - startTime);
        const expectedIds = pile.garmentIds;
        preselected.push({ expectedIds, matches: matches.filter(isPreselected) });
        listed.push({ expectedIds, matches });
        perturbed.push({
            expectedIds,
            matches: (await matchPile(image, perturbedTargets)).filter(isPreselected),
        });
        visibleShares.push(...pile.visibleShares);
    }
    return {
        pileCount: PILE_COUNT,
        ...scoreResults(preselected),
        listed: scoreResults(listed),
        perturbed: scoreResults(perturbed),
        garmentCount: wardrobe.length,
        pieceCount: visibleShares.length,
        medianVisibleShare: roundTo(getPercentile(visibleShares, 0.5), 2),
        scan: summarizeDurations(durationsMs),
    };
}
