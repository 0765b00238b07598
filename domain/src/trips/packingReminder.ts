import { addDaysToDate, getLocalTimestamp } from '../core/dates';
import type { Trip } from './trip';

/** Two evenings ahead leaves time to wash and dry what the trip needs. */
const LEAD_DAY_COUNT = 2;
const REMINDER_HOUR = 18;

/** Returns the reminder's timestamp, or null for a trip that was created after it. */
export function getPackingReminderTime(
    { startDate, createdAt }: Pick<Trip, 'startDate' | 'createdAt'>,
    phoneTimeZone: string,
): number | null {
    const date = addDaysToDate(startDate, -LEAD_DAY_COUNT);
    const timestamp = getLocalTimestamp(date, REMINDER_HOUR, phoneTimeZone);
    return timestamp > createdAt ? timestamp : null;
}
