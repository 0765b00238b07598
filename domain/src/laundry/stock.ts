import { addDaysToDate, countDaysBetween, getLocalDate, getLocalTimestamp } from '../core/dates';
import type { IsoDate } from '../core/primitives';
import type { Garment } from '../garments/garment';
import type { Wear } from '../outfits/outfit';

const STOCK_TYPES = ['socks', 'underwear', 'bra', 'tights', 'undershirt'] as const;
type StockType = (typeof STOCK_TYPES)[number];

const RATE_WINDOW_DAYS = 28;
/** Wears on fewer dates than this say nothing about a rate. */
const MIN_WEAR_DATE_COUNT = 3;
const LOW_STOCK_DAYS = 3;

export interface LowStock {
    type: StockType;
    cleanCount: number;
    /** The day on which the last clean piece is expected to be worn. */
    washByDate: IsoDate;
    /** Stays the same until the pieces are washed, so that one shortage is announced once. */
    shortageId: string;
}

interface StockInput {
    garments: readonly Garment[];
    wears: readonly Wear[];
    today: IsoDate;
    timeZone: string;
}

/** Lists one date for each wear of each piece. A piece marked worn by hand has no `Wear` record. */
function listWearDates(pieces: Garment[], { wears, today, timeZone }: StockInput): IsoDate[] {
    const startDate = addDaysToDate(today, 1 - RATE_WINDOW_DAYS);
    const startTimestamp = getLocalTimestamp(startDate, 0, timeZone);
    const recentWears = wears.filter(({ date }) => date >= startDate);
    return pieces
        .flatMap(({ id, lastWornAt }) => [
            ...new Set([
                ...recentWears
                    .filter(({ itemIds }) => itemIds.includes(id))
                    .map(({ date }) => date),
                ...(lastWornAt === null || lastWornAt < startTimestamp
                    ? []
                    : [getLocalDate(lastWornAt, timeZone)]),
            ]),
        ])
        .filter((date) => date <= today)
        .sort();
}

function findLowStock(type: StockType, input: StockInput): LowStock | null {
    const pieces = input.garments.filter((garment) => garment.type === type && !garment.isDraft);
    const dirtyPieces = pieces.filter(({ laundryState }) => laundryState === 'dirty');
    const dates = dirtyPieces.length > 0 ? listWearDates(pieces, input) : [];
    const [firstDate] = dates;
    if (firstDate === undefined || new Set(dates).size < MIN_WEAR_DATE_COUNT) {
        return null;
    }
    const isWornToday = dates.includes(input.today);
    const dayCount = countDaysBetween(firstDate, input.today) + (isWornToday ? 1 : 0);
    const cleanCount = pieces.filter(({ laundryState }) => laundryState === 'clean').length;
    const washingCount = pieces.filter(({ laundryState }) => laundryState === 'washing').length;
    const supplyDays = Math.floor(((cleanCount + washingCount) * dayCount) / dates.length);
    if (supplyDays > LOW_STOCK_DAYS) {
        return null;
    }
    const dirtySince = Math.min(...dirtyPieces.map((piece) => piece.lastWornAt ?? piece.createdAt));
    return {
        type,
        cleanCount,
        washByDate: addDaysToDate(input.today, Math.max(0, supplyDays - (isWornToday ? 0 : 1))),
        shortageId: `${type}-${dirtySince}`,
    };
}

/** Lists the basics that run out within days at the user's own wear rate, the most urgent first. */
export function listLowStock(input: StockInput): LowStock[] {
    return STOCK_TYPES.flatMap((type) => findLowStock(type, input) ?? []).sort((a, b) =>
        a.washByDate.localeCompare(b.washByDate),
    );
}
