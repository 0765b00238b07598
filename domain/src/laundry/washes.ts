import { MINUTE_MS } from '../core/dates';
import { clampValue } from '../core/numbers';
import type { Garment } from '../garments/garment';
import { type GarmentsById, listLiveGarments } from '../garments/garmentsById';
import { type Change, createDocument, deleteDocument, updateDocument } from '../sync/change';
import type { LaundryLoad } from './laundryLoad';
import { createLaundryChanges } from './stateMachine';

export const DEFAULT_WASH_DURATION_MIN = 45;

/** An unconfirmed load with the pieces that are still in it. */
export interface Wash {
    load: LaundryLoad;
    garments: Garment[];
    endsAt: number;
}

/** Lists the loads in the order in which they end. A load that has lost every piece is over. */
export function listWashes(loads: readonly LaundryLoad[], garmentsById: GarmentsById): Wash[] {
    return loads
        .filter(({ finishedAt }) => finishedAt === null)
        .map((load) => ({
            load,
            garments: listLiveGarments(load.garmentIds, garmentsById).filter(
                ({ laundryLoadId }) => laundryLoadId === load.id,
            ),
            endsAt: load.startedAt + load.durationMin * MINUTE_MS,
        }))
        .filter(({ garments }) => garments.length > 0)
        .sort((a, b) => a.endsAt - b.endsAt);
}

/** Rounds up, so that 0 means that the timer has ended. */
export function getRemainingMinutes({ load, endsAt }: Wash, now: number): number {
    return clampValue(Math.ceil((endsAt - now) / MINUTE_MS), 0, load.durationMin);
}

/** Returns no change where none of `garments` is dirty. */
export function createStartWashChanges(
    garments: readonly Garment[],
    { id, startedAt, durationMin }: Pick<LaundryLoad, 'id' | 'startedAt' | 'durationMin'>,
): Change[] {
    const garmentChanges = createLaundryChanges(garments, { type: 'startWash', loadId: id });
    if (garmentChanges.length === 0) {
        return [];
    }
    const load: LaundryLoad = {
        id,
        createdAt: startedAt,
        deletedAt: null,
        garmentIds: garmentChanges.map((change) => change.id),
        startedAt,
        durationMin,
        finishedAt: null,
    };
    return [createDocument('laundryLoads', load), ...garmentChanges];
}

export function createFinishWashChanges({ load, garments }: Wash, now: number): Change[] {
    return [
        updateDocument('laundryLoads', load.id, { finishedAt: now }, { finishedAt: null }),
        ...createLaundryChanges(garments, { type: 'finishWash', loadId: load.id }),
    ];
}

export function createCancelWashChanges({ load, garments }: Wash, now: number): Change[] {
    return [
        deleteDocument('laundryLoads', load.id, now),
        ...createLaundryChanges(garments, { type: 'cancelWash', loadId: load.id }),
    ];
}
