import type { Position } from '../../stylist/pieces/piece';
import type { Activity, Itinerary, PackingPiece } from './itinerary';
import {
    chooseOutfit,
    createChosenSchedule,
    getOutfitCost,
    listOpenActivities,
    type Schedule,
} from './schedule';
import { getLaundryCost } from './shortfalls';

/** The penalty, summed over the trip, that a piece must save to be worth its space. */
const SPACE_COSTS: Partial<Record<Position, number>> = {
    top: 0.06,
    dress: 0.09,
    bottom: 0.08,
    knit: 0.08,
    blazer: 0.12,
    outer: 0.16,
    shoes: 0.14,
};
const ACCESSORY_SPACE_COST = 0.018;
const MAX_EXPECTED_WEAR_COUNT = 4;
/** A piece with a higher penalty for an activity is unlikely to be worn for it. */
const MAX_SUITABLE_PENALTY = 0.06;

function getSpaceCost({ position }: PackingPiece): number {
    return SPACE_COSTS[position] ?? ACCESSORY_SPACE_COST;
}

/** Spreads a piece's space over the days that it is likely to serve, so that versatile pieces win. */
function getSpaceCostPerWear(itinerary: Itinerary, piece: PackingPiece): number {
    const maxWearCount = Math.min(MAX_EXPECTED_WEAR_COUNT, piece.garment.wearsPerWash ?? Infinity);
    let wearCount = 0;
    for (const { scorer } of itinerary.activities) {
        if (wearCount < maxWearCount && scorer.getPiecePenalty(piece) < MAX_SUITABLE_PENALTY) {
            wearCount += 1;
        }
    }
    return (
        getSpaceCost(piece) / Math.sqrt(Math.max(1, wearCount)) + getLaundryCost(itinerary, piece)
    );
}

function listActivitiesWithPiece(schedule: Schedule, piece: PackingPiece): Activity[] {
    return [...schedule.keys()].filter((activity) => schedule.get(activity)?.includes(piece));
}

/** Returns `schedule` without `piece`, or null where the outfits would lose more than its space. */
function rescheduleWithout(
    itinerary: Itinerary,
    schedule: Schedule,
    piece: PackingPiece,
    otherPieces: PackingPiece[],
): Schedule | null {
    const newSchedule = new Map(schedule);
    let loss = 0;
    for (const activity of listActivitiesWithPiece(schedule, piece)) {
        const pieces = chooseOutfit(itinerary, newSchedule, activity, otherPieces);
        if (pieces === null) {
            return null;
        }
        loss +=
            getOutfitCost(itinerary, newSchedule, activity, pieces) -
            getOutfitCost(itinerary, newSchedule, activity, schedule.get(activity) ?? []);
        if (loss > getSpaceCost(piece)) {
            return null;
        }
        newSchedule.set(activity, pieces);
    }
    return newSchedule;
}

/**
 * Extends `listedPieces` to a small set that dresses every activity: each activity pays for the
 * pieces that it adds, then each addition that the others can stand in for is dropped.
 */
export function buildCapsule(
    itinerary: Itinerary,
    listedPieces: readonly PackingPiece[],
): PackingPiece[] {
    const suitcase = new Set(listedPieces);
    const candidates = itinerary.pieces.filter(
        (piece) => suitcase.has(piece) || itinerary.addableIds.has(piece.garment.id),
    );
    const costs = new Map(
        candidates.map((piece) => [piece, getSpaceCostPerWear(itinerary, piece)]),
    );
    let schedule = createChosenSchedule(itinerary, listedPieces);
    for (const activity of listOpenActivities(itinerary, schedule)) {
        const pieces = chooseOutfit(itinerary, schedule, activity, candidates, (piece) =>
            suitcase.has(piece) ? 0 : (costs.get(piece) ?? 0),
        );
        if (pieces !== null) {
            schedule.set(activity, pieces);
            pieces.forEach((piece) => suitcase.add(piece));
        }
    }

    const additions = [...suitcase]
        .filter((piece) => !listedPieces.includes(piece))
        .map((piece) => ({ piece, activityCount: listActivitiesWithPiece(schedule, piece).length }))
        .sort((first, second) => first.activityCount - second.activityCount);
    for (const { piece } of additions) {
        const otherPieces = candidates.filter((other) => other !== piece && suitcase.has(other));
        const newSchedule = rescheduleWithout(itinerary, schedule, piece, otherPieces);
        if (newSchedule !== null) {
            schedule = newSchedule;
            suitcase.delete(piece);
        }
    }
    return candidates.filter((piece) => suitcase.has(piece));
}
