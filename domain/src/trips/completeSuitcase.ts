import type { PackingInput } from './packingInput';
import { findBasicShortfalls } from './planning/basicNeeds';
import { buildCapsule } from './planning/capsule';
import {
    createItinerary,
    type Itinerary,
    listPiecesById,
    type PackingPiece,
} from './planning/itinerary';
import { createSchedule, type Schedule } from './planning/schedule';
import { findShortfalls } from './planning/shortfalls';
import type { Completion } from './results';

interface Packing {
    suitcase: PackingPiece[];
    schedule: Schedule;
}

/** Dropping and adding pieces can alternate for ever, so after these rounds pieces are only added. */
const MAX_TRIMMING_ROUND_COUNT = 6;

function listRemedies(itinerary: Itinerary, { suitcase, schedule }: Packing): PackingPiece[] {
    return findShortfalls(itinerary, suitcase, schedule).flatMap(({ remedy }) => remedy);
}

/**
 * Ends only on a suitcase for which the review's own check finds no remedy. That makes a second
 * completion a no-op, and leaves the review no gap that the wardrobe could fill.
 */
function findStablePacking(itinerary: Itinerary, listedPieces: PackingPiece[]): Packing {
    let suitcase = buildCapsule(itinerary, listedPieces);
    for (let roundIndex = 0; ; roundIndex++) {
        const schedule = createSchedule(itinerary, suitcase);
        const keptPieces = new Set([...listedPieces, ...[...schedule.values()].flat()]);
        const remedies = listRemedies(itinerary, { suitcase, schedule });
        const isTrimming = roundIndex < MAX_TRIMMING_ROUND_COUNT;
        const nextPieces = new Set([
            ...suitcase.filter((piece) => !isTrimming || keptPieces.has(piece)),
            ...remedies,
        ]);
        if (remedies.length === 0 && nextPieces.size === suitcase.length) {
            return { suitcase, schedule };
        }
        suitcase = itinerary.pieces.filter((piece) => nextPieces.has(piece));
    }
}

/** Chooses the fewest pieces to add so that the list dresses every remaining day. */
export function completeSuitcase(input: PackingInput): Completion {
    const itinerary = createItinerary(input);
    const listedPieces = listPiecesById(itinerary, input.listedIds);
    const listed = { suitcase: listedPieces, schedule: createSchedule(itinerary, listedPieces) };
    const isStable = listed.schedule.size > 0 && listRemedies(itinerary, listed).length === 0;
    const { suitcase, schedule } = isStable ? listed : findStablePacking(itinerary, listedPieces);
    const pieces = suitcase
        .filter((piece) => !listedPieces.includes(piece))
        .map((piece) => {
            const activitiesWithPiece = itinerary.activities.filter((activity) =>
                schedule.get(activity)?.includes(piece),
            );
            return {
                garmentId: piece.garment.id,
                dates: [...new Set(activitiesWithPiece.map(({ date }) => date))],
            };
        });
    const basics = findBasicShortfalls(itinerary, schedule, input.listedIds)
        .flatMap(({ remedy }) => remedy)
        .map(({ id }) => ({ garmentId: id, dates: [] }));
    return { additions: [...pieces, ...basics] };
}
