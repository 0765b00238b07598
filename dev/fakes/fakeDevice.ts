import type { Clock } from '@lapel/app/src/services/Clock';
import type { Connectivity } from '@lapel/app/src/services/Connectivity';
import type { KeyValueStorage } from '@lapel/app/src/services/KeyValueStorage';
import type { UptimeClock } from '@lapel/app/src/services/UptimeClock';

export interface FakeClock extends Clock {
    setNow(timestamp: number): void;
    setTimeZone(timeZone: string): void;
}

export function createFakeClock(initialNow: number, initialTimeZone: string): FakeClock {
    let now = initialNow;
    let timeZone = initialTimeZone;
    return {
        now: () => now,
        getTimeZone: () => timeZone,
        setNow(timestamp) {
            now = timestamp;
        },
        setTimeZone(newTimeZone) {
            timeZone = newTimeZone;
        },
    };
}

export interface FakeUptimeClock extends UptimeClock {
    setUptime(uptime: number): void;
}

export function createFakeUptimeClock(): FakeUptimeClock {
    let uptime = 0;
    return {
        getUptime: () => uptime,
        setUptime(newUptime) {
            uptime = newUptime;
        },
    };
}

export interface FakeConnectivity extends Connectivity {
    setIsOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
    const listeners = new Set<(isOnline: boolean) => void>();
    let isOnline = true;
    return {
        subscribe(listener) {
            listeners.add(listener);
            listener(isOnline);
            return () => listeners.delete(listener);
        },
        setIsOnline(newIsOnline) {
            isOnline = newIsOnline;
            listeners.forEach((listener) => listener(isOnline));
        },
    };
}

export function createMemoryStorage(values: Map<string, string> = new Map()): KeyValueStorage {
    return {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
    };
}
