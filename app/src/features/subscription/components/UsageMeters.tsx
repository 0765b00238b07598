import { PLAN_LIMITS } from '@lapel/domain/plans/plans';
import type { Counter } from '@lapel/domain/plans/usage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/core/ProgressBar';
import { Text } from '../../../components/core/Text';
import { useFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useRemainingCount } from '../subscriptionHooks';
import { selectPlan } from '../subscriptionSelectors';

export const DISPLAYED_COUNTERS: readonly Counter[] = [
    'outfitRequests',
    'laundryScans',
    'lifetimeGarmentPhotosAnalysed',
];

function UsageMeter({ counter }: { counter: Counter }): ReactElement {
    const { t } = useTranslation('subscription');
    const { formatNumber } = useFormatters();
    const limit = PLAN_LIMITS[useAppSelector(selectPlan)][counter];
    const remainingCount = useRemainingCount(counter);
    const label = t(`counters.${counter}`);
    return (
        <View style={styles.meter}>
            <View style={styles.labels}>
                <Text variant="label" weight="medium">
                    {label}
                </Text>
                <Text variant="label" colour={remainingCount === 0 ? 'warning' : 'textSecondary'}>
                    {t('remaining', {
                        remaining: formatNumber(remainingCount, 0),
                        limit: formatNumber(limit, 0),
                    })}
                </Text>
            </View>
            <ProgressBar progress={remainingCount / limit} label={label} />
        </View>
    );
}

/** Each bar shows what is left. */
export function UsageMeters(): ReactElement {
    return (
        <View style={styles.meters}>
            {DISPLAYED_COUNTERS.map((counter) => (
                <UsageMeter key={counter} counter={counter} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    meters: { gap: SPACING.md },
    meter: { gap: SPACING.xs },
    labels: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
    },
});
