import type { Forecast, WeatherHour } from '@lapel/domain/weather/forecast';
import { getPrecipitationOutlook } from '@lapel/domain/weather/outlook';
import { formatTemperature } from '@lapel/domain/weather/temperature';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Skeleton } from '../../../components/core/Skeleton';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useProfile } from '../../sync/syncHooks';
import type { WeatherLocation } from '../weatherSelectors';
import { ForecastAttribution } from './ForecastAttribution';
import { HourlyStrip } from './HourlyStrip';

const SKELETON_COLUMN_COUNT = 6;

interface ForecastCardProps {
    location: WeatherLocation;
    forecast: Forecast;
    hours: readonly WeatherHour[];
    now: number;
    isStale: boolean;
}

function OutlookText({
    forecast,
    now,
}: Pick<ForecastCardProps, 'forecast' | 'now'>): ReactElement | null {
    const { t } = useTranslation('weather');
    const { formatTime } = useFormatters();
    const outlook = getPrecipitationOutlook(forecast, now);
    if (outlook === null) {
        return null;
    }
    const time = 'time' in outlook ? formatTime(outlook.time, forecast.timeZone) : '';
    return (
        <Text variant="caption" colour="textSecondary">
            {outlook.change === 'dry'
                ? t('outlook.dry')
                : t(`outlook.${outlook.kind}.${outlook.change}`, { time })}
        </Text>
    );
}

export function ForecastCard({
    location,
    forecast,
    hours,
    now,
    isStale,
}: ForecastCardProps): ReactElement {
    const { t } = useTranslation('weather');
    const navigation = useNavigation();
    const { temperatureUnit } = useProfile();
    const locationName = location.name ?? t('position.current');
    const title = (
        <Text weight="semiBold" numberOfLines={2} style={styles.titleText}>
            {hours[0]
                ? `${locationName}, ${formatTemperature(hours[0].tempC, temperatureUnit)}`
                : locationName}
        </Text>
    );
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                {location.source === 'trip' ? (
                    <View style={styles.title}>
                        <Icon name="airplane" size={18} colour="primary" />
                        {title}
                    </View>
                ) : (
                    <Touchable
                        accessibilityHint={t('changeLocation')}
                        onPress={() => navigation.navigate('HomeCity')}
                        style={styles.title}
                    >
                        {title}
                        <Icon name="chevron-down" size={18} colour="textSecondary" />
                    </Touchable>
                )}
                <OutlookText forecast={forecast} now={now} />
            </View>
            <HourlyStrip forecast={forecast} hours={hours} now={now} />
            <ForecastAttribution forecast={forecast} isStale={isStale} />
        </Card>
    );
}

/** As high as `ForecastCard`, so that Home does not jump when the forecast arrives. */
export function ForecastCardSkeleton(): ReactElement {
    const { t } = useTranslation('weather');
    return (
        <View accessible role="progressbar" aria-label={t('loading')}>
            <Card style={styles.card}>
                <Skeleton style={styles.titleSkeleton} />
                <View style={styles.hourSkeletons}>
                    {Array.from({ length: SKELETON_COLUMN_COUNT }, (_, index) => (
                        <Skeleton key={index} style={styles.hourSkeleton} />
                    ))}
                </View>
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, gap: 6 },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
    },
    // The touch target overlaps the space above and below, so that the header stays one line high.
    title: {
        minHeight: TOUCH_TARGET_SIZE,
        marginVertical: -SPACING.md,
        paddingVertical: SPACING.md,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
    },
    titleText: { flexShrink: 1 },
    titleSkeleton: { width: 120, height: 20, marginVertical: 2 },
    hourSkeletons: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
    hourSkeleton: { flex: 1, height: 66 },
});
