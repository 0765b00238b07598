export interface Clock {
    now(): number;
    /** The phone's current IANA zone. `Date` keeps the old one after travel. */
    getTimeZone(): string;
}
