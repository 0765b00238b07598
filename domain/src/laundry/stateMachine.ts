import { getLocalDate, getLocalTimestamp } from '../core/dates';
import type { LaundryState } from '../garments/attributes';
import type { Garment } from '../garments/garment';
import { type Change, updateDocument } from '../sync/change';

export type LaundryEvent =
    /** Applies to a clean piece, and to one that is still being worn. */
    | { type: 'wear'; timestamp: number }
    /** A wear that is logged too late to say anything about the piece's present state. */
    | { type: 'logPastWear'; timestamp: number }
    | { type: 'startWash'; loadId: string }
    | { type: 'finishWash'; loadId: string }
    | { type: 'cancelWash'; loadId: string }
    /** Back in the wardrobe unwashed, so the wear count is kept. */
    | { type: 'putBack' }
    /** A correction by hand, allowed from every other state. */
    | { type: 'setState'; state: LaundryState; timestamp: number };

const WASHED = { laundryState: 'clean', laundryLoadId: null, wearCountSinceWash: 0 } as const;

function getWornFields(garment: Garment, timestamp: number): Partial<Garment> {
    return {
        laundryState: 'worn',
        laundryLoadId: null,
        wearCountSinceWash: garment.wearCountSinceWash + 1,
        lastWornAt: Math.max(timestamp, garment.lastWornAt ?? 0),
    };
}

function getCorrectedFields(
    garment: Garment,
    state: LaundryState,
    timestamp: number,
): Partial<Garment> {
    if (state === 'worn') {
        return getWornFields(garment, timestamp);
    }
    if (state === 'clean' && garment.laundryState !== 'worn') {
        return WASHED;
    }
    return { laundryState: state, laundryLoadId: null };
}

/** Returns the fields that `event` changes, or null where it does not apply to the garment. */
function getTransitionFields(garment: Garment, event: LaundryEvent): Partial<Garment> | null {
    const state = garment.laundryState;
    switch (event.type) {
        case 'wear':
            return state === 'clean' || state === 'worn'
                ? {
                      ...getWornFields(garment, event.timestamp),
                      laundryState: garment.isBasic ? 'dirty' : 'worn',
                  }
                : null;
        case 'logPastWear':
            return event.timestamp > (garment.lastWornAt ?? 0)
                ? { lastWornAt: event.timestamp }
                : null;
        case 'startWash':
            return state === 'dirty'
                ? { laundryState: 'washing', laundryLoadId: event.loadId }
                : null;
        case 'finishWash':
            return garment.laundryLoadId === event.loadId ? WASHED : null;
        case 'cancelWash':
            return garment.laundryLoadId === event.loadId
                ? { laundryState: 'dirty', laundryLoadId: null }
                : null;
        case 'putBack':
            return state === 'worn' ? { laundryState: 'clean' } : null;
        case 'setState':
            return state === event.state
                ? null
                : getCorrectedFields(garment, event.state, event.timestamp);
    }
}

/**
 * Returns one change for each garment that `event` applies to. A change carries the state that it
 * expects, so it is skipped if another phone has moved or deleted the garment in the meantime.
 */
export function createLaundryChanges(garments: readonly Garment[], event: LaundryEvent): Change[] {
    return garments.flatMap((garment) => {
        const fields = garment.deletedAt === null ? getTransitionFields(garment, event) : null;
        if (fields === null) {
            return [];
        }
        const { laundryState, laundryLoadId } = garment;
        return updateDocument('garments', garment.id, fields, {
            laundryState,
            laundryLoadId,
            deletedAt: null,
        });
    });
}

/** A basic that was marked worn by hand becomes dirty at the next midnight in `timeZone`. */
export function createMidnightChanges(
    garments: readonly Garment[],
    now: number,
    timeZone: string,
): Change[] {
    const midnight = getLocalTimestamp(getLocalDate(now, timeZone), 0, timeZone);
    const overdueBasics = garments.filter(
        ({ isBasic, laundryState, lastWornAt }) =>
            isBasic && laundryState === 'worn' && (lastWornAt ?? 0) < midnight,
    );
    return createLaundryChanges(overdueBasics, {
        type: 'setState',
        state: 'dirty',
        timestamp: now,
    });
}

export function isDueForWash({ wearsPerWash, wearCountSinceWash }: Garment): boolean {
    return wearsPerWash !== null && wearCountSinceWash >= wearsPerWash;
}

/** Sends the pieces in `washIds` to Dirty, whatever their state, and puts the other worn pieces back. */
export function createWashOrPutBackChanges(
    garments: readonly Garment[],
    washIds: readonly string[],
    timestamp: number,
): Change[] {
    return garments.flatMap((garment) =>
        createLaundryChanges(
            [garment],
            washIds.includes(garment.id)
                ? { type: 'setState', state: 'dirty', timestamp }
                : { type: 'putBack' },
        ),
    );
}

/** `createWashOrPutBackChanges` for the pieces that are still worn. */
export function createSortingChanges(
    garments: readonly Garment[],
    washIds: readonly string[],
    timestamp: number,
): Change[] {
    const wornGarments = garments.filter(({ laundryState }) => laundryState === 'worn');
    return createWashOrPutBackChanges(wornGarments, washIds, timestamp);
}
