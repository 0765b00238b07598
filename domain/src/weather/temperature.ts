import type { TemperatureUnit } from '../profile/profile';

export function formatTemperature(tempC: number, unit: TemperatureUnit): string {
    const degrees = Math.round(unit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC);
    return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}
