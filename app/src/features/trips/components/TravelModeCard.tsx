import { getTripPhase } from '@lapel/domain/trips/tripDates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/core/Card';
import { ListRow } from '../../../components/core/ListRow';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/joinDetails';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useDocuments } from '../../sync/syncHooks';
import { selectTravelModeTrip } from '../../weather/weatherSelectors';
import { selectTripToUnpack } from '../tripsSelectors';
import { useTripTexts } from '../useTripTexts';
import { TravelModeSwitch } from './TravelModeSwitch';
import { UnpackOffer } from './UnpackOffer';

/** For Home: the Travel Mode trip or the one under way, else the offer to unpack, else nothing. */
export function TravelModeCard(): ReactElement | null {
    const { t } = useTranslation('trips');
    const navigation = useNavigation();
    const now = useNow();
    const { describeTiming } = useTripTexts();
    const travelModeTrip = useAppSelector((state) => selectTravelModeTrip(state, now));
    const tripToUnpack = useAppSelector((state) => selectTripToUnpack(state, now));
    const trips = useDocuments('trips');
    const trip = travelModeTrip ?? trips.find((other) => getTripPhase(other, now) === 'current');
    if (trip === undefined) {
        return tripToUnpack ? <UnpackOffer trip={tripToUnpack} /> : null;
    }
    return (
        <Card colour={travelModeTrip ? 'primaryContainer' : 'surface'} style={styles.card}>
            <ListRow
                icon="airplane"
                title={t(travelModeTrip ? 'travelMode.on' : 'travelMode.off')}
                subtitle={joinDetails([trip.destinationName, describeTiming(trip)])}
                onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
                trailing={<TravelModeSwitch trip={trip} />}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.xs },
});
