import { listUpcomingHours } from '@lapel/domain/weather/outlook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Button } from '../../../components/core/Button';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { useForecast } from '../useForecast';
import { selectWeatherLocation } from '../weatherSelectors';
import { CityPrompt } from './CityPrompt';
import { ForecastCard, ForecastCardSkeleton } from './ForecastCard';
import { WeatherMessage } from './WeatherMessage';

const STRIP_HOUR_COUNT = 24;

/** Home's weather: the hourly forecast, or what stands in its way. */
export function WeatherCard(): ReactElement {
    const { t } = useTranslation(['weather', 'common']);
    const now = useNow();
    const location = useAppSelector((state) => selectWeatherLocation(state, now), shallowEqual);
    const permission = useAppSelector((state) => state.weather.permission);
    const isOnline = useAppSelector((state) => state.device.isOnline);
    const { forecast, status, reload } = useForecast(location);

    if (location === null && permission !== null) {
        return <CityPrompt canAskPermission={permission === 'undetermined'} />;
    }
    const hours = forecast ? listUpcomingHours(forecast, now, STRIP_HOUR_COUNT) : [];
    if (location !== null && forecast !== null && hours.length > 0) {
        return (
            <ForecastCard
                location={location}
                forecast={forecast}
                hours={hours}
                now={now}
                isStale={status === 'stale'}
            />
        );
    }
    if (location === null || status === 'loading') {
        return <ForecastCardSkeleton />;
    }
    return (
        <WeatherMessage
            icon="cloud-off-outline"
            title={t('unavailable.title')}
            message={t(isOnline ? 'unavailable.message' : 'unavailable.offlineMessage')}
        >
            {isOnline && (
                <Button isCompact variant="tonal" label={t('common:tryAgain')} onPress={reload} />
            )}
        </WeatherMessage>
    );
}
