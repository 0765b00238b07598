import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addNotification } from '../notifications/notificationsThunks';
import { useProfile } from '../sync/syncHooks';
import { commitChanges } from '../sync/syncThunks';
import { selectTravelModeTrip } from '../weather/weatherSelectors';
import { selectTripToUnpack } from './tripsSelectors';
import { createTravelModeOffChange } from './tripThunks';

/** Turns Travel Mode off once its trip is over or gone, and announces the offer to unpack. */
export function useTripsTasks(): void {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const now = useNow();
    const { travelModeTripId } = useProfile();
    const isTravelling = useAppSelector((state) => selectTravelModeTrip(state, now) !== null);
    const tripToUnpack = useAppSelector((state) => selectTripToUnpack(state, now));

    useEffect(() => {
        if (travelModeTripId !== null && !isTravelling) {
            dispatch(commitChanges([createTravelModeOffChange(travelModeTripId)]));
        }
    }, [dispatch, travelModeTripId, isTravelling]);

    useEffect(() => {
        if (tripToUnpack !== undefined) {
            dispatch(
                addNotification({
                    id: `unpack-${tripToUnpack.id}`,
                    title: t('unpack.offerTitle', { name: tripToUnpack.destinationName }),
                    body: t('unpack.offerMessage'),
                    target: { screen: 'trip', id: tripToUnpack.id },
                }),
            );
        }
    }, [dispatch, t, tripToUnpack]);
}
