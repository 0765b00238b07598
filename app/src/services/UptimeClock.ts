/** A clock that the user cannot set. It runs while the phone sleeps and restarts with the phone. */
export interface UptimeClock {
    /** Milliseconds since boot. */
    getUptime(): number;
}
