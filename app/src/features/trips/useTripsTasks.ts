import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addNotification } from '../notifications/notificationsThunks';
import { useProfile } from '../sync/syncHooks';
import { commitChanges } from '../sync/syncThunks';
import { selectTravelModeTrip } from '../weather/weatherSelectors';
import { selectPackingReminders, syncPackingReminders } from './reminderThunks';
import { selectTripToUnpack } from './tripsSelectors';
import { createTravelModeOffChange, getUnpackNotificationId } from './tripThunks';

function usePackingReminders(now: number): void {
    const dispatch = useAppDispatch();
    // A string, so that the native calls are repeated only when a reminder changes or falls due.
    const remindersKey = useAppSelector((state) =>
        selectPackingReminders(state, now)
            .map(({ dueAt, content }) => [content.id, content.title, dueAt, dueAt <= now])
            .join(),
    );
    // A failed run is repeated at the next launch.
    useEffect(
        () => void Promise.allSettled([dispatch(syncPackingReminders())]),
        [dispatch, remindersKey],
    );
}

/** Reminds the user to pack, turns Travel Mode off after its trip, and offers to unpack. */
export function useTripsTasks(): void {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const now = useNow();
    const { travelModeTripId } = useProfile();
    const isTravelling = useAppSelector((state) => selectTravelModeTrip(state, now) !== null);
    const tripToUnpack = useAppSelector((state) => selectTripToUnpack(state, now));
    usePackingReminders(now);

    useEffect(() => {
        if (travelModeTripId !== null && !isTravelling) {
            dispatch(commitChanges([createTravelModeOffChange(travelModeTripId)]));
        }
    }, [dispatch, travelModeTripId, isTravelling]);

    useEffect(() => {
        if (tripToUnpack !== undefined) {
            dispatch(
                addNotification({
                    id: getUnpackNotificationId(tripToUnpack.id),
                    title: t('unpack.offerTitle', { name: tripToUnpack.destinationName }),
                    body: t('unpack.offerMessage'),
                    target: { screen: 'trip', id: tripToUnpack.id },
                }),
            );
        }
    }, [dispatch, t, tripToUnpack]);
}
