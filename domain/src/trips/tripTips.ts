import { createExplainer } from '../stylist/explanation/explainer';
import { createWriter } from '../stylist/explanation/writer';
import type { Position } from '../stylist/pieces/piece';
import type { StyledOutfit } from '../stylist/results';
import { type TripMessageId, writeTripMessage } from './messages';
import type { PackingInput } from './packingInput';
import {
    type Activity,
    createItinerary,
    type Itinerary,
    listPiecesById,
    type PackingPiece,
} from './planning/itinerary';
import { createSchedule, listOverwornPieces, type Schedule } from './planning/schedule';
import type { TripTips } from './results';

interface Tip {
    id: TripMessageId;
    piece?: PackingPiece;
    dayCount?: number;
}

const DEFAULT_TIP: Tip = { id: 'layOut' };
const REWORN_POSITIONS: readonly Position[] = ['dress', 'knit', 'bottom', 'top'];
const CREASING_POSITIONS: readonly Position[] = ['dress', 'blazer'];
const FORMAL_LEVEL = 4;
const BULKY_CLO = 0.36;

function findByPosition(
    pieces: readonly PackingPiece[],
    positions: readonly Position[],
): PackingPiece[] {
    return positions.flatMap((position) => pieces.filter((piece) => piece.position === position));
}

function listChangeTips(pieces: PackingPiece[], earlierPieces: PackingPiece[]): Tip[] {
    const newPieces = pieces.filter((piece) => !earlierPieces.includes(piece));
    const keptPieces = pieces.filter((piece) => earlierPieces.includes(piece));
    if (newPieces.length === 1) {
        return [{ id: 'changeOne', piece: newPieces[0] }];
    }
    if (newPieces.length === 0 && keptPieces.length === earlierPieces.length) {
        return [{ id: 'noChange' }];
    }
    return findByPosition(keptPieces, REWORN_POSITIONS).map((piece) => ({ id: 'keepOn', piece }));
}

function listRewearTips(itinerary: Itinerary, schedule: Schedule, activity: Activity): Tip[] {
    const { activities } = itinerary;
    const laterActivities = activities.slice(activities.indexOf(activity) + 1);
    return findByPosition(schedule.get(activity) ?? [], REWORN_POSITIONS).flatMap(
        (piece): Tip[] => {
            const activitiesWithPiece = laterActivities.filter((other) =>
                schedule.get(other)?.includes(piece),
            );
            const next = activitiesWithPiece.find(({ date }) => date > activity.date);
            if (next === undefined) {
                return activitiesWithPiece.length === 0 ? [{ id: 'lastWear', piece }] : [];
            }
            const dayCount = next.dayIndex - activity.dayIndex;
            return next.washCycleIndex === activity.washCycleIndex
                ? [{ id: dayCount === 1 ? 'againNextDay' : 'againLater', piece, dayCount }]
                : [];
        },
    );
}

/** Lists the tips that apply, those that must not be missed first. */
function listUrgentTips(itinerary: Itinerary, schedule: Schedule, activity: Activity): Tip[] {
    const { activities } = itinerary;
    const index = activities.indexOf(activity);
    const [previous, next] = [activities[index - 1], activities[index + 1]];
    const pieces = schedule.get(activity) ?? [];
    const tips = listOverwornPieces(itinerary, schedule, activity).map((piece): Tip => ({
        id: 'washFirst',
        piece,
    }));
    if (next !== undefined && next.washCycleIndex > activity.washCycleIndex) {
        tips.unshift({ id: 'laundryDay' });
    }
    if (previous?.date === activity.date) {
        tips.push(...listChangeTips(pieces, schedule.get(previous) ?? []));
    }
    const rainLayer = pieces.find(
        ({ position, isRainproof }) => position === 'outer' && isRainproof,
    );
    if (activity.typicalWeather && activity.scorer.needs.climate?.isWet && rainLayer) {
        tips.push({ id: 'typicalShower', piece: rainLayer });
    }
    return tips;
}

function listGeneralTips(itinerary: Itinerary, schedule: Schedule, activity: Activity): Tip[] {
    const { request, scorer, dayIndex } = activity;
    const pieces = schedule.get(activity) ?? [];
    const tips: Tip[] = request.occasion === 'beach' ? [{ id: 'swimwear' }] : [];
    const [bulkiestPiece] = [...pieces].sort((first, second) => second.clo - first.clo);
    if (request.occasion === 'travel' && bulkiestPiece && bulkiestPiece.clo >= BULKY_CLO) {
        tips.push({ id: 'travelBulky', piece: bulkiestPiece });
    }
    const [creasingPiece] = findByPosition(pieces, CREASING_POSITIONS);
    if (dayIndex > 0 && creasingPiece && scorer.needs.formality >= FORMAL_LEVEL) {
        tips.push({ id: 'hangUp', piece: creasingPiece });
    }
    return [...tips, ...listRewearTips(itinerary, schedule, activity)];
}

/** The stylist's weather sentences name hours, which the typical climate cannot promise. */
function explainOutfit(
    { scorer, typicalWeather }: Activity,
    pieces: PackingPiece[],
    suitcase: PackingPiece[],
): StyledOutfit {
    const outfit = createExplainer(scorer, {
        piecesById: new Map(suitcase.map((piece) => [piece.garment.id, piece])),
        usablePieces: suitcase,
        unavailablePieces: [],
    })(pieces);
    const isForecast = typicalWeather === null;
    return {
        ...outfit,
        reasons: outfit.reasons.filter(
            ({ factor }) => factor !== 'rotation' && (isForecast || factor !== 'weather'),
        ),
        gaps: outfit.gaps.filter(
            ({ kind }) => isForecast || (kind !== 'tooCold' && kind !== 'noRainLayer'),
        ),
    };
}

/** Dresses each remaining activity from the listed pieces, with reasons and a practical tip. */
export function getTripTips(input: PackingInput): TripTips {
    const itinerary = createItinerary(input);
    const suitcase = listPiecesById(itinerary, input.listedIds);
    const schedule = createSchedule(itinerary, suitcase);
    const { language } = input.context.profile;
    const writer = createWriter(input.context, suitcase);
    const lastIndexes = new Map<TripMessageId, number>();

    function writeTip(activity: Activity, index: number): string {
        // The kind of tip that was given longest ago comes first, so that days do not read alike.
        const generalTips = listGeneralTips(itinerary, schedule, activity).sort(
            (first, second) =>
                (lastIndexes.get(first.id) ?? -1) - (lastIndexes.get(second.id) ?? -1),
        );
        const [tip = DEFAULT_TIP] = [
            ...listUrgentTips(itinerary, schedule, activity),
            ...generalTips,
        ];
        lastIndexes.set(tip.id, index);
        const a = tip.piece && writer.namePiece(tip.piece);
        return writeTripMessage(language, tip.id, { a, count: `${tip.dayCount}` });
    }

    const tips = itinerary.activities.map((activity, index) => {
        const { id, date, text, request, typicalWeather } = activity;
        const pieces = schedule.get(activity);
        return {
            id,
            date,
            text,
            request,
            outfit: pieces ? explainOutfit(activity, pieces, suitcase) : null,
            tip: pieces ? writeTip(activity, index) : null,
            isTypical: typicalWeather !== null,
        };
    });
    return { tips };
}
