import { LIGHT_DIMENSION_COUNT, type Signature, SIGNATURE_LENGTH } from '../signature';
import { type ColourShift, estimateLight, NEUTRAL_LIGHT } from './lightEstimation';
import type { PileRegion } from './pileRegions';

/** Fitted by tools/scans/fit.ts. The stored descriptors do not depend on it. */
export interface MatchModel {
    /** The typical difference in each dimension between two views of one fabric. */
    scales: number[];
    /** One for each value of `getPairFeatures`, so the first are those of the dimensions. */
    weights: number[];
}

export interface DescribedGarment {
    id: string;
    signatures: Signature[];
}

export interface Candidate {
    garment: DescribedGarment;
    /** The garment's signature that is closest to the region's. */
    signature: Signature;
    features: Float32Array;
    probability: number;
}

export interface ScoredRegion {
    region: PileRegion;
    /** The likeliest comes first. The rest of the probability is "none of these". */
    candidates: Candidate[];
}

const SHORTLIST_LENGTH = 12;
/** In a larger wardrobe, only this many garments have their parts compared with a region. */
const MAX_COMPARED_GARMENT_COUNT = 100;
const LIGHT_ITERATION_COUNT = 2;
/** No difference costs more, so that one hidden print does not rule a garment out. */
const MAX_PENALTY = 8;
/** While the light is unknown, colour differences are scaled down by this factor. */
const UNKNOWN_LIGHT_TOLERANCE = 5;

function getPenalty(difference: number, scale: number): number {
    const size = Math.abs(difference);
    return size / (scale + size / MAX_PENALTY);
}

/** Stops adding once the distance exceeds `limit`. */
function getDistance(
    first: Signature,
    second: Signature,
    { scales, weights }: MatchModel,
    limit = Infinity,
): number {
    let distance = 0;
    for (let index = 0; index < first.length && distance <= limit; index++) {
        const difference = (first[index] ?? 0) - (second[index] ?? 0);
        distance += (weights[index] ?? 0) * getPenalty(difference, scales[index] ?? 1);
    }
    return distance;
}

/** Keeps the garments whose first signature, that of the whole garment, is closest. */
function prefilterGarments(
    signature: Signature,
    garments: readonly DescribedGarment[],
    model: MatchModel,
): readonly DescribedGarment[] {
    if (garments.length <= MAX_COMPARED_GARMENT_COUNT) {
        return garments;
    }
    const distances = new Float64Array(
        garments.map(({ signatures }) => getDistance(signature, signatures[0] ?? [], model)),
    );
    const limit = distances.slice().sort()[MAX_COMPARED_GARMENT_COUNT - 1] ?? Infinity;
    return garments.filter((_, index) => (distances[index] ?? 0) <= limit);
}

function shortlistGarments(
    signature: Signature,
    garments: readonly DescribedGarment[],
    model: MatchModel,
): DescribedGarment[] {
    const shortlist: { garment: DescribedGarment; distance: number }[] = [];
    for (const garment of prefilterGarments(signature, garments, model)) {
        const limit = shortlist[SHORTLIST_LENGTH - 1]?.distance ?? Infinity;
        const distance = garment.signatures.reduce(
            (least, other) => Math.min(least, getDistance(signature, other, model, least)),
            limit,
        );
        if (distance < limit) {
            shortlist.push({ garment, distance });
            shortlist
                .sort((first, second) => first.distance - second.distance)
                .splice(SHORTLIST_LENGTH);
        }
    }
    return shortlist.map(({ garment }) => garment);
}

