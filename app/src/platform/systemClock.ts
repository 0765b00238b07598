import { getCalendars } from 'expo-localization';

import type { Clock } from '../services/Clock';

export const systemClock: Clock = {
    now: Date.now,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
