import type { Trip } from '@lapel/domain/trips/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { SPACING } from '../../../styles/metrics';
import { TravelModeSwitch } from './TravelModeSwitch';

export function TravelModeRow({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation('trips');
    return (
        <View style={styles.row}>
            <Icon name="airplane" size={20} colour="primary" />
            <Text aria-hidden variant="label" weight="medium" style={styles.title}>
                {t('travelMode.title')}
            </Text>
            <TravelModeSwitch trip={trip} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flex: 1 },
});
