import type {
    PileLayout,
    PileRegion,
} from '@lapel/backend/src/features/scans/matching/pileRegions';
import {
    type DescribedGarment,
    getProbabilities,
    type MatchModel,
    scoreRegions,
    subtractValues,
} from '@lapel/backend/src/features/scans/matching/regionScoring';
import { SIGNATURE_LENGTH } from '@lapel/backend/src/features/scans/signature';
import { pickRandom, type RandomGenerator } from '@lapel/domain/core/random';

import { getPercentile, roundTo } from '../benchmark/support/timing';
import { perturbGarment } from '../evaluate/support/descriptorNoise';
import type { Pile } from '../evaluate/support/pileData';
import { PILE_HEIGHT, PILE_WIDTH } from '../evaluate/support/pileRenderer';

export interface TrainingPile {
    wardrobe: DescribedGarment[];
    regions: PileRegion[];
    /** For each region, the garment that fills it, or null for the floor or a mixture. */
    labels: (string | null)[];
}

interface Example {
    featureVectors: Float32Array[];
    /** -1 stands for "none of these". */
    expectedIndex: number;
}

const MIN_PURITY = 0.7;
const ROUND_COUNT = 2;
const EPOCH_COUNT = 8;
const BATCH_COUNT = 60;
const LEARNING_RATE = 0.06;
/** A candidate with a smaller error is left out of the gradient, for speed. */
const MIN_ERROR = 1e-3;

export function labelRegions(
    { pieceIndices, garmentIds }: Pile,
    { regions, columnCount, rowCount }: PileLayout,
): (string | null)[] {
    const getPieceIndex = (cell: number): number | undefined => {
        const x = Math.floor((((cell % columnCount) + 0.5) * PILE_WIDTH) / columnCount);
        const y = Math.floor(((Math.floor(cell / columnCount) + 0.5) * PILE_HEIGHT) / rowCount);
        return pieceIndices[y * PILE_WIDTH + x];
    };
    return regions.map(({ cells }) => {
        const indices = cells.map(getPieceIndex);
        const isPure = (pieceIndex: number): boolean =>
            indices.filter((index) => index === pieceIndex).length >= cells.length * MIN_PURITY;
        return garmentIds.find((_, pieceIndex) => isPure(pieceIndex)) ?? null;
    });
}

/**
 * A synthetic pile is made of the very photos that describe the wardrobe, and holds nothing else.
 * A real one is not, so the descriptors are perturbed and a piece may be unknown.
 */
function augmentPile(pile: TrainingPile, random: RandomGenerator): TrainingPile {
    const unknownId = pickRandom(pile.labels, random);
    const strength = random();
    const wardrobe = pile.wardrobe
        .filter(({ id }) => id !== unknownId)
        .map((garment) => perturbGarment(garment, strength, random));
    return { ...pile, wardrobe };
}

/** The median size of each dimension of `differences`. */
function getScales(differences: number[][]): number[] {
    return Array.from({ length: SIGNATURE_LENGTH }, (_, index) =>
        roundTo(
            getPercentile(
                differences.map((values) => Math.abs(values[index] ?? 0)),
                0.5,
            ),
            4,
        ),
    );
}

function collectExamples(
    piles: TrainingPile[],
    model: MatchModel,
): { examples: Example[]; differences: number[][] } {
    const differences: number[][] = [];
    const examples = piles.flatMap(({ wardrobe, regions, labels }) => {
        const { scoredRegions, light } = scoreRegions(regions, wardrobe, model);
        return scoredRegions.map(({ region, candidates }, regionIndex) => {
            const expectedIndex = candidates.findIndex(
                ({ garment }) => garment.id === labels[regionIndex],
            );
            const expected = candidates[expectedIndex];
            if (expected) {
                differences.push(
                    subtractValues(subtractValues(region.signature, light), expected.signature),
                );
            }
            return { featureVectors: candidates.map(({ features }) => features), expectedIndex };
        });
    });
    return { examples, differences };
}

function getGradient(examples: Example[], weights: number[]): number[] {
    const gradient = weights.map(() => 0);
    for (const { featureVectors, expectedIndex } of examples) {
        getProbabilities(featureVectors, weights).forEach((probability, candidateIndex) => {
            const error = probability - Number(candidateIndex === expectedIndex);
            const features = featureVectors[candidateIndex];
            if (features && Math.abs(error) >= MIN_ERROR) {
                for (let index = 0; index < features.length; index++) {
                    gradient[index] =
                        (gradient[index] ?? 0) + (error * (features[index] ?? 0)) / examples.length;
                }
            }
        });
    }
    return gradient;
}

/** Minimises cross-entropy with Adam. The dimensions' weights stay positive, as a distance needs. */
function fitWeights(examples: Example[], initialWeights: number[]): number[] {
    const parameters = Array.from(examples[0]?.featureVectors[0] ?? [], (_, index) => ({
        weight: initialWeights[index] ?? 0,
        momentum: 0,
        variance: 1e-3,
    }));
    const stepCount = EPOCH_COUNT * BATCH_COUNT;
    for (let step = 0; step < stepCount; step++) {
        const batch = examples.filter((_, index) => index % BATCH_COUNT === step % BATCH_COUNT);
        const gradient = getGradient(
            batch,
            parameters.map(({ weight }) => weight),
        );
        parameters.forEach((parameter, index) => {
            const derivative = gradient[index] ?? 0;
            parameter.momentum = 0.9 * parameter.momentum + 0.1 * derivative;
            parameter.variance = 0.99 * parameter.variance + 0.01 * derivative ** 2;
            const change =
                (LEARNING_RATE * (1 - step / stepCount) * parameter.momentum) /
                Math.sqrt(parameter.variance);
            parameter.weight = Math.max(
                parameter.weight - change,
                index < SIGNATURE_LENGTH ? 0 : -Infinity,
            );
        });
    }
    return parameters.map(({ weight }) => roundTo(weight, 3));
}

/** Starts from equal weights. Each round refits the model on the shortlists of the previous one. */
export function fitMatchModel(sourcePiles: TrainingPile[], random: RandomGenerator): MatchModel {
    const piles = sourcePiles.map((pile) => augmentPile(pile, random));
    const wholeDifferences = piles.flatMap(({ wardrobe, regions, labels }) =>
        regions.flatMap(({ signature }, index) => {
            const whole = wardrobe.find(({ id }) => id === labels[index])?.signatures[0];
            return whole ? [subtractValues(signature, whole)] : [];
        }),
    );
    let model: MatchModel = {
        scales: getScales(wholeDifferences),
        weights: Array(SIGNATURE_LENGTH).fill(0.2),
    };
    for (let round = 0; round < ROUND_COUNT; round++) {
        const { examples, differences } = collectExamples(piles, model);
        const isLastRound = round === ROUND_COUNT - 1;
        model = {
            // The last weights must be fitted to the scales that they are used with.
            scales: isLastRound ? model.scales : getScales(differences),
            weights: fitWeights(examples, model.weights),
        };
    }
    return model;
}
