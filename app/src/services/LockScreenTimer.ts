export interface Countdown {
    id: string;
    title: string;
    body: string;
    startedAt: number;
    endsAt: number;
}

/** An iOS Live Activity or Android ongoing notifications, which count down while the app is closed. */
export interface LockScreenTimer {
    /**
     * Shows exactly `countdowns`, and removes every other one, also those of an earlier launch.
     * Resolves without showing anything where the user has not allowed it.
     */
    setCountdowns(countdowns: readonly Countdown[]): Promise<void>;
}
