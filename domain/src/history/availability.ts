import type { GarmentsById } from '../garments/garmentsById';
import { listUnavailablePieces } from '../laundry/wear';
import type { Outfit } from '../outfits/outfit';

interface Availability {
    /** `removed` outranks `inLaundry`, because a wash does not resolve it. */
    status: 'ready' | 'inLaundry' | 'removed';
    /** The number of pieces that have this status; 0 when the outfit is ready. */
    count: number;
}

export function getAvailability(outfit: Outfit, garmentsById: GarmentsById): Availability {
    const removedCount = outfit.itemIds.filter((id) => garmentsById[id]?.deletedAt !== null).length;
    if (removedCount > 0) {
        return { status: 'removed', count: removedCount };
    }
    const count = listUnavailablePieces(outfit, garmentsById).length;
    return { status: count > 0 ? 'inLaundry' : 'ready', count };
}
