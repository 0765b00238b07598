import type { SuggestedOutfit } from '@lapel/domain/contracts/outfits';
import { addDaysToDate, countDaysBetween } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { EMPTY_REQUEST, type OutfitRequest } from '@lapel/domain/requests/outfitRequest';
import type { WearWeather } from '@lapel/domain/stylist/results';

/** What the user asked for. The engine's input adds the wardrobe and the context. */
export interface OutfitQuery {
    text: string;
    /** The parsed `text`, with the user's corrections. */
    request: OutfitRequest;
    pinnedIds: string[];
    /** Whether `pinnedIds` are the suitcase of Travel Mode rather than a quick prompt's pieces. */
    isPackedSet: boolean;
    isFilledFromWardrobe: boolean;
    lockedIds: string[];
    shownOutfits: string[][];
}

export const EMPTY_QUERY: OutfitQuery = {
    text: '',
    request: EMPTY_REQUEST,
    pinnedIds: [],
    isPackedSet: false,
    isFilledFromWardrobe: false,
    lockedIds: [],
    shownOutfits: [],
};

/** An answered query. It stays on the phone; an outfit becomes a document once it is used. */
export interface Suggestion {
    kind: 'outfits';
    id: string;
    createdAt: number;
    /** The phone's date at `createdAt`. */
    date: IsoDate;
    /** `swap` is a stored outfit with one piece replaced. */
    origin: 'server' | 'offline' | 'daily' | 'swap';
    query: OutfitQuery;
    outfits: SuggestedOutfit[];
    weather: WearWeather | null;
}

/** The date that the outfits are meant for. */
export function getWearDate({ date, query, weather }: Suggestion): IsoDate {
    return weather?.date ?? addDaysToDate(date, query.request.dayOffset ?? 0);
}

/** Counts the request's `dayOffset` from `today`: yesterday's "tomorrow" becomes today. */
export function rebaseSuggestion(suggestion: Suggestion, today: IsoDate): Suggestion {
    const { date, query } = suggestion;
    if (query.request.dayOffset === null || date >= today) {
        return suggestion;
    }
    const dayOffset = Math.max(0, query.request.dayOffset - countDaysBetween(date, today));
    return { ...suggestion, query: { ...query, request: { ...query.request, dayOffset } } };
}

export function toOutfitDocument(suggestion: Suggestion, outfit: SuggestedOutfit): Outfit {
    const { id, itemIds, headline, reasons, rating } = outfit;
    return {
        id,
        createdAt: suggestion.createdAt,
        deletedAt: null,
        itemIds,
        source: 'request',
        promptText: suggestion.query.text || null,
        occasion: suggestion.query.request.occasion,
        headline,
        reasons,
        rating,
        status: 'suggested',
        wornAt: null,
    };
}
