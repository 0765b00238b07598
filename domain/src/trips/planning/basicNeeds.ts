import { isInLaundry, MAX_WEARS_PER_WASH } from '../../garments/garment';
import type { GarmentType } from '../../garments/garmentTypes';
import { listNeededTypes } from '../../laundry/basics';
import { getGroupId } from '../../wardrobe/batches';
import type { PackingGarment } from '../packingInput';
import type { Itinerary } from './itinerary';
import type { Schedule } from './schedule';

export interface BasicShortfall {
    type: GarmentType;
    requiredCount: number;
    listedCount: number;
    /** The unlisted pieces that make up as much of the difference as the wardrobe can. */
    remedy: PackingGarment[];
}

/** Everyone needs these, also a user who has not put them in the wardrobe. */
const UNIVERSAL_TYPES: readonly GarmentType[] = ['underwear', 'socks', 'swimwear'];
const NIGHTS_PER_PYJAMAS = 7;

/** Counts one piece a day until the first wash, on the days whose outfits take that type. */
function countRequiredBasics(itinerary: Itinerary, schedule: Schedule): Map<GarmentType, number> {
    const { activities, washCycleDayCount, input } = itinerary;
    const daysByType = new Map<GarmentType, Set<number>>();
    for (const activity of activities) {
        const garments = (schedule.get(activity) ?? []).map(({ garment }) => garment);
        for (const type of listNeededTypes(garments, input.garments)) {
            daysByType.set(
                type,
                (daysByType.get(type) ?? new Set<number>()).add(activity.dayIndex),
            );
        }
    }
    const counts = new Map(
        [...daysByType].map(([type, days]) => [type, Math.min(days.size, washCycleDayCount)]),
    );
    const nightCount = Math.min(washCycleDayCount, (daysByType.get('underwear')?.size ?? 1) - 1);
    counts.set('pyjamas', Math.ceil(nightCount / NIGHTS_PER_PYJAMAS));
    counts.set('swimwear', Number(activities.some(({ request }) => request.occasion === 'beach')));
    return counts;
}

export function findBasicShortfalls(
    itinerary: Itinerary,
    schedule: Schedule,
    listedIds: readonly string[],
): BasicShortfall[] {
    return [...countRequiredBasics(itinerary, schedule)].flatMap(([type, wearCount]) => {
        const owned = itinerary.input.garments.filter((garment) => garment.type === type);
        const isDaily = type !== 'pyjamas' && type !== 'swimwear';
        const wearsPerWash = Math.min(
            ...owned.map((garment) => garment.wearsPerWash ?? 1),
            MAX_WEARS_PER_WASH,
        );
        const requiredCount =
            isDaily && owned.length > 0 ? Math.ceil(wearCount / wearsPerWash) : wearCount;
        const listedCount = owned.filter(({ id }) => listedIds.includes(id)).length;
        if (listedCount >= requiredCount) {
            return [];
        }
        const remedy = owned
            .filter(({ id }) => !listedIds.includes(id) && itinerary.addableIds.has(id))
            .sort(
                (first, second) =>
                    Number(isInLaundry(first)) - Number(isInLaundry(second)) ||
                    getGroupId(first).localeCompare(getGroupId(second)) ||
                    first.id.localeCompare(second.id),
            )
            .slice(0, requiredCount - listedCount);
        return remedy.length > 0 || UNIVERSAL_TYPES.includes(type)
            ? { type, requiredCount, listedCount, remedy }
            : [];
    });
}
