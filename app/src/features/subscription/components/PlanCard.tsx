import type { BillingPeriod } from '@lapel/domain/contracts/subscription';
import { type Plan, PLAN_LIMITS } from '@lapel/domain/plans/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/core/haptics';
import { Icon } from '../../../components/core/Icon';
import { CheckMark } from '../../../components/core/ListRow';
import { Skeleton } from '../../../components/core/Skeleton';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useFormatters } from '../../../i18n/formatters';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Offer } from '../../../services/Billing';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { findOffer, getYearlySavingPercent } from '../offers';
import { DISPLAYED_COUNTERS } from './UsageMeters';

interface PlanCardProps {
    plan: Plan;
    period: BillingPeriod;
    /** Null while the store's prices load. */
    offers: readonly Offer[] | null;
    isCurrent: boolean;
    isSelected: boolean;
    onSelect(): void;
}

function Price({
    plan,
    period,
    offers,
    isCurrent,
}: Omit<PlanCardProps, 'isSelected' | 'onSelect'>): ReactElement | null {
    const { t } = useTranslation('subscription');
    const language = useLanguage();
    if (offers === null) {
        return <Skeleton style={styles.priceSkeleton} />;
    }
    const offer = findOffer(offers, plan, period);
    if (offer === undefined) {
        return null;
    }
    const percent = period === 'yearly' ? getYearlySavingPercent(offers, plan) : 0;
    return (
        <View style={styles.price}>
            <Text variant="title" colour={isCurrent ? 'onInverseSurface' : 'text'}>
                {offer.price.toLocaleString(language, {
                    style: 'currency',
                    currency: offer.currencyCode,
                })}
            </Text>
            <Text variant="label" colour={isCurrent ? 'onInverseSurface' : 'textSecondary'}>
                {t(`perPeriod.${period}`)}
            </Text>
            {percent > 0 && (
                <Text
                    variant="label"
                    weight="semiBold"
                    colour={isCurrent ? 'inversePrimary' : 'success'}
                >
                    {t('saving', { percent })}
                </Text>
            )}
        </View>
    );
}

export function PlanCard({ isSelected, onSelect, ...props }: PlanCardProps): ReactElement {
    const { plan, isCurrent, offers, period } = props;
    const { t } = useTranslation('subscription');
    const colours = useColours();
    const { formatNumber } = useFormatters();
    const isSelectable = !isCurrent && findOffer(offers ?? [], plan, period) !== undefined;
    const isMarked = isSelectable && isSelected;
    const textColour = isCurrent ? 'onInverseSurface' : 'text';
    const accentColour = isCurrent ? 'inversePrimary' : 'primary';
    const otherBackground = isMarked ? colours.primaryContainer : colours.surface;
    const backgroundColor = isCurrent ? colours.inverseSurface : otherBackground;
    const benefits = [
        ...DISPLAYED_COUNTERS.map((counter) => {
            const count = PLAN_LIMITS[plan][counter];
            return t(`benefits.${counter}`, { count, limit: formatNumber(count, 0) });
        }),
        ...(plan === 'stylist' ? [t('benefits.stylingNotes')] : []),
    ];

    return (
        <Touchable
            role="radio"
            aria-checked={isMarked}
            disabled={!isSelectable}
            onPress={() => {
                playSelectionHaptic();
                onSelect();
            }}
            style={[
                styles.card,
                { backgroundColor, borderColor: isMarked ? colours.primary : backgroundColor },
            ]}
        >
            <View style={[styles.row, styles.header]}>
                <Text variant="heading" colour={textColour}>
                    {t(`plans.${plan}`)}
                </Text>
                {isCurrent && (
                    <Text variant="label" weight="semiBold" colour={accentColour}>
                        {t('currentPlan')}
                    </Text>
                )}
                {isSelectable && <CheckMark isChecked={isMarked} />}
            </View>
            {plan !== 'free' && <Price {...props} />}
            {benefits.map((benefit) => (
                <View key={benefit} style={styles.row}>
                    <Icon name="check" size={18} colour={accentColour} />
                    <Text variant="label" colour={textColour} style={styles.fill}>
                        {benefit}
                    </Text>
                </View>
            ))}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, padding: 14, borderWidth: 2, borderRadius: RADIUS.card },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    header: { flexWrap: 'wrap', justifyContent: 'space-between' },
    fill: { flex: 1 },
    price: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: SPACING.sm,
    },
    priceSkeleton: { width: 140, height: 34 },
});