function getPairFeatures(
    region: PileRegion,
    litSignature: Signature,
    closest: Signature,
    distances: number[],
    { scales }: MatchModel,
): Float32Array {
    const penalties = litSignature.map((value, index) =>
        getPenalty(value - (closest[index] ?? 0), scales[index] ?? 1),
    );
    const meanPenalty = penalties.reduce((sum, penalty) => sum + penalty) / SIGNATURE_LENGTH;
    const medianDistance = distances[Math.floor(distances.length / 2)] ?? 0;
    const otherFeatures = [
        meanPenalty * (region.shapeFeatures[0] ?? 0),
        (medianDistance - (distances[0] ?? 0)) / 4,
        ...region.shapeFeatures,
        1,
    ];
    const features = new Float32Array(SIGNATURE_LENGTH + otherFeatures.length);
    penalties.forEach((penalty, index) => (features[index] = -penalty));
    features.set(otherFeatures, SIGNATURE_LENGTH);
    return features;
}

/** A softmax over the feature vectors and "none of these", whose score is 0. */
export function getProbabilities(featureVectors: Float32Array[], weights: number[]): number[] {
    const odds = featureVectors.map((features) => {
        let score = 0;
        for (let index = 0; index < weights.length; index++) {
            score += (features[index] ?? 0) * (weights[index] ?? 0);
        }
        return Math.exp(score);
    });
    const total = odds.reduce((sum, value) => sum + value, 1);
    return odds.map((value) => value / total);
}

/** `subtrahends` may be shorter than `values`, as a light is shorter than a signature. */
export function subtractValues(
    values: readonly number[],
    subtrahends: readonly number[],
): number[] {
    return values.map((value, index) => value - (subtrahends[index] ?? 0));
}

function scoreRegion(
    region: PileRegion,
    shortlist: DescribedGarment[],
    light: number[],
    model: MatchModel,
): ScoredRegion {
    const litSignature = subtractValues(region.signature, light);
    const pairs = shortlist.map((garment) => {
        const ranking = garment.signatures
            .map((signature) => ({
                signature,
                distance: getDistance(litSignature, signature, model),
            }))
            .sort((first, second) => first.distance - second.distance);
        const signature = ranking[0]?.signature ?? [];
        const distances = ranking.map(({ distance }) => distance);
        return {
            garment,
            signature,
            features: getPairFeatures(region, litSignature, signature, distances, model),
        };
    });
    const probabilities = getProbabilities(
        pairs.map(({ features }) => features),
        model.weights,
    );
    const candidates = pairs
        .map((pair, index) => ({ ...pair, probability: probabilities[index] ?? 0 }))
        .sort((first, second) => second.probability - first.probability);
    return { region, candidates };
}

function listColourShifts(scoredRegions: ScoredRegion[]): ColourShift[] {
    return scoredRegions.flatMap(({ region, candidates }) =>
        candidates.map(({ garment, signature, probability }) => ({
            garmentId: garment.id,
            values: subtractValues(region.signature.slice(0, LIGHT_DIMENSION_COUNT), signature),
            probability,
        })),
    );
}

/** Scores each region against the garments, alternating with an estimate of the light. */
export function scoreRegions(
    regions: readonly PileRegion[],
    garments: readonly DescribedGarment[],
    model: MatchModel,
): { scoredRegions: ScoredRegion[]; light: number[] } {
    const tolerantModel = {
        ...model,
        scales: model.scales.map((scale, index) =>
            index < LIGHT_DIMENSION_COUNT ? scale * UNKNOWN_LIGHT_TOLERANCE : scale,
        ),
    };
    let light = NEUTRAL_LIGHT;
    let scoredRegions = regions.map((region) =>
        scoreRegion(
            region,
            shortlistGarments(region.signature, garments, tolerantModel),
            light,
            tolerantModel,
        ),
    );
    for (let iteration = 1; iteration <= LIGHT_ITERATION_COUNT; iteration++) {
        light = estimateLight(listColourShifts(scoredRegions));
        scoredRegions = scoredRegions.map(({ region, candidates }) => {
            // The first shortlists were drawn before the light was known, so the last are new.
            const shortlist =
                iteration === LIGHT_ITERATION_COUNT
                    ? shortlistGarments(subtractValues(region.signature, light), garments, model)
                    : candidates.map(({ garment }) => garment);
            return scoreRegion(region, shortlist, light, model);
        });
    }
    return { scoredRegions, light };
}
