import { listSectionGarments } from '@lapel/domain/trips/packingList';
import type { Trip } from '@lapel/domain/trips/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { useProfile } from '../../sync/syncHooks';
import { selectPackingSections } from '../tripsSelectors';
import { useTripTexts } from '../useTripTexts';
import { GarmentStrip } from './GarmentStrip';
import { PackingProgress } from './PackingProgress';
import { TravelModeRow } from './TravelModeRow';

/** A current or upcoming trip in the list. */
export function TripCard({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation('trips');
    const navigation = useNavigation();
    const colours = useColours();
    const { formatRangeWithTiming } = useTripTexts();
    const isTravelModeOn = useProfile().travelModeTripId === trip.id;
    const sections = useAppSelector((state) => selectPackingSections(state, trip.id));
    const garments = listSectionGarments(sections);
    return (
        <Card colour={isTravelModeOn ? 'primaryContainer' : 'surface'} style={styles.card}>
            <Touchable
                style={styles.summary}
                onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
            >
                <View style={styles.row}>
                    <View style={styles.fill}>
                        <Text variant="heading">{trip.destinationName}</Text>
                        <Text variant="label" colour="textSecondary">
                            {formatRangeWithTiming(trip)}
                        </Text>
                    </View>
                    <Icon name="chevron-right" colour="textSecondary" />
                </View>
                {garments.length > 0 && <GarmentStrip garments={garments} />}
                {sections.length > 0 ? (
                    <PackingProgress sections={sections} />
                ) : (
                    <Text variant="label" weight="medium" colour="primary">
                        {t('list.startPacking')}
                    </Text>
                )}
            </Touchable>
            <View style={[styles.footer, { borderColor: colours.divider }]}>
                <TravelModeRow trip={trip} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.lg, paddingBottom: SPACING.xs },
    summary: { gap: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    fill: { flex: 1 },
    footer: { borderTopWidth: 1, paddingTop: SPACING.xs },
});
