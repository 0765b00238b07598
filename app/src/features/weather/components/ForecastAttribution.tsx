import { getLocalDate } from '@lapel/domain/core/dates';
import type { Forecast } from '@lapel/domain/weather/forecast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTimeZone, useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { TEXT_STYLES } from '../../../styles/typography';

const ATTRIBUTION_URL = 'https://open-meteo.com/';
const LINK_PADDING = (TOUCH_TARGET_SIZE - TEXT_STYLES.caption.lineHeight) / 2;

interface ForecastAttributionProps {
    forecast: Forecast;
    isStale: boolean;
}

/** The link that the data's licence requires wherever a forecast is shown, and the forecast's age. */
export function ForecastAttribution({ forecast, isStale }: ForecastAttributionProps): ReactElement {
    const { t } = useTranslation('weather');
    const { formatTime } = useFormatters();
    const timeZone = useTimeZone();
    const isLargeText = useIsLargeText();
    const openLink = useAsyncAction(() => Linking.openURL(ATTRIBUTION_URL));
    const isFromToday = getLocalDate(forecast.fetchedAt, timeZone) === useToday();
    return (
        <View style={styles.row}>
            {isStale && (
                <View style={styles.age}>
                    <Icon name="clock-outline" size={14} colour="warning" />
                    <Text variant="caption" colour="warning" style={styles.text}>
                        {t(isFromToday ? 'lastUpdated' : 'lastUpdatedYesterday', {
                            time: formatTime(forecast.fetchedAt, timeZone),
                        })}
                    </Text>
                </View>
            )}
            <Touchable
                role="link"
                aria-label={t('attribution')}
                onPress={() => openLink.run()}
                style={styles.link}
            >
                <Text variant="caption" colour="textSecondary" style={styles.text}>
                    {isLargeText ? 'Open-Meteo.com' : t('attribution')}
                </Text>
                <Icon name="open-in-new" size={12} colour="textSecondary" />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: SPACING.sm,
    },
    age: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
    },
    text: { flexShrink: 1 },
    // The touch target overlaps the space above and below, so that the row stays one line high.
    link: {
        flexShrink: 1,
        minHeight: TOUCH_TARGET_SIZE,
        marginVertical: -LINK_PADDING,
        paddingVertical: LINK_PADDING,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
    },
});
