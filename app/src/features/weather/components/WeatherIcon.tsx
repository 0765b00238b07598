import type { WeatherSymbol } from '@lapel/domain/weather/forecast';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../../components/core/Icon';

const DAY_ICONS: Record<WeatherSymbol, IconName> = {
    clear: 'weather-sunny',
    partlyCloudy: 'weather-partly-cloudy',
    cloudy: 'weather-cloudy',
    fog: 'weather-fog',
    drizzle: 'weather-rainy',
    rain: 'weather-pouring',
    snow: 'weather-snowy',
    thunder: 'weather-lightning-rainy',
};

const NIGHT_ICONS: Record<WeatherSymbol, IconName> = {
    ...DAY_ICONS,
    clear: 'weather-night',
    partlyCloudy: 'weather-night-partly-cloudy',
};

interface WeatherIconProps {
    /** Null draws a thermometer: the provider gave only a temperature. */
    symbol: WeatherSymbol | null;
    isNight?: boolean;
}

/** Decorative. The word for a symbol is `t('weather:symbols.<symbol>')`. */
export function WeatherIcon({ symbol, isNight }: WeatherIconProps): ReactElement {
    const icons = isNight ? NIGHT_ICONS : DAY_ICONS;
    return <Icon name={symbol ? icons[symbol] : 'thermometer'} colour="primary" />;
}
