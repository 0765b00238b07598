import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';

import type { PushLink } from '../../services/Push';
import { useAppDispatch } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectDocument } from '../sync/syncSelectors';
import { markNotificationsRead } from './notificationsThunks';

/** A notification about a trip that has been deleted opens the list of trips. */
const TABS_BY_SCREEN = {
    home: 'Home',
    wardrobe: 'Wardrobe',
    laundry: 'Laundry',
    trip: 'Trips',
} as const;

/** Returns a function that marks a notification read and opens the screen that it is about. */
export function useOpenNotification(): (link: PushLink) => void {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const store = useStore<RootState>();
    return useCallback(
        ({ id, target }) => {
            dispatch(markNotificationsRead([id]));
            const trip = target.id && selectDocument(store.getState(), 'trips', target.id);
            if (target.screen === 'plan') {
                navigation.navigate('Paywall');
            } else if (target.screen === 'trip' && trip) {
                navigation.navigate('Trip', { tripId: trip.id });
            } else {
                navigation.navigate(
                    'Tabs',
                    { screen: TABS_BY_SCREEN[target.screen] },
                    { pop: true },
                );
            }
        },
        [navigation, dispatch, store],
    );
}
