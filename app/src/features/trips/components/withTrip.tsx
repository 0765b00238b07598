import type { Trip } from '@lapel/domain/trips/trip';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { useDocument } from '../../sync/syncHooks';

interface TripRouteProps {
    route: { params: { tripId: string } };
}

/** Hands a screen the trip of its route, which another phone can delete at any time. */
export function withTrip(
    TripView: ComponentType<{ trip: Trip }>,
): (props: TripRouteProps) => ReactElement {
    return function TripRoute({ route }): ReactElement {
        const { t } = useTranslation('trips');
        const navigation = useNavigation();
        const trip = useDocument('trips', route.params.tripId);
        if (trip !== undefined) {
            return <TripView key={trip.id} trip={trip} />;
        }
        return (
            <Screen header={<StackHeader />}>
                <StateView
                    artwork="bag-suitcase-off-outline"
                    title={t('missing.title')}
                    action={{
                        label: t('missing.action'),
                        onPress: () =>
                            navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true }),
                    }}
                />
            </Screen>
        );
    };
}
