import type { Factor } from '../../outfits/outfit';
import type { OutfitRequest } from '../../requests/outfitRequest';
import type { StylistContext } from '../context';
import { AFFINITY_RULES } from '../factors/affinity';
import { COLOUR_RULES } from '../factors/colour';
import { PLAN_RULES } from '../factors/plan';
import type { FactorRules, Flaw, Report } from '../factors/rules';
import { LAYER_RULES, PROPORTION_RULES, TEXTURE_RULES } from '../factors/silhouette';
import { ROTATION_RULES, TASTE_RULES } from '../factors/taste';
import { getAffinityPenalty, getTraitAffinity } from '../factors/traitAffinity';
import { WEATHER_RULES } from '../factors/weather';
import { createNeeds, type Needs } from '../needs/needs';
import { createLayout, getHiddenTop, type Layout } from '../pieces/layout';
import { listPairs, type Piece, POSITIONS, sortByPosition } from '../pieces/piece';

const RULES = [
    WEATHER_RULES,
    COLOUR_RULES,
    PROPORTION_RULES,
    LAYER_RULES,
    TEXTURE_RULES,
    PLAN_RULES,
    AFFINITY_RULES,
    TASTE_RULES,
    ROTATION_RULES,
];
/** The rules that judge whether an outfit serves the day, whatever it looks like. */
const PRACTICAL_RULES = [WEATHER_RULES, LAYER_RULES, PLAN_RULES];

const MIN_UNCOMMON_PENALTY = 0.12;

/** One term of an outfit's penalty. */
export interface Finding {
    factor: Factor;
    flaw: Flaw | null;
    penalty: number;
    pieces: Piece[];
}

/** What a search minimises. Reuse it: it caches every piece and pair that it has seen. */
export interface PenaltyModel {
    needs: Needs;
    /** From 0 to 10, not rounded. */
    getRating(pieces: readonly Piece[]): number;
    getPenalty(layout: Layout): number;
    /** The part of the penalty that `piece` brings to any outfit, for pruning. */
    getPiecePenalty(piece: Piece): number;
    getPairPenalty(first: Piece, second: Piece): number;
}

/** Scores outfits for one request. */
export interface Scorer extends PenaltyModel {
    /** The terms that add up to the outfit's penalty, largest first. Not cached. */
    listFindings(pieces: readonly Piece[]): Finding[];
}

interface PairEntry {
    penalty: number;
    affinity: number;
}

interface PieceEntry {
    summedPenalty: number;
    averagedPenalty: number;
    pairs: Map<Piece, PairEntry> | null;
}

export function convertToRating(penalty: number): number {
    return 10 * Math.exp(-penalty);
}

export function sumPenalties(findings: readonly Finding[]): number {
    return findings.reduce((sum, { penalty }) => sum + penalty, 0);
}

/** Blames the least common pair where the outfit as a whole is less common than a random one. */
function getAffinityFinding(pieces: readonly Piece[], needs: Needs): Finding {
    const pairs = listPairs(pieces)
        .map((pair) => ({ pair, affinity: getTraitAffinity(...pair) }))
        .sort((first, second) => first.affinity - second.affinity);
    const totalAffinity = pairs.reduce((sum, { affinity }) => sum + affinity, 0);
    const penalty = getAffinityPenalty(totalAffinity, needs);
    const hiddenTop = getHiddenTop(createLayout(pieces));
    const isUncommon = totalAffinity < 0 && penalty >= MIN_UNCOMMON_PENALTY;
    const flawedPieces = pairs.find(
        ({ pair, affinity }) =>
            isUncommon && affinity < 0 && pair.every((piece) => piece !== hiddenTop),
    )?.pair;
    return {
        factor: 'affinity',
        flaw: flawedPieces ? 'uncommonPair' : null,
        penalty,
        pieces: flawedPieces ?? [],
    };
}

function listFindings(unsortedPieces: readonly Piece[], needs: Needs): Finding[] {
    const pieces = sortByPosition(unsortedPieces);
    const layout = createLayout(unsortedPieces);
    const totalProminence = pieces.reduce((sum, { prominence }) => sum + prominence, 0);
    const findings = [getAffinityFinding(pieces, needs)];
    for (const { factor, checkPiece, checkPair, checkOutfit, getAveragedPenalty } of RULES) {
        const report: Report = (flaw, penalty, ...flawedPieces) => {
            if (penalty > 0) {
                const pieces = flawedPieces.filter((piece) => piece !== undefined);
                findings.push({ factor, flaw, penalty, pieces });
            }
        };
        pieces.forEach((piece, index) => {
            checkPiece?.(piece, needs, report);
            const share = piece.prominence / totalProminence;
            report(null, share * (getAveragedPenalty?.(piece, needs) ?? 0));
            pieces.slice(index + 1).forEach((other) => checkPair?.(piece, other, needs, report));
        });
        checkOutfit?.(layout, needs, report);
    }
    return findings.sort((first, second) => second.penalty - first.penalty);
}

