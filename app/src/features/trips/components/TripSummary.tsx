import { listSectionGarments, type PackingSection } from '@lapel/domain/trips/packingList';
import type { TripTip } from '@lapel/domain/trips/results';
import type { Trip } from '@lapel/domain/trips/trip';
import {
    countTripDays,
    listDatesBeyondForecast,
    listRemainingDates,
} from '@lapel/domain/trips/tripDates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Notice } from '../../../components/core/Notice';
import { Skeleton } from '../../../components/core/Skeleton';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/joinDetails';
import { SPACING } from '../../../styles/metrics';
import { ForecastAttribution } from '../../weather/components/ForecastAttribution';
import { useForecast } from '../../weather/useForecast';
import { useTripTexts } from '../useTripTexts';
import { DayForecast } from './DayForecast';
import { SeasonNote } from './SeasonNote';
import { TravelModeRow } from './TravelModeRow';
import { TravelModeSwitch } from './TravelModeSwitch';

/** This many days fit a 320-point screen with the high and low on one line. */
const MAX_WIDE_COLUMN_COUNT = 4;

function TripForecast({ trip, now }: { trip: Trip; now: number }): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const { forecast, status, reload } = useForecast(trip);
    const dates = listRemainingDates(trip, now);
    const isNarrow = useIsLargeText() || dates.length > MAX_WIDE_COLUMN_COUNT;
    if (forecast === null) {
        return status === 'loading' ? (
            <Skeleton style={styles.skeleton} />
        ) : (
            <View style={styles.notice}>
                <Notice
                    icon="cloud-off-outline"
                    message={t('forecast.unavailable')}
                    action={{ label: t('common:tryAgain'), onPress: reload }}
                />
            </View>
        );
    }
    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.days}
                contentContainerStyle={styles.daysContent}
            >
                {dates.map((date) => (
                    <DayForecast
                        key={date}
                        trip={trip}
                        date={date}
                        forecast={forecast}
                        now={now}
                        isNarrow={isNarrow}
                    />
                ))}
            </ScrollView>
            <ForecastAttribution forecast={forecast} isStale={status === 'stale'} />
        </>
    );
}

interface TripSummaryProps {
    trip: Trip;
    sections: PackingSection[];
    tips: TripTip[];
}

export function TripSummary({ trip, sections, tips }: TripSummaryProps): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const now = useNow();
    const { formatRange } = useTripTexts();
    const isLargeText = useIsLargeText();
    const remainingDates = listRemainingDates(trip, now);
    const hasTravelMode = remainingDates.length > 0;
    const [firstFarDate] = listDatesBeyondForecast(trip, now);
    const pieceCount = listSectionGarments(sections).filter(
        ({ category }) => category !== 'basic',
    ).length;
    const outfitCount = new Set(tips.flatMap(({ outfit }) => outfit?.itemIds.join() ?? [])).size;
    const facts = [
        t('dayCount', { count: countTripDays(trip) }),
        outfitCount > 0 && t('outfitSummary', { pieceCount, count: outfitCount }),
    ];
    return (
        <Card colour="primaryContainer">
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Text weight="semiBold">{formatRange(trip)}</Text>
                    <Text variant="caption" colour="textSecondary">
                        {joinDetails(facts)}
                    </Text>
                </View>
                {hasTravelMode && !isLargeText && (
                    <View style={styles.travelMode}>
                        <View style={styles.switch}>
                            <TravelModeSwitch trip={trip} />
                        </View>
                        <Text aria-hidden variant="caption" colour="textSecondary">
                            {t('travelMode.title')}
                        </Text>
                    </View>
                )}
            </View>
            {hasTravelMode && isLargeText && <TravelModeRow trip={trip} />}
            {remainingDates[0] !== firstFarDate && <TripForecast trip={trip} now={now} />}
            {firstFarDate && <SeasonNote trip={trip} firstDate={firstFarDate} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
    titles: { flex: 1, gap: 2 },
    travelMode: { alignItems: 'flex-end', maxWidth: '40%' },
    // The touch target overlaps the card's padding and the caption, which stays on the text's line.
    switch: { marginVertical: -11 },
    days: { marginHorizontal: -SPACING.lg },
    daysContent: { flexGrow: 1, paddingHorizontal: SPACING.sm },
    // The notice has the card's colour, so its own padding would look like an indent.
    notice: { marginHorizontal: -14, marginBottom: -SPACING.sm },
    skeleton: { height: 92 },
});
