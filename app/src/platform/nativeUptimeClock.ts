import { requireNativeModule } from 'expo';

import type { UptimeClock } from '../services/UptimeClock';

/** The module in `app/modules/uptime`. React Native's `performance.now` stops during sleep. */
export function createNativeUptimeClock(): UptimeClock {
    return requireNativeModule<UptimeClock>('Uptime');
}
