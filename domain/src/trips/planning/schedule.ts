import { isInLaundry } from '../../garments/garment';
import { createLayout, type Layout } from '../../stylist/pieces/layout';
import type { Position } from '../../stylist/pieces/piece';
import { isExcluded } from '../../stylist/search/candidates';
import { getInclusionCost, isRequested } from '../../stylist/search/inclusions';
import { createWeatherFirstSearch } from '../../stylist/search/weatherFirstSearch';
import { type Activity, type Itinerary, listPiecesById, type PackingPiece } from './itinerary';

/** The outfit of each activity that has one. */
export type Schedule = Map<Activity, PackingPiece[]>;

/** Costs are in the unit of the scorer's penalties: 0.1 is about 0.8 rating points. */
const OVERWEAR_COST = 0.6;
/** For each other day that shows the piece, and for showing it two days running. */
const REPEAT_COSTS: Partial<Record<Position, readonly [perWear: number, nextDay: number]>> = {
    top: [0.02, 0.08],
    dress: [0.02, 0.1],
    knit: [0.01, 0.04],
    bottom: [0.006, 0.01],
};
/** A sweater lasts its wears per wash only over a top, which is changed daily. */
const BARE_KNIT_COST = 0.16;
/** Changing for the evening into another day's clean top takes that top from the other day. */
const SECOND_OUTFIT_COST = 0.03;
const MISSING_NAMED_PIECE_COST = 1;
/** Lets a piece that the user chose to bring win over one that is only slightly better. */
const FIRST_WEAR_BONUS = 0.02;

/** Dirty pieces are washed before departure. After it, they stay dirty until the next cycle. */
function getWearCapacity(itinerary: Itinerary, piece: PackingPiece, activity: Activity): number {
    const { wearsPerWash, wearCountSinceWash } = piece.garment;
    const isFirstCycle = activity.washCycleIndex === itinerary.activities[0]?.washCycleIndex;
    const isBeforeDeparture = itinerary.daysUntilDeparture > 0;
    if (wearsPerWash === null) {
        return Infinity;
    }
    if (!isFirstCycle || isInLaundry(piece.garment)) {
        return isFirstCycle && !isBeforeDeparture ? 0 : wearsPerWash;
    }
    const isClean = piece.garment.laundryState === 'clean';
    return Math.max(isBeforeDeparture || isClean ? 1 : 0, wearsPerWash - wearCountSinceWash);
}

/** The days of the activity's wash cycle on which other activities use each piece. */
function indexWearDays(schedule: Schedule, activity: Activity): Map<PackingPiece, Set<number>> {
    const wearDays = new Map<PackingPiece, Set<number>>();
    for (const [other, pieces] of schedule) {
        // A worn outfit is already in its garments' wear counts.
        const isCounted = !other.chosenOutfit?.isWorn || other.dayIndex === activity.dayIndex;
        if (other !== activity && other.washCycleIndex === activity.washCycleIndex && isCounted) {
            for (const piece of pieces) {
                wearDays.set(piece, (wearDays.get(piece) ?? new Set<number>()).add(other.dayIndex));
            }
        }
    }
    return wearDays;
}

/** Lists the pieces of the activity's outfit that earlier days have worn as often as they allow. */
export function listOverwornPieces(
    itinerary: Itinerary,
    schedule: Schedule,
    activity: Activity,
): PackingPiece[] {
    if (activity.chosenOutfit?.isWorn) {
        return [];
    }
    const wearDays = indexWearDays(schedule, activity);
    return (schedule.get(activity) ?? []).filter((piece) => {
        const earlierDays = [...(wearDays.get(piece) ?? [])].filter(
            (day) => day < activity.dayIndex,
        );
        return earlierDays.length >= getWearCapacity(itinerary, piece, activity);
    });
}

function createWearCost(
    itinerary: Itinerary,
    schedule: Schedule,
    activity: Activity,
): (piece: PackingPiece) => number {
    const { dayIndex } = activity;
    const wearDays = indexWearDays(schedule, activity);
    const isSecondOutfit = [...wearDays.values()].some((days) => days.has(dayIndex));
    return (piece) => {
        const days = wearDays.get(piece);
        if (days?.has(dayIndex)) {
            return 0;
        }
        const wearCount = days?.size ?? 0;
        const excessCount = wearCount + 1 - getWearCapacity(itinerary, piece, activity);
        const [perWearCost, nextDayCost] = REPEAT_COSTS[piece.position] ?? [0, 0];
        const isAdjacent = days?.has(dayIndex - 1) || days?.has(dayIndex + 1);
        return (
            (excessCount > 0 ? OVERWEAR_COST * (1 + 0.1 * excessCount) : 0) +
            perWearCost * wearCount +
            (isAdjacent ? nextDayCost : 0) +
            (isSecondOutfit && piece.position === 'top' ? SECOND_OUTFIT_COST : 0)
        );
    };
}

