import { getLocalHour, HOUR_MS } from '@lapel/domain/core/dates';
import type { Forecast, WeatherHour } from '@lapel/domain/weather/forecast';
import { formatTemperature } from '@lapel/domain/weather/temperature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPosition } from 'suncalc';

import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useProfile } from '../../sync/syncHooks';
import { WeatherIcon } from './WeatherIcon';

interface HourlyStripProps {
    forecast: Forecast;
    hours: readonly WeatherHour[];
    now: number;
}

/** Runs under the side padding of its card. Hours are local to the forecast's location. */
export function HourlyStrip({ forecast, hours, now }: HourlyStripProps): ReactElement {
    const { t } = useTranslation('weather');
    const { formatTime } = useFormatters();
    const { temperatureUnit } = useProfile();
    const isLargeText = useIsLargeText();
    const { lat, lon, timeZone } = forecast;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            {hours.map(({ time, tempC, symbol }) => {
                const isNow = time <= now;
                const temperature = formatTemperature(tempC, temperatureUnit);
                const description = [
                    isNow ? t('now') : formatTime(time, timeZone),
                    temperature,
                    ...(symbol ? [t(`symbols.${symbol}`)] : []),
                ].join(', ');
                return (
                    <View
                        key={time}
                        accessible
                        role="img"
                        aria-label={description}
                        style={[styles.hour, isLargeText && styles.largeTextHour]}
                    >
                        <Text variant="caption" colour="textSecondary">
                            {isNow
                                ? t('now')
                                : String(getLocalHour(time, timeZone)).padStart(2, '0')}
                        </Text>
                        <WeatherIcon
                            symbol={symbol}
                            isNight={
                                getPosition(new Date(time + HOUR_MS / 2), lat, lon).altitude < 0
                            }
                        />
                        <Text variant="label" weight="medium">
                            {temperature}
                        </Text>
                    </View>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { marginHorizontal: -SPACING.lg },
    content: { paddingHorizontal: SPACING.xs },
    hour: {
        minWidth: TOUCH_TARGET_SIZE + 2,
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: SPACING.xs,
    },
    largeTextHour: { minWidth: 68, paddingHorizontal: SPACING.md },
});