function createPenaltyModel(needs: Needs, ruleSets: readonly FactorRules[]): PenaltyModel {
    const pieceChecks = ruleSets.flatMap((rules) => rules.checkPiece ?? []);
    const pairChecks = ruleSets.flatMap((rules) => rules.checkPair ?? []);
    const outfitChecks = ruleSets.flatMap((rules) => rules.checkOutfit ?? []);
    const averagedPenalties = ruleSets.flatMap((rules) => rules.getAveragedPenalty ?? []);
    const hasAffinity = ruleSets.includes(AFFINITY_RULES);
    const entries = new Map<Piece, PieceEntry>();
    let reportedPenalty = 0;
    const report: Report = (_flaw, penalty) => {
        if (penalty > 0) {
            reportedPenalty += penalty;
        }
    };

    function getEntry(piece: Piece): PieceEntry {
        let entry = entries.get(piece);
        if (entry === undefined) {
            reportedPenalty = 0;
            for (const checkPiece of pieceChecks) {
                checkPiece(piece, needs, report);
            }
            entry = { summedPenalty: reportedPenalty, averagedPenalty: 0, pairs: null };
            for (const getAveragedPenalty of averagedPenalties) {
                entry.averagedPenalty += getAveragedPenalty(piece, needs);
            }
            entries.set(piece, entry);
        }
        return entry;
    }

    function getPairEntry(first: Piece, second: Piece, entry: PieceEntry): PairEntry {
        let pair = entry.pairs?.get(second);
        if (pair === undefined) {
            const isInOrder =
                POSITIONS.indexOf(first.position) <= POSITIONS.indexOf(second.position);
            reportedPenalty = 0;
            for (const checkPair of pairChecks) {
                checkPair(isInOrder ? first : second, isInOrder ? second : first, needs, report);
            }
            const affinity = hasAffinity ? getTraitAffinity(first, second) : 0;
            pair = { penalty: reportedPenalty, affinity };
            (entry.pairs ??= new Map()).set(second, pair);
        }
        return pair;
    }

    function getPenalty(layout: Layout): number {
        let penalty = 0;
        let averagedSum = 0;
        let totalAffinity = 0;
        let totalProminence = 0;
        for (const piece of layout.pieces) {
            const entry = getEntry(piece);
            penalty += entry.summedPenalty;
            averagedSum += piece.prominence * entry.averagedPenalty;
            totalProminence += piece.prominence;
            for (const other of layout.pieces) {
                if (other === piece) {
                    break;
                }
                const pair = getPairEntry(piece, other, entry);
                penalty += pair.penalty;
                totalAffinity += pair.affinity;
            }
        }
        reportedPenalty = 0;
        for (const checkOutfit of outfitChecks) {
            checkOutfit(layout, needs, report);
        }
        const averagedPenalty = totalProminence > 0 ? averagedSum / totalProminence : 0;
        return (
            penalty + reportedPenalty + averagedPenalty + getAffinityPenalty(totalAffinity, needs)
        );
    }

    return {
        needs,
        getPenalty,
        getPairPenalty: (first, second) => getPairEntry(first, second, getEntry(first)).penalty,
        getRating: (pieces) => convertToRating(getPenalty(createLayout(pieces))),
        getPiecePenalty(piece) {
            const { summedPenalty, averagedPenalty } = getEntry(piece);
            return summedPenalty + averagedPenalty / 3;
        },
    };
}

export function createScorer(context: StylistContext, request: OutfitRequest): Scorer {
    const needs = createNeeds(context, request);
    return {
        ...createPenaltyModel(needs, RULES),
        listFindings: (pieces) => listFindings(pieces, needs),
    };
}

/** Ignores colour, proportion, texture, affinity, taste and rotation. */
export function createPracticalModel(needs: Needs): PenaltyModel {
    return createPenaltyModel(needs, PRACTICAL_RULES);
}
