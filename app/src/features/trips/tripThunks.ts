import type { Garment } from '@lapel/domain/garments/garment';
import { PROFILE_ID } from '@lapel/domain/profile/profile';
import {
    type Change,
    createDocument,
    deleteDocument,
    updateDocument,
} from '@lapel/domain/sync/change';
import type { Trip } from '@lapel/domain/trips/trip';
import { toTripFields, type TripForm } from '@lapel/domain/trips/tripForm';
import { createUnpackingChanges } from '@lapel/domain/trips/unpacking';

import { createId } from '../../store/createId';
import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { markNotificationsRead } from '../notifications/notificationsThunks';
import { selectProfile } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';
import { selectChosenOutfits, selectTripItems } from './tripsSelectors';
import { tripClosed } from './tripsSlice';

/** Worn outfits stay in the history. */
function createOutfitDeletions(
    state: RootState,
    tripId: string,
    dates: string[],
    now: number,
): Change[] {
    return selectChosenOutfits(state, tripId, dates)
        .filter(({ status }) => status === 'suggested')
        .map(({ id }) => deleteDocument('outfits', id, now));
}

/** Returns the trip's id. Only changed fields are written, so that two phones' edits merge. */
export function saveTrip(form: TripForm, trip: Trip | undefined): AppThunk<string> {
    return (dispatch, getState, { services }) => {
        const now = services.clock.now();
        const fields = toTripFields(form, trip?.days ?? {});
        if (trip === undefined) {
            const newTrip = { id: createId(), createdAt: now, deletedAt: null, unpackedAt: null };
            dispatch(commitChanges([createDocument('trips', { ...newTrip, ...fields })]));
            return newTrip.id;
        }
        const changedDates = Object.keys({ ...trip.days, ...fields.days }).filter(
            (date) => fields.days[date] !== trip.days[date],
        );
        const { days, ...otherFields } = fields;
        const changedFields = Object.entries(otherFields).filter(
            ([key, value]) => trip[key as keyof Trip] !== value,
        );
        // The two dates go together, or two phones could produce an end before the start.
        const { startDate, endDate } = fields;
        dispatch(
            commitChanges([
                updateDocument('trips', trip.id, {
                    ...Object.fromEntries(changedFields),
                    ...(endDate > trip.endDate && { unpackedAt: null }),
                    ...(changedDates.length > 0 && { days, startDate, endDate }),
                }),
                ...createOutfitDeletions(getState(), trip.id, changedDates, now),
            ]),
        );
        return trip.id;
    };
}

/** Skipped if another phone has since turned Travel Mode on for a different trip. */
export function createTravelModeOffChange(tripId: string): Change {
    return updateDocument(
        'profiles',
        PROFILE_ID,
        { travelModeTripId: null },
        { travelModeTripId: tripId },
    );
}

export function deleteTrip(trip: Trip): AppThunk {
    return (dispatch, getState, { services }) => {
        const state = getState();
        const now = services.clock.now();
        const isTravelModeOn = selectProfile(state).travelModeTripId === trip.id;
        dispatch(
            commitChanges([
                deleteDocument('trips', trip.id, now),
                ...(isTravelModeOn ? [createTravelModeOffChange(trip.id)] : []),
                ...selectTripItems(state, trip.id)
                    .filter(({ deletedAt }) => deletedAt === null)
                    .map(({ id }) => deleteDocument('packingItems', id, now)),
                ...createOutfitDeletions(state, trip.id, Object.keys(trip.days), now),
            ]),
        );
        dispatch(tripClosed({ tripId: trip.id }));
    };
}

export function getUnpackNotificationId(tripId: string): string {
    return `unpack-${tripId}`;
}

/** With no `garments`, it only dismisses the offer. Returns the changes that undo it. */
export function unpackTrip(
    tripId: string,
    garments: readonly Garment[],
    washIds: readonly string[],
): AppThunk<Change[]> {
    return (dispatch, _getState, { services }) => {
        dispatch(tripClosed({ tripId }));
        dispatch(markNotificationsRead([getUnpackNotificationId(tripId)]));
        const now = services.clock.now();
        return dispatch(commitChanges(createUnpackingChanges(tripId, garments, washIds, now)));
    };
}
