import { FACTORS, type Factor } from '../outfits/outfit';
import { roundRating } from '../outfits/rating';
import { createExplainer } from './explanation/explainer';
import { describeFlaws } from './explanation/flaws';
import { createWriter } from './explanation/writer';
import type { OutfitInput } from './inputs';
import { canWearTogether, createLayout } from './pieces/layout';
import type { Piece } from './pieces/piece';
import { rankReplacements } from './rankAlternatives';
import type { OutfitAnalysis } from './results';
import { convertToRating, sumPenalties, type Finding } from './scoring/scorer';
import { prepareOutfit, type PreparedOutfit } from './styleOutfit';
import { toWearWeather } from './needs/wearForecast';

interface OutfitEdit {
    removedPiece: Piece | null;
    addedPiece: Piece | null;
    rating: number;
}

/** One factor carries only part of the penalty, so it is magnified to use the whole scale. */
const FACTOR_PENALTY_GAIN = 2.5;
const MIN_SWAP_RATING_GAIN = 0.15;

function getFactorScores(findings: readonly Finding[]): Record<Factor, number> {
    const entries = FACTORS.map((factor) => {
        const penalty = sumPenalties(findings.filter((finding) => finding.factor === factor));
        return [factor, roundRating(convertToRating(FACTOR_PENALTY_GAIN * penalty))];
    });
    return Object.fromEntries(entries) as Record<Factor, number>;
}

function listOutfitEdits(outfit: PreparedOutfit): OutfitEdit[] {
    const { candidates, scorer, pieces } = outfit;
    const swaps = pieces.flatMap((removedPiece) =>
        rankReplacements(outfit, removedPiece)
            .slice(0, 1)
            .map(({ piece, rating }) => ({ removedPiece, addedPiece: piece, rating })),
    );
    const additions = candidates.usablePieces
        .filter((piece) => pieces.every(({ position }) => position !== piece.position))
        .filter((piece) => canWearTogether(createLayout([...pieces, piece])))
        .map((addedPiece) => ({
            removedPiece: null,
            addedPiece,
            rating: scorer.getRating([...pieces, addedPiece]),
        }));
    const removals = pieces
        .filter((piece) => pieces.length > 1 && piece.position !== 'shoes')
        .map((removedPiece) => ({
            removedPiece,
            addedPiece: null,
            rating: scorer.getRating(pieces.filter((piece) => piece !== removedPiece)),
        }));
    return [...swaps, ...additions, ...removals];
}

function findBestSwap(outfit: PreparedOutfit): OutfitAnalysis['bestSwap'] {
    const { scorer, pieces } = outfit;
    const [best] = listOutfitEdits(outfit).sort((first, second) => second.rating - first.rating);
    if (best === undefined || best.rating < scorer.getRating(pieces) + MIN_SWAP_RATING_GAIN) {
        return null;
    }
    const { removedPiece, addedPiece } = best;
    const writer = createWriter(
        scorer.needs.context,
        addedPiece ? [...pieces, addedPiece] : pieces,
    );
    const messageId =
        removedPiece && addedPiece ? 'swapPiece' : removedPiece ? 'removePiece' : 'addPiece';
    return {
        removeId: removedPiece?.garment.id ?? null,
        addId: addedPiece?.garment.id ?? null,
        rating: roundRating(best.rating),
        text: writer.write(messageId, {
            ...(removedPiece && { a: writer.namePiece(removedPiece) }),
            ...(addedPiece && { b: writer.nameWithColour(addedPiece) }),
        }),
    };
}

/** Analyses the builder's outfit, whether or not it is complete. */
export function rateOutfit(input: OutfitInput): OutfitAnalysis {
    const outfit = prepareOutfit(input);
    const { candidates, scorer, pieces } = outfit;
    const findings = scorer.listFindings(pieces);
    const factorScores = getFactorScores(findings);
    const writer = createWriter(input.context, pieces);
    const [weakest = null] = describeFlaws(findings, scorer.needs, writer).sort(
        (first, second) => factorScores[first.factor] - factorScores[second.factor],
    );
    const styledOutfit = createExplainer(scorer, candidates)(pieces);
    const otherReasons = styledOutfit.reasons.filter(({ text }) => text !== weakest?.text);
    return {
        ...styledOutfit,
        reasons: otherReasons.length > 0 ? otherReasons : styledOutfit.reasons,
        factorScores,
        weakest,
        bestSwap: findBestSwap(outfit),
        weather: toWearWeather(scorer.needs.forecast),
    };
}
