import type { PackingInput } from './packingInput';
import { findBasicShortfalls } from './planning/basicNeeds';
import { createItinerary, type Itinerary, listPiecesById } from './planning/itinerary';
import { createSchedule } from './planning/schedule';
import {
    findShortfalls,
    hasShortfall,
    type Shortfall,
    SHORTFALL_KINDS,
    type ShortfallKind,
} from './planning/shortfalls';
import type { Review, Warning } from './results';

/**
 * New pieces change the schedule, so a fix is extended until the next review has no remedy left for
 * `kind`. Each round adds an unlisted piece, so the loop ends.
 */
function listRemedyIds(
    itinerary: Itinerary,
    kind: ShortfallKind,
    shortfalls: Shortfall[],
): string[] {
    const remedyIds = new Set<string>();
    let pieces = shortfalls.flatMap(({ remedy }) => remedy);
    while (pieces.length > 0) {
        pieces.forEach(({ garment }) => remedyIds.add(garment.id));
        const suitcase = listPiecesById(itinerary, [...itinerary.input.listedIds, ...remedyIds]);
        const schedule = createSchedule(itinerary, suitcase);
        const openShortfalls = hasShortfall(itinerary, schedule, kind)
            ? findShortfalls(itinerary, suitcase, schedule)
            : [];
        pieces = openShortfalls.flatMap((shortfall) =>
            shortfall.kind === kind ? shortfall.remedy : [],
        );
    }
    return [...remedyIds];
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
