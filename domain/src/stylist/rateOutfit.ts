import { type Factor, FACTORS } from '../outfits/outfit';
import { roundRating } from '../outfits/rating';
import { createExplainer } from './explanation/explainer';
import { describeFlaws } from './explanation/flaws';
import { createWriter } from './explanation/writer';
import type { OutfitInput } from './inputs';
import { toWearWeather } from './needs/wearForecast';
import { canWearTogether, createLayout } from './pieces/layout';
import type { Piece } from './pieces/piece';
import { rankReplacements } from './rankAlternatives';
import type { OutfitAnalysis } from './results';
import { getExposure, getExposureLimit } from './scoring/exposure';
import { convertToRating, type Finding, sumPenalties } from './scoring/scorer';
import { type PreparedOutfit, prepareOutfit } from './styleOutfit';

interface OutfitEdit {
    removedPiece: Piece | null;
    addedPiece: Piece | null;
    /** The outfit after the edit. */
    pieces: Piece[];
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
    const createEdit = (removedPiece: Piece | null, addedPiece: Piece | null): OutfitEdit => {
        const keptPieces = pieces.filter((piece) => piece !== removedPiece);
        const editedPieces = addedPiece ? [...keptPieces, addedPiece] : keptPieces;
        const rating = scorer.getRating(editedPieces);
        return { removedPiece, addedPiece, pieces: editedPieces, rating };
    };
    const swaps = pieces.flatMap((removedPiece) =>
        rankReplacements(outfit, removedPiece).map(({ piece, ...replacement }) => ({
            ...replacement,
            removedPiece,
            addedPiece: piece,
        })),
    );
    const additions = candidates.usablePieces
        .filter((piece) => pieces.every(({ position }) => position !== piece.position))
        .filter((piece) => canWearTogether(createLayout([...pieces, piece])))
        .map((piece) => createEdit(null, piece));
    const removals = pieces
        .filter((piece) => pieces.length > 1 && piece.position !== 'shoes')
        .map((piece) => createEdit(piece, null));
    return [...swaps, ...additions, ...removals];
}

/** Never improves the look by leaving the user clearly colder or wetter. */
function findBestSwap(outfit: PreparedOutfit): OutfitAnalysis['bestSwap'] {
    const { scorer, pieces } = outfit;
    const minRating = scorer.getRating(pieces) + MIN_SWAP_RATING_GAIN;
    const exposureLimit = getExposureLimit(getExposure(createLayout(pieces), scorer.needs));
    const best = listOutfitEdits(outfit)
        .filter(({ rating }) => rating >= minRating)
        .sort((first, second) => second.rating - first.rating)
        .find((edit) => getExposure(createLayout(edit.pieces), scorer.needs) <= exposureLimit);
    if (best === undefined) {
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
