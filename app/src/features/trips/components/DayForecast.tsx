import { getLocalDate } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { capitaliseText } from '@lapel/domain/core/text';
import type { Trip } from '@lapel/domain/trips/trip';
import { isBeyondForecast } from '@lapel/domain/trips/tripDates';
import type { Forecast } from '@lapel/domain/weather/forecast';
import { summariseDay } from '@lapel/domain/weather/outlook';
import { formatTemperature } from '@lapel/domain/weather/temperature';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../styles/metrics';
import { useProfile } from '../../sync/syncHooks';
import { WeatherIcon } from '../../weather/components/WeatherIcon';

interface DayForecastProps {
    trip: Trip;
    date: IsoDate;
    forecast: Forecast | null;
    now: number;
    /** Puts the low under the high. */
    isNarrow: boolean;
}

/** One column of the trip's forecast. */
export function DayForecast({
    trip,
    date,
    forecast,
    now,
    isNarrow,
}: DayForecastProps): ReactElement {
    const { t } = useTranslation(['trips', 'weather']);
    const { formatDate } = useFormatters();
    const { temperatureUnit } = useProfile();
    const isTooFar = isBeyondForecast(date, getLocalDate(now, trip.timeZone));
    const summary = useMemo(
        () => (forecast && !isTooFar ? summariseDay(forecast, date) : null),
        [forecast, date, isTooFar],
    );
    const temperatures = summary && {
        high: formatTemperature(summary.maxTempC, temperatureUnit),
        low: formatTemperature(summary.minTempC, temperatureUnit),
    };
    const description = [
        formatDate(date, 'full'),
        summary?.symbol && t(`weather:symbols.${summary.symbol}`),
        temperatures
            ? t('forecast.highLow', temperatures)
            : t(isTooFar ? 'forecast.notYet' : 'forecast.unavailable'),
    ];
    return (
        <View
            accessible
            role="img"
            aria-label={description.filter(Boolean).join(', ')}
            style={styles.day}
        >
            <Text variant="caption" colour="textSecondary">
                {capitaliseText(formatDate(date, 'shortWeekday'))} {Number(date.slice(-2))}
            </Text>
            {summary ? (
                <WeatherIcon symbol={summary.symbol} />
            ) : (
                <Icon
                    name={isTooFar ? 'calendar-clock' : 'cloud-off-outline'}
                    colour="textSecondary"
                />
            )}
            {temperatures === null ? (
                <Text variant="label" colour="textSecondary">
                    –
                </Text>
            ) : (
                <View style={isNarrow ? styles.stacked : styles.inline}>
                    <Text variant="label" weight="medium">
                        {temperatures.high}
                    </Text>
                    <Text variant="label" colour="textSecondary">
                        {temperatures.low}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    day: { flexGrow: 1, minWidth: 58, alignItems: 'center', gap: 2, paddingHorizontal: 6 },
    stacked: { alignItems: 'center' },
    inline: { flexDirection: 'row', gap: SPACING.xs },
});
