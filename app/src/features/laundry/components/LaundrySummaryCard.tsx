import { getLocalDate } from '@lapel/domain/core/dates';
import { getRemainingMinutes } from '@lapel/domain/laundry/washes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNow, useTimeZone } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/joinDetails';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { selectGarments } from '../../wardrobe/wardrobeSelectors';
import {
    selectGarmentsByTab,
    selectLowStock,
    selectWashes,
    TIMER_REFRESH_MS,
} from '../laundrySelectors';
import { useLaundryTexts } from '../laundryTexts';

/** Home's line on the laundry. An empty wardrobe has none. */
export function LaundrySummaryCard(): ReactElement | null {
    const { t } = useTranslation('laundry');
    const navigation = useNavigation();
    const texts = useLaundryTexts();
    const now = useNow(TIMER_REFRESH_MS);
    const today = getLocalDate(now, useTimeZone());
    const isLargeText = useIsLargeText();
    const hasGarments = useAppSelector((state) => selectGarments(state).length > 0);
    const { dirty, washing, worn } = useAppSelector(selectGarmentsByTab);
    const [wash] = useAppSelector(selectWashes);
    const [lowStock] = useAppSelector((state) => selectLowStock(state, today));
    if (!hasGarments) {
        return null;
    }

    function getTitle(): string {
        if (wash === undefined) {
            const count = dirty.length;
            return count > 0 ? t('summary.toWash', { count }) : t('summary.nothingToWash');
        }
        const remainingMin = getRemainingMinutes(wash, now);
        return remainingMin === 0
            ? t('timer.finishedTitle')
            : t('timer.remaining', {
                  name: texts.formatLoadName(wash.garments),
                  duration: texts.formatDuration(remainingMin),
              });
    }

    const details = joinDetails([
        wash && dirty.length > 0 && t('summary.dirty', { count: dirty.length }),
        lowStock && texts.formatLowStock(lowStock, today),
        !lowStock && washing.length > 0 && t('summary.washing', { count: washing.length }),
        !lowStock && worn.length > 0 && t('summary.worn', { count: worn.length }),
    ]);
    const subtitle = details || (dirty.length === 0 && t('summary.allClean'));
    const tab = dirty.length === 0 && worn.length > 0 ? 'worn' : 'dirty';
    return (
        <Card
            style={styles.card}
            onPress={() => navigation.navigate('Tabs', { screen: 'Laundry', params: { tab } })}
        >
            {!isLargeText && <Icon name="washing-machine" colour="primary" />}
            <View style={styles.texts}>
                <Text weight="semiBold">{getTitle()}</Text>
                {subtitle ? (
                    <Text variant="label" colour="textSecondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            <Icon name="chevron-right" colour="textSecondary" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.md,
    },
    texts: { flex: 1 },
});
