import { isInLaundry } from '../../garments/garment';
import { createLayout, isWearable, setPiece } from '../../stylist/pieces/layout';
import { sortByPosition } from '../../stylist/pieces/piece';
import { listUnmetNeeds } from '../../stylist/scoring/gaps';
import type { Activity, Itinerary, PackingPiece } from './itinerary';
import {
    chooseOutfit,
    createChosenSchedule,
    getPlanCost,
    listOverwornPieces,
    type Schedule,
} from './schedule';

/** In the order of importance. */
export const SHORTFALL_KINDS = [
    'noOutfit',
    'noShoes',
    'noRainLayer',
    'tooCold',
    'tooCasual',
    'tooFormal',
    'tooFewClothes',
    'poorMatch',
] as const;
export type ShortfallKind = (typeof SHORTFALL_KINDS)[number];

export interface Shortfall {
    kind: ShortfallKind;
    activity: Activity;
    /** The unlisted pieces that end it. Empty where the wardrobe has none. */
    remedy: PackingPiece[];
}

const FREEZING_TEMP_C = 1;
const POOR_RATING = 7;
const MIN_RATING_GAIN = 1;
const RATING_PER_PLAN_COST = 3;

/** The second is so low that the best outfit wins however many pieces it adds. */
const ADDED_PIECE_COSTS = [0.08, 0.01];
const LAUNDRY_COST = 0.015;
const LAST_MINUTE_LAUNDRY_COST = 0.05;

/** A piece that is ready to pack is preferred, the more so on the eve of departure. */
export function getLaundryCost({ daysUntilDeparture }: Itinerary, piece: PackingPiece): number {
    if (!isInLaundry(piece.garment)) {
        return 0;
    }
    return daysUntilDeparture > 1 ? LAUNDRY_COST : LAST_MINUTE_LAUNDRY_COST;
}

function getPlanRating(activity: Activity, pieces: readonly PackingPiece[]): number {
    return (
        activity.scorer.getRating(pieces) - RATING_PER_PLAN_COST * getPlanCost(activity, { pieces })
    );
}

function listKinds(itinerary: Itinerary, schedule: Schedule, activity: Activity): ShortfallKind[] {
    const pieces = schedule.get(activity);
    if (pieces === undefined) {
        return ['noOutfit'];
    }
    // Any coat sheds snow.
    const isSnowShed =
        (activity.scorer.needs.climate?.coldestC ?? Infinity) < FREEZING_TEMP_C &&
        pieces.some(({ position }) => position === 'outer');
    const kinds: ShortfallKind[] = listUnmetNeeds(activity.scorer, pieces).filter(
        (need) => need !== 'noRainLayer' || !isSnowShed,
    );
    if (listOverwornPieces(itinerary, schedule, activity).length > 0) {
        kinds.push('tooFewClothes');
    }
    return kinds.length === 0 && getPlanRating(activity, pieces) < POOR_RATING
        ? ['poorMatch']
        : kinds;
}

/** Much cheaper than `findShortfalls`, because it searches for no remedy. */
export function hasShortfall(
    itinerary: Itinerary,
    schedule: Schedule,
    kind: ShortfallKind,
): boolean {
    return itinerary.activities.some((activity) =>
        listKinds(itinerary, schedule, activity).includes(kind),
    );
}

/** Lists those of `kinds` that wearing `pieces` would end without causing another. */
function listEndedKinds(
    itinerary: Itinerary,
    schedule: Schedule,
    activity: Activity,
    kinds: ShortfallKind[],
    pieces: PackingPiece[],
): ShortfallKind[] {
    const currentPieces = schedule.get(activity);
    if (currentPieces === undefined) {
        return kinds;
    }
    const remainingKinds = listKinds(itinerary, new Map(schedule).set(activity, pieces), activity);
    const gain = getPlanRating(activity, pieces) - getPlanRating(activity, currentPieces);
    return remainingKinds.some((kind) => kind !== 'poorMatch' && !kinds.includes(kind))
        ? []
        : kinds.filter((kind) =>
              kind === 'poorMatch' ? gain >= MIN_RATING_GAIN : !remainingKinds.includes(kind),
          );
}

/**
 * Lists the outfits that take one new piece of `bestPieces`, then `bestPieces` itself. Outer layers
 * come first, so that the remedy for cold is a coat rather than a shirt or a dress.
 */
function listRemedyOutfits(
    currentPieces: PackingPiece[] | undefined,
    bestPieces: PackingPiece[] | null,
    suitcase: readonly PackingPiece[],
): PackingPiece[][] {
    if (bestPieces === null || currentPieces === undefined) {
        return bestPieces ? [bestPieces] : [];
    }
    const singleChangeOutfits = sortByPosition(bestPieces)
        .filter((piece) => !suitcase.includes(piece) && !piece.isAccessory)
        .map((piece) => setPiece(currentPieces, piece))
        .filter((pieces) => isWearable(createLayout(pieces)));
    return [...singleChangeOutfits, bestPieces];
}

/**
 * Finds what the outfits of `initialSchedule` lack, and the pieces of the wardrobe that would
 * supply it. A piece that helps one day costs nothing on the others.
 */
export function findShortfalls(
    itinerary: Itinerary,
    suitcase: readonly PackingPiece[],
    initialSchedule: Schedule,
): Shortfall[] {
    const schedule = new Map(initialSchedule);
    const chosenSchedule = createChosenSchedule(itinerary, suitcase);
    const costFreePieces = new Set(suitcase);
    const candidates = itinerary.pieces.filter(
        (piece) => costFreePieces.has(piece) || itinerary.addableIds.has(piece.garment.id),
    );

    function findRemedies(activity: Activity, kinds: ShortfallKind[]): Shortfall[] {
        const remedies = new Map<ShortfallKind, PackingPiece[]>();
        for (const addedPieceCost of ADDED_PIECE_COSTS) {
            if (remedies.size === kinds.length) {
                break;
            }
            const bestPieces = chooseOutfit(itinerary, schedule, activity, candidates, (piece) =>
                costFreePieces.has(piece) ? 0 : addedPieceCost + getLaundryCost(itinerary, piece),
            );
            const baseSchedule = new Map(schedule);
            for (const pieces of listRemedyOutfits(schedule.get(activity), bestPieces, suitcase)) {
                const remedy = pieces.filter((piece) => !suitcase.includes(piece));
                for (const kind of listEndedKinds(
                    itinerary,
                    baseSchedule,
                    activity,
                    kinds,
                    pieces,
                )) {
                    if (!remedies.has(kind)) {
                        remedies.set(kind, remedy);
                        remedy.forEach((piece) => costFreePieces.add(piece));
                        schedule.set(activity, pieces);
                    }
                }
            }
        }
        return kinds.map((kind) => ({ kind, activity, remedy: remedies.get(kind) ?? [] }));
    }

    return itinerary.activities
        .filter((activity) => !chosenSchedule.has(activity))
        .flatMap((activity) =>
            findRemedies(activity, listKinds(itinerary, initialSchedule, activity)),
        )
        .filter(({ kind, remedy }) => kind !== 'poorMatch' || remedy.length > 0);
}
