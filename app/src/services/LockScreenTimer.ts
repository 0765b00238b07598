export interface Countdown {
    id: string;
    title: string;
    body: string;
    /** Replaces `body` where the countdown stays on screen after `endsAt`. */
    endedBody: string;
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
    /** Reports taps on a countdown, also the one that launched the app. Returns the unsubscriber. */
    subscribeToPresses(listener: () => void): () => void;
}