/** The cost of leaving out what the plan asks for by name, type or colour. */
export function getPlanCost({ request }: Activity, { pieces }: Pick<Layout, 'pieces'>): number {
    const missingIds = request.includeGarmentIds.filter(
        (id) => !pieces.some(({ garment }) => garment.id === id),
    );
    return getInclusionCost(pieces, request) + MISSING_NAMED_PIECE_COST * missingIds.length;
}

function hasBareKnit({ knit, top, dress }: Layout): boolean {
    return knit !== null && top === null && dress === null;
}

function getLayoutCost(activity: Activity, layout: Layout): number {
    return getPlanCost(activity, layout) + (hasBareKnit(layout) ? BARE_KNIT_COST : 0);
}

/** Returns what `pieces` cost as the outfit of `activity`, given the rest of `schedule`. */
export function getOutfitCost(
    itinerary: Itinerary,
    schedule: Schedule,
    activity: Activity,
    pieces: readonly PackingPiece[],
): number {
    const getWearCost = createWearCost(itinerary, schedule, activity);
    const layout = createLayout(pieces);
    return pieces.reduce(
        (sum, piece) => sum + getWearCost(piece),
        activity.scorer.getPenalty(layout) + getLayoutCost(activity, layout),
    );
}

/** Searches `candidates` for the best outfit that leaves the rest of `schedule` its clean pieces. */
export function chooseOutfit(
    itinerary: Itinerary,
    schedule: Schedule,
    activity: Activity,
    candidates: readonly PackingPiece[],
    getExtraCost: (piece: PackingPiece) => number = () => 0,
): PackingPiece[] | null {
    const { scorer, request } = activity;
    const getWearCost = createWearCost(itinerary, schedule, activity);
    const allowedPieces = candidates.filter((piece) => !isExcluded(piece, request));
    const costs = new Map(
        allowedPieces.map((piece) => [piece, getWearCost(piece) + getExtraCost(piece)]),
    );
    const searchOutfit = createWeatherFirstSearch(scorer, allowedPieces, {
        isQuick: true,
        getPieceCost: (piece) => costs.get(piece) ?? 0,
        getOutfitCost: (layout) => getLayoutCost(activity, layout),
        isPreferred: (piece) =>
            isRequested(piece, request) || request.includeGarmentIds.includes(piece.garment.id),
    });
    return searchOutfit()?.pieces ?? null;
}

/** Starts a schedule with the outfits that the user wore, or chose from pieces still listed. */
export function createChosenSchedule(
    itinerary: Itinerary,
    suitcase: readonly PackingPiece[],
): Schedule {
    const schedule: Schedule = new Map();
    for (const activity of itinerary.activities) {
        const { itemIds = [], isWorn = false } = activity.chosenOutfit ?? {};
        const pieces = itemIds.length > 0 ? listPiecesById(itinerary, itemIds) : [];
        const isIntact =
            pieces.length === itemIds.length && pieces.every((piece) => suitcase.includes(piece));
        if (pieces.length > 0 && (isWorn || isIntact)) {
            schedule.set(activity, pieces);
        }
    }
    return schedule;
}

/** The strictest dress codes choose first, or an ordinary day would use up the only shirt. */
export function listOpenActivities(itinerary: Itinerary, chosenSchedule: Schedule): Activity[] {
    const getStrictness = ({ scorer, request }: Activity): number =>
        Math.round(2 * Math.abs(scorer.needs.dressCode.formality - 2.4)) +
        10 * (request.includeGarmentIds.length + request.includeTypes.length);
    return itinerary.activities
        .filter((activity) => !chosenSchedule.has(activity))
        .sort((first, second) => getStrictness(second) - getStrictness(first));
}

/** Dresses every activity from `suitcase`. The same pieces always give the same schedule. */
export function createSchedule(itinerary: Itinerary, suitcase: readonly PackingPiece[]): Schedule {
    const schedule = createChosenSchedule(itinerary, suitcase);
    for (const activity of listOpenActivities(itinerary, schedule)) {
        const usedPieces = new Set([...schedule.values()].flat());
        const pieces = chooseOutfit(itinerary, schedule, activity, suitcase, (piece) =>
            usedPieces.has(piece) || piece.position === 'top' ? 0 : -FIRST_WEAR_BONUS,
        );
        if (pieces !== null) {
            schedule.set(activity, pieces);
        }
    }
    return schedule;
}
