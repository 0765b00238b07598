import { countDaysBetween, getLocalDate } from '@lapel/domain/core/dates';
import type { WearWeather } from '@lapel/domain/stylist/results';
import { formatTemperature } from '@lapel/domain/weather/temperature';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/core/Chip';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLabels } from '../../../i18n/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useRemainingCount } from '../../subscription/subscriptionHooks';
import { useProfile } from '../../sync/syncHooks';
import { selectStylistTimeZone } from '../stylistSelectors';
import type { OutfitQuery } from '../suggestion';
import { RequestSheet } from './RequestSheet';
import { useConditions, useDayLabel } from './useRequestLabels';

interface RequestChipsProps {
    query: OutfitQuery;
    weather: WearWeather | null;
    onChange(query: OutfitQuery): void;
}

function RemainingCount(): ReactElement {
    const { t } = useTranslation('outfits');
    const navigation = useNavigation();
    const count = useRemainingCount('outfitRequests');
    return (
        <Touchable
            aria-label={t('result.remainingLabel', { count })}
            style={styles.remaining}
            onPress={() => navigation.navigate('Paywall', {})}
        >
            <Text variant="caption" colour="textSecondary">
                {t('result.remaining', { count })}
            </Text>
        </Touchable>
    );
}

/** What was understood, as chips that open the corrections, and the requests left today. */
export function RequestChips({ query, weather, onChange }: RequestChipsProps): ReactElement {
    const { t } = useTranslation('outfits');
    const labels = useLabels();
    const { temperatureUnit } = useProfile();
    const now = useNow();
    const today = getLocalDate(
        now,
        useAppSelector((state) => selectStylistTimeZone(state, now)),
    );
    const getDayLabel = useDayLabel(today);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { request } = query;
    const conditions = useConditions(request);

    function getTimeLabel(): string {
        const dayOffset = weather ? countDaysBetween(today, weather.date) : request.dayOffset;
        const timeParts =
            dayOffset === 0 && request.dayPart === 'evening'
                ? [t('request.tonight')]
                : [
                      dayOffset !== null && getDayLabel(dayOffset),
                      request.dayPart && labels.dayParts[request.dayPart],
                  ];
        const temperature = weather && formatTemperature(weather.minTempC, temperatureUnit);
        return joinDetails([...timeParts, temperature]);
    }

    const isLunch = request.occasion === 'dinner' && request.dayPart === 'afternoon';
    const chipLabels = [
        isLunch ? t('request.lunch') : request.occasion && labels.occasions[request.occasion],
        getTimeLabel(),
        request.formality && t(`request.${request.formality}`),
        request.warmth && t(`request.${request.warmth}`),
        ...conditions.map(({ label }) => label),
    ].flatMap((label) => label || []);
    const pinnedLabel = t(query.isPackedSet ? 'request.packed' : 'request.pinned');

    return (
        <View style={styles.bar}>
            <ChipGroup>
                {query.pinnedIds.length > 0 && (
                    <Chip
                        isTonal
                        label={pinnedLabel}
                        trailingIcon="close"
                        accessibilityLabel={t('request.removeChip', { label: pinnedLabel })}
                        onPress={() => onChange({ ...query, pinnedIds: [] })}
                    />
                )}
                {chipLabels.map((label, index) => (
                    <Chip
                        key={index}
                        isTonal
                        label={label}
                        accessibilityLabel={t('request.adjustChip', { label })}
                        onPress={() => setIsSheetOpen(true)}
                    />
                ))}
                {request.occasion === null && (
                    <Chip
                        icon="tune-variant"
                        label={t('request.adjust')}
                        onPress={() => setIsSheetOpen(true)}
                    />
                )}
                <RemainingCount />
            </ChipGroup>
            {isSheetOpen && (
                <RequestSheet
                    request={request}
                    today={today}
                    onClose={() => setIsSheetOpen(false)}
                    onSubmit={(correctedRequest) => {
                        setIsSheetOpen(false);
                        onChange({ ...query, request: correctedRequest });
                    }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // The chips' touch targets already leave a margin around them.
    bar: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
    remaining: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', marginLeft: 'auto' },
});
