/** The zone of fake clocks, test calls, seeded counters and browser contexts. */
export const TEST_TIME_ZONE = 'Europe/London';
