import { getLocalDate } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { capitaliseText } from '@lapel/domain/core/text';
import type { Trip } from '@lapel/domain/trips/trip';
import { isBeyondForecast } from '@lapel/domain/trips/tripDates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/core/Chip';
import { Notice } from '../../../components/core/Notice';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../styles/metrics';
import { OutfitSkeleton } from '../../outfits/components/OutfitSkeleton';
import { useProfile } from '../../sync/syncHooks';
import type { AdviceResult } from '../useTripAdvice';
import { AdviceFailure } from './AdviceFailure';
import { TipCard } from './TipCard';

export function DailyTips({ trip, advice }: { trip: Trip; advice: AdviceResult }): ReactElement {
    const { t } = useTranslation('trips');
    const { formatDate } = useFormatters();
    const now = useNow();
    const { aiConsent } = useProfile();
    const [selectedDate, setSelectedDate] = useState<IsoDate>();
    const today = getLocalDate(now, trip.timeZone);
    const dates = [...new Set(advice.tips.map(({ date }) => date))];
    const shownDate = dates.find((date) => date === selectedDate) ?? dates[0];
    const tips = advice.tips.filter(({ date }) => date === shownDate);

    if (shownDate === undefined || advice.tips.every(({ outfit }) => outfit === null)) {
        if (advice.status === 'loading') {
            return <OutfitSkeleton />;
        }
        return advice.status === 'failed' ? (
            <AdviceFailure advice={advice} hasContent={false} />
        ) : (
            <StateView
                artwork="lightbulb-on-outline"
                title={t('tips.emptyTitle')}
                message={t(aiConsent ? 'tips.emptyMessage' : 'tips.consentMessage')}
            />
        );
    }
    return (
        <View style={styles.tips}>
            <AdviceFailure advice={advice} hasContent />
            <ChipRow>
                {dates.map((date) => (
                    <Chip
                        key={date}
                        label={
                            date === today
                                ? t('tips.today')
                                : capitaliseText(formatDate(date, 'short'))
                        }
                        isSelected={date === shownDate}
                        onPress={() => setSelectedDate(date)}
                    />
                ))}
            </ChipRow>
            {tips.some(({ isTypical }) => isTypical) && (
                <Text variant="label" colour="textSecondary">
                    {t(
                        isBeyondForecast(shownDate, today)
                            ? 'tips.typicalFar'
                            : 'tips.typicalUnavailable',
                    )}
                </Text>
            )}
            {tips.map((tip) =>
                tip.outfit ? (
                    <TipCard
                        key={tip.id}
                        trip={trip}
                        tip={tip}
                        outfit={tip.outfit}
                        now={now}
                        today={today}
                    />
                ) : (
                    <Notice key={tip.id} tone="warning" message={t('tips.noOutfit')} />
                ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tips: { gap: SPACING.sm, marginTop: -SPACING.xs },
});
