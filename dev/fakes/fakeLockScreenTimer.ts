import type { Countdown, LockScreenTimer } from '@lapel/app/src/services/LockScreenTimer';

export interface FakeLockScreenTimer extends LockScreenTimer {
    getCountdowns(): readonly Countdown[];
    pressCountdown(): void;
}

export function createFakeLockScreenTimer(): FakeLockScreenTimer {
    const listeners = new Set<() => void>();
    let shownCountdowns: readonly Countdown[] = [];
    return {
        getCountdowns: () => shownCountdowns,
        pressCountdown: () => listeners.forEach((listener) => listener()),
        async setCountdowns(countdowns) {
            shownCountdowns = countdowns;
        },
        subscribeToPresses(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
