import { addDaysToDate, countDaysBetween, getLocalDate, getLocalTimestamp } from '../core/dates';
import { MAX_OUTFIT_ITEM_COUNT } from '../core/limits';
import type { IsoDate } from '../core/primitives';
import { type Garment, isAvailable } from '../garments/garment';
import { type GarmentsById, listLiveGarments } from '../garments/garmentsById';
import type { Outfit, Wear } from '../outfits/outfit';
import { type Change, createDocument, updateDocument } from '../sync/change';
import { createLaundryChanges } from './stateMachine';

/** A wear that is logged later than this may have been followed by a wash, so it moves nothing. */
const MAX_LAUNDRY_DELAY_DAYS = 1;
/** The question names the weekday, which on the seventh day would be today's. */
const MAX_REVIEW_AGE_DAYS = 6;
const PAST_WEAR_HOUR = 12;

export function getWearId(outfitId: string, date: IsoDate): string {
    return `${outfitId}_${date}`;
}

/**
 * Lists the pieces that stop `outfit` from being worn now, deleted ones included. A new suggestion
 * promised clean pieces. A saved, earlier or trip outfit also takes those that are being worn.
 */
export function listUnavailablePieces(outfit: Outfit, garmentsById: GarmentsById): Garment[] {
    const isRewearAllowed = outfit.status !== 'suggested' || outfit.source === 'trip';
    return outfit.itemIds
        .flatMap((id) => garmentsById[id] ?? [])
        .filter((garment) => {
            const isRewearable = garment.laundryState === 'worn' && garment.deletedAt === null;
            return !isAvailable(garment) && !(isRewearAllowed && isRewearable);
        });
}

export interface WearInput {
    outfit: Outfit;
    /** False for a suggestion that exists only on the phone. */
    isOutfitStored: boolean;
    pieces: readonly Garment[];
    basics: readonly Garment[];
    date: IsoDate;
    now: number;
    timeZone: string;
}

/** Returns the changes of one Wear action: the outfit, its `Wear` record and its garments. */
export function createWearChanges(input: WearInput): Change[] {
    const { outfit, pieces, basics, date, now, timeZone } = input;
    const delayDays = countDaysBetween(date, getLocalDate(now, timeZone));
    const isHistoryOnly = delayDays > MAX_LAUNDRY_DELAY_DAYS;
    const timestamp = delayDays > 0 ? getLocalTimestamp(date, PAST_WEAR_HOUR, timeZone) : now;
    const garments = [...new Set([...pieces, ...(isHistoryOnly ? [] : basics)])];
    const itemIds = [...new Set([...outfit.itemIds, ...garments.map(({ id }) => id)])];
    const outfitFields: Partial<Outfit> = {
        wornAt: Math.max(timestamp, outfit.wornAt ?? 0),
        ...(outfit.status !== 'saved' && { status: 'worn' }),
    };
    return [
        input.isOutfitStored
            ? updateDocument('outfits', outfit.id, outfitFields)
            : createDocument('outfits', { ...outfit, ...outfitFields }),
        createDocument('wears', {
            id: getWearId(outfit.id, date),
            createdAt: now,
            deletedAt: null,
            outfitId: outfit.id,
            date,
            itemIds: itemIds.slice(0, MAX_OUTFIT_ITEM_COUNT),
            reviewedAt: isHistoryOnly ? now : null,
        }),
        ...createLaundryChanges(garments, {
            type: isHistoryOnly ? 'logPastWear' : 'wear',
            timestamp,
        }),
    ];
}

export interface WearReview {
    wear: Wear;
    /** The pieces that are still being worn and belong to no later outfit. */
    pieces: Garment[];
}

function listPiecesToSort(
    wear: Wear,
    wears: readonly Wear[],
    garmentsById: GarmentsById,
): Garment[] {
    const laterIds = new Set(
        wears.filter(({ date }) => date > wear.date).flatMap(({ itemIds }) => itemIds),
    );
    return listLiveGarments(wear.itemIds, garmentsById).filter(
        ({ id, laundryState }) => laundryState === 'worn' && !laterIds.has(id),
    );
}

/**
 * Finds the latest wear of the past week that the user has not been asked about. A wear from
 * before the last day with an outfit qualifies only while it has pieces to sort.
 */
export function findWearReview(
    wears: readonly Wear[],
    garmentsById: GarmentsById,
    today: IsoDate,
): WearReview | null {
    const earliestDate = addDaysToDate(today, -MAX_REVIEW_AGE_DAYS);
    const recentWears = wears.filter(({ date }) => date >= earliestDate);
    const pastWears = recentWears
        .filter(({ date }) => date < today)
        .sort((a, b) => b.date.localeCompare(a.date) || b.createdAt - a.createdAt);
    const review = pastWears
        .filter(({ reviewedAt }) => reviewedAt === null)
        .map((wear) => ({ wear, pieces: listPiecesToSort(wear, recentWears, garmentsById) }))
        .find(({ wear, pieces }) => pieces.length > 0 || wear.date === pastWears[0]?.date);
    return review ?? null;
}
