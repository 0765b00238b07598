import { countDaysBetween, getLocalDate, getLocalTimestamp } from '../../core/dates';
import type { IsoDate } from '../../core/primitives';
import { isInWardrobe } from '../../garments/garment';
import type { StylistContext } from '../../stylist/context';
import { getWearForecast } from '../../stylist/needs/wearForecast';
import { type Piece, preparePieces } from '../../stylist/pieces/piece';
import { createScorer, type Scorer } from '../../stylist/scoring/scorer';
import { getGroupId } from '../../wardrobe/batches';
import {
    createTypicalHours,
    getTypicalWeather,
    SNOW_TEMP_C,
    type TypicalWeather,
} from '../climate';
import type { ActivityInput, PackingGarment, PackingInput } from '../packingInput';
import { countTripDays, isBeyondForecast } from '../tripDates';

export type PackingPiece = Piece<PackingGarment>;

export interface Activity extends ActivityInput {
    /** Days after the trip's start. */
    dayIndex: number;
    /** Everything is clean again at the start of each cycle. */
    washCycleIndex: number;
    scorer: Scorer;
    /** Null where the scorer reads a real forecast. */
    typicalWeather: TypicalWeather | null;
}

/** A packing input, prepared for the search. */
export interface Itinerary {
    input: PackingInput;
    activities: Activity[];
    /** In id order, so that results do not depend on the order of the input. */
    pieces: PackingPiece[];
    /** The garments that may be added to the list. */
    addableIds: ReadonlySet<string>;
    washCycleDayCount: number;
    /** Negative once the trip is under way. */
    daysUntilDeparture: number;
}

/** A longer trip is packed for equal cycles with a wash between them. */
const MAX_WASH_CYCLE_DAY_COUNT = 14;
/** Where rain is common, some days get a shower, so that a rain layer is packed but not worn daily. */
const SHOWER_INTERVAL_DAYS = 4;

/** Each day is scored from its own midnight, so that the time of the call changes nothing. */
function createDayContext(context: StylistContext, date: IsoDate): StylistContext {
    return { ...context, now: getLocalTimestamp(date, 0, context.timeZone) };
}

/** Removing one piece of a batch also rules out its identical pieces. */
function listAddableIds({ garments, removedIds }: PackingInput): Set<string> {
    const removedGroupIds = new Set(
        garments.filter(({ id }) => removedIds.includes(id)).map(getGroupId),
    );
    return new Set(
        garments.filter((garment) => !removedGroupIds.has(getGroupId(garment))).map(({ id }) => id),
    );
}

export function createItinerary(input: PackingInput): Itinerary {
    const { garments, context, trip, climateClass } = input;
    const today = getLocalDate(context.now, context.timeZone);
    const dayCount = Math.max(1, countTripDays(trip));
    const washCycleDayCount = Math.ceil(dayCount / Math.ceil(dayCount / MAX_WASH_CYCLE_DAY_COUNT));
    let firstTypicalDayIndex: number | undefined;

    function prepareActivity(activity: ActivityInput): Activity {
        const { date, request } = activity;
        const dayIndex = countDaysBetween(trip.startDate, date);
        const dayContext = createDayContext(context, date);
        const hasForecast =
            !isBeyondForecast(date, today) && getWearForecast(dayContext, request) !== null;
        const typicalWeather = hasForecast ? null : getTypicalWeather(climateClass, trip, date);
        if (typicalWeather !== null) {
            firstTypicalDayIndex ??= dayIndex;
            dayContext.hours = createTypicalHours(typicalWeather, {
                date,
                timeZone: context.timeZone,
                hasShower:
                    typicalWeather.precipitation === 'frequent' &&
                    typicalWeather.maxTempC > SNOW_TEMP_C &&
                    (dayIndex - firstTypicalDayIndex) % SHOWER_INTERVAL_DAYS === 0,
            });
        }
        return {
            ...activity,
            dayIndex,
            washCycleIndex: Math.floor(dayIndex / washCycleDayCount),
            scorer: createScorer(dayContext, request),
            typicalWeather,
        };
    }

    return {
        input,
        activities: input.activities.map(prepareActivity),
        pieces: preparePieces(
            garments.filter(isInWardrobe).sort((first, second) => (first.id < second.id ? -1 : 1)),
        ),
        addableIds: listAddableIds(input),
        washCycleDayCount,
        daysUntilDeparture: countDaysBetween(today, trip.startDate),
    };
}

export function listPiecesById(
    { pieces }: Itinerary,
    garmentIds: Iterable<string>,
): PackingPiece[] {
    const ids = new Set(garmentIds);
    return pieces.filter(({ garment }) => ids.has(garment.id));
}
