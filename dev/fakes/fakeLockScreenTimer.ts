import type { Countdown, LockScreenTimer } from '@lapel/app/src/services/LockScreenTimer';

export interface FakeLockScreenTimer extends LockScreenTimer {
    getCountdowns(): readonly Countdown[];
}

export function createFakeLockScreenTimer(): FakeLockScreenTimer {
    let shownCountdowns: readonly Countdown[] = [];
    return {
        getCountdowns: () => shownCountdowns,
        async setCountdowns(countdowns) {
            shownCountdowns = countdowns;
        },
    };
}
