import type { Trip } from '@lapel/domain/trips/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { ListRow } from '../../../components/core/ListRow';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useUndoToast } from '../../sync/syncHooks';
import { unpackTrip } from '../tripThunks';

export function UnpackOffer({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const showUndoToast = useUndoToast();
    return (
        <Card colour="primaryContainer" style={styles.card}>
            <ListRow
                icon="bag-suitcase-outline"
                title={t('unpack.offerTitle', { name: trip.destinationName })}
                subtitle={t('unpack.offerMessage')}
            />
            <View style={styles.actions}>
                <Button
                    variant="text"
                    label={t('unpack.dismiss')}
                    onPress={() =>
                        showUndoToast(t('unpack.dismissed'), dispatch(unpackTrip(trip.id, [], [])))
                    }
                />
                <Button
                    isCompact
                    label={t('unpack.title')}
                    onPress={() => navigation.navigate('Unpack', { tripId: trip.id })}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: SPACING.sm },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: SPACING.sm,
    },
});
