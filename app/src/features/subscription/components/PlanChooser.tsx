import type { BillingPeriod } from '@lapel/domain/contracts/subscription';
import { type Plan, PLANS } from '@lapel/domain/plans/plans';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { SegmentedControl } from '../../../components/core/SegmentedControl';
import { Text } from '../../../components/core/Text';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { LegalLinks } from '../../preferences/components/LegalLinks';
import { findOffer } from '../offers';
import { selectPlan } from '../subscriptionSelectors';
import { usePurchase } from '../usePurchase';
import { useStoreOffers } from '../useStoreOffers';
import { PlanCard } from './PlanCard';

const PERIODS: readonly BillingPeriod[] = ['monthly', 'yearly'];
const DISPLAYED_PLANS: readonly Plan[] = ['premium', 'stylist', 'free'];

export function PlanChooser({ title, message }: { title: string; message: string }): ReactElement {
    const { t } = useTranslation('subscription');
    const getErrorMessage = useErrorMessage();
    const currentPlan = useAppSelector(selectPlan);
    const { offers, error } = useStoreOffers();
    const purchase = usePurchase();
    const [period, setPeriod] = useState<BillingPeriod>('monthly');
    const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
    const nextPlan = PLANS[PLANS.indexOf(currentPlan) + 1] ?? null;
    const selectedPlan = chosenPlan === null || chosenPlan === currentPlan ? nextPlan : chosenPlan;
    const offer = findOffer(offers ?? [], selectedPlan, period);

    return (
        <Screen
            header={<StackHeader title={t('title')} />}
            footer={
                (purchase.failureMessage !== null || offer) && (
                    <View style={styles.footer}>
                        {purchase.failureMessage !== null && (
                            <Notice tone="error" message={purchase.failureMessage} />
                        )}
                        {selectedPlan !== null && offer && (
                            <Button
                                label={t('choose', { plan: t(`plans.${selectedPlan}`) })}
                                isPending={purchase.isBuying}
                                onPress={() => purchase.buy(offer.productId)}
                            />
                        )}
                    </View>
                )
            }
        >
            <View style={styles.titles}>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Text colour="textSecondary">{message}</Text>
            </View>
            {error === null ? (
                <SegmentedControl<BillingPeriod>
                    segments={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
                    value={period}
                    onChange={setPeriod}
                />
            ) : (
                <Notice tone="warning" icon="store-off-outline" message={getErrorMessage(error)} />
            )}
            <View role="radiogroup" style={styles.cards}>
                {DISPLAYED_PLANS.map((plan) => (
                    <PlanCard
                        key={plan}
                        plan={plan}
                        period={period}
                        offers={offers}
                        isCurrent={plan === currentPlan}
                        isSelected={plan === selectedPlan}
                        onSelect={() => setChosenPlan(plan)}
                    />
                ))}
            </View>
            <View>
                <Button
                    variant="text"
                    label={t('restore')}
                    isPending={purchase.isRestoring}
                    onPress={purchase.restore}
                />
                <Text variant="caption" colour="textSecondary" isCentred>
                    {t('terms')}
                </Text>
                <LegalLinks />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    titles: { gap: SPACING.xs },
    footer: { gap: SPACING.sm },
    cards: { gap: SPACING.md },
});
