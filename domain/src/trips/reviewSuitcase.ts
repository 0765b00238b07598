import { findBasicShortfalls } from './planning/basicNeeds';
import { createItinerary, listPiecesById, type Itinerary } from './planning/itinerary';
import type { PackingInput } from './packingInput';
import type { Review, Warning } from './results';
import { createSchedule } from './planning/schedule';
import {
    findShortfalls,
    SHORTFALL_KINDS,
    type Shortfall,
    type ShortfallKind,
} from './planning/shortfalls';

const MAX_REMEDY_ROUND_COUNT = 3;

/** New pieces reshuffle the days, so a fix is tried out and extended until its warning is gone. */
function listRemedyIds(
    itinerary: Itinerary,
    kind: ShortfallKind,
    shortfalls: Shortfall[],
): string[] {
    const remedyIds = new Set<string>();
    let openShortfalls = shortfalls;
    for (let roundCount = 1; ; roundCount++) {
        const pieces = openShortfalls.flatMap(({ remedy }) => remedy);
        pieces.forEach(({ garment }) => remedyIds.add(garment.id));
        if (pieces.length === 0 || roundCount === MAX_REMEDY_ROUND_COUNT) {
            return [...remedyIds];
        }
        const suitcase = listPiecesById(itinerary, [...itinerary.input.listedIds, ...remedyIds]);
        openShortfalls = findShortfalls(
            itinerary,
            suitcase,
            createSchedule(itinerary, suitcase),
            kind,
        );
    }
}

function mergeShortfalls(
    itinerary: Itinerary,
    kind: ShortfallKind,
    shortfalls: Shortfall[],
): Warning[] {
    const forecastShortfalls = shortfalls.filter(({ activity }) => !activity.typicalWeather);
    // A typical day's shower is invented, so its date is never named beside real ones.
    const datedShortfalls =
        kind === 'noRainLayer' && forecastShortfalls.length > 0 ? forecastShortfalls : shortfalls;
    const warning = {
        kind,
        dates: [...new Set(datedShortfalls.map(({ activity }) => activity.date))],
        isTypical: forecastShortfalls.length === 0,
        remedyIds: listRemedyIds(itinerary, kind, shortfalls),
    };
    return shortfalls.length > 0 ? [warning] : [];
}

/** Lists what the packing list lacks or carries for nothing, most important first. */
export function reviewSuitcase(input: PackingInput): Review {
    const itinerary = createItinerary(input);
    const suitcase = listPiecesById(itinerary, input.listedIds);
    const schedule = createSchedule(itinerary, suitcase);
    const shortfalls = findShortfalls(itinerary, suitcase, schedule);
    const usedPieces = new Set([...schedule.values()].flat());
    // Until every day has an outfit, and once days have passed, "unused" would be a guess.
    const canJudgeUse =
        schedule.size === itinerary.activities.length && itinerary.daysUntilDeparture >= 0;
    const unusedPieces = suitcase.filter(
        (piece) => canJudgeUse && !piece.isAccessory && !usedPieces.has(piece),
    );
    return {
        warnings: [
            ...SHORTFALL_KINDS.flatMap((kind) =>
                mergeShortfalls(
                    itinerary,
                    kind,
                    shortfalls.filter((shortfall) => shortfall.kind === kind),
                ),
            ),
            ...findBasicShortfalls(itinerary, schedule, input.listedIds).map(
                ({ remedy, ...counts }): Warning => ({
                    ...counts,
                    kind: 'tooFewBasics',
                    remedyIds: remedy.map(({ id }) => id),
                }),
            ),
            ...unusedPieces.map(({ garment }): Warning => ({
                kind: 'unusedPiece',
                garmentId: garment.id,
            })),
        ],
    };
}
