import { getLocalDate } from '@lapel/domain/core/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { Text } from '../../../components/core/Text';
import { useTimeZone } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useAccountRefresh, useResetMessage } from '../subscriptionHooks';
import { UsageMeters } from './UsageMeters';

export function PlanSummaryCard(): ReactElement {
    const { t } = useTranslation('subscription');
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const timeZone = useTimeZone();
    const { plan, planExpiresAt } = useAppSelector((state) => state.subscription);
    const resetMessage = useResetMessage();
    useAccountRefresh();
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Text variant="caption" colour="textSecondary">
                        {t('currentPlan')}
                    </Text>
                    <Text variant="title">{t(`plans.${plan}`)}</Text>
                </View>
                <Button
                    isCompact
                    variant={plan === 'stylist' ? 'tonal' : 'primary'}
                    label={t(plan === 'stylist' ? 'seePlans' : 'upgrade')}
                    onPress={() => navigation.navigate('Paywall')}
                />
            </View>
            <UsageMeters />
            <View>
                <Text variant="caption" colour="textSecondary">
                    {resetMessage}
                </Text>
                {plan !== 'free' && planExpiresAt !== null && (
                    <Text variant="caption" colour="textSecondary">
                        {t('activeUntil', {
                            date: formatDate(getLocalDate(planExpiresAt, timeZone), 'dayMonthYear'),
                        })}
                    </Text>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
    titles: { flexGrow: 1 },
});
