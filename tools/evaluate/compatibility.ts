import { createRandomGenerator } from '@lapel/domain/core/random';
import { EMPTY_REQUEST } from '@lapel/domain/requests/outfitRequest';
import { createBlankContext } from '@lapel/domain/stylist/context';
import { createScorer } from '@lapel/domain/stylist/scoring/scorer';

import { roundTo } from '../benchmark/support/timing';
import {
    createRandomOutfits,
    listPieces,
    type PolyvoreItem,
    readPolyvoreOutfits,
} from './support/polyvore';

const SEED = 1;

/** The probability that a positive outscores a negative, with ties counting half. */
function getAuc(positiveScores: readonly number[], negativeScores: readonly number[]): number {
    let winCount = 0;
    for (const positive of positiveScores) {
        for (const negative of negativeScores) {
            winCount += (1 + Math.sign(positive - negative)) / 2;
        }
    }
    return winCount / (positiveScores.length * negativeScores.length);
}

/** Measures how well the builder's rating tells outfits that people composed from random ones. */
export async function runEvaluation(dataPath: string): Promise<object> {
    const outfits = readPolyvoreOutfits(dataPath);
    if (outfits.length === 0) {
        throw new Error(`No outfits in ${dataPath}`);
    }
    const randomOutfits = createRandomOutfits(outfits, createRandomGenerator(SEED));
    const scorer = createScorer(createBlankContext(0, SEED), EMPTY_REQUEST);
    const getRating = (outfit: PolyvoreItem[]): number => scorer.getRating(listPieces(outfit));
    const auc = getAuc(outfits.map(getRating), randomOutfits.map(getRating));
    return { outfitCount: outfits.length, auc: roundTo(auc, 4) };
}
