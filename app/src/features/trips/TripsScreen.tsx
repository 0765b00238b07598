import type { Trip } from '@lapel/domain/trips/trip';
import { getTripPhase, type TripPhase } from '@lapel/domain/trips/tripDates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '../../components/core/Header';
import { IconButton } from '../../components/core/IconButton';
import { ListRow } from '../../components/core/ListRow';
import { Screen } from '../../components/core/Screen';
import { SectionHeader } from '../../components/core/SectionHeader';
import { StateView } from '../../components/core/StateView';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../styles/metrics';
import { useDocuments, useSyncRefresh } from '../sync/syncHooks';
import { TripCard } from './components/TripCard';
import { UnpackOffer } from './components/UnpackOffer';
import { selectTripToUnpack } from './tripsSelectors';
import { useTripTexts } from './useTripTexts';

const PHASES: readonly TripPhase[] = ['current', 'upcoming', 'past'];

/** The trip that is nearest in time comes first. */
function listTripsInPhase(trips: readonly Trip[], phase: TripPhase, now: number): Trip[] {
    const direction = phase === 'past' ? -1 : 1;
    return trips
        .filter((trip) => getTripPhase(trip, now) === phase)
        .sort((first, second) => direction * first.startDate.localeCompare(second.startDate));
}

export function TripsScreen(): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const navigation = useNavigation();
    const now = useNow();
    const trips = useDocuments('trips');
    const tripToUnpack = useAppSelector((state) => selectTripToUnpack(state, now));
    const { formatRangeWithTiming } = useTripTexts();
    const openEditor = (): void => navigation.navigate('TripEditor', {});

    function renderPhase(phase: TripPhase): ReactElement | null {
        const phaseTrips = listTripsInPhase(trips, phase, now);
        if (phaseTrips.length === 0) {
            return null;
        }
        return (
            <View key={phase} style={phase !== 'past' && styles.cards}>
                <SectionHeader isSubtle title={t(`list.${phase}`)} />
                {phaseTrips.map((trip) =>
                    phase === 'past' ? (
                        <ListRow
                            key={trip.id}
                            icon="map-marker-outline"
                            title={trip.destinationName}
                            subtitle={formatRangeWithTiming(trip)}
                            onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
                        />
                    ) : (
                        <TripCard key={trip.id} trip={trip} />
                    ),
                )}
            </View>
        );
    }

    return (
        <Screen
            refresh={useSyncRefresh()}
            header={
                <TabHeader
                    title={t('common:tabs.Trips')}
                    trailing={
                        <IconButton
                            variant="primary"
                            icon="plus"
                            label={t('editor.newTitle')}
                            onPress={openEditor}
                        />
                    }
                />
            }
        >
            {tripToUnpack && <UnpackOffer trip={tripToUnpack} />}
            {trips.every((trip) => getTripPhase(trip, now) === 'past') && (
                <StateView
                    artwork={[
                        ['sandals', 'tan'],
                        ['trenchCoat', 'beige'],
                        ['bag', 'burgundy'],
                    ]}
                    title={t('list.emptyTitle')}
                    message={t('list.emptyMessage')}
                    action={{ label: t('list.planTrip'), onPress: openEditor }}
                />
            )}
            {PHASES.map(renderPhase)}
        </Screen>
    );
}

const styles = StyleSheet.create({
    cards: { gap: SPACING.sm },
});
