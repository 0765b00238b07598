import { z } from 'zod';

import { listDates } from '../core/dates';
import { dateSchema } from '../core/primitives';
import { profileSchema } from '../profile/profile';
import { formatTemperature } from '../weather/temperature';
import { type ClimateClass, getTypicalWeather, SNOW_TEMP_C } from './climate';
import { type TripMessageId, writeTripMessage } from './messages';
import { tripSchema } from './trip';
import { getDateRangeError } from './tripForm';

export const seasonNoteInputSchema = z
    .object({
        lat: tripSchema.shape.lat,
        lon: tripSchema.shape.lon,
        startDate: dateSchema,
        endDate: dateSchema,
        language: profileSchema.shape.language,
        temperatureUnit: profileSchema.shape.temperatureUnit,
    })
    .refine((range) => getDateRangeError(range) === null, 'Expected a range of 1 to 30 days');
export type SeasonNoteInput = z.infer<typeof seasonNoteInputSchema>;

function getAdviceId(maxTempC: number): TripMessageId {
    if (maxTempC >= 26) {
        return 'seasonHot';
    }
    if (maxTempC >= 20) {
        return 'seasonWarm';
    }
    if (maxTempC >= 12) {
        return 'seasonMild';
    }
    return maxTempC > SNOW_TEMP_C ? 'seasonCold' : 'seasonFreezing';
}

/** Describes the middle of the date range. */
export function writeSeasonNote(input: SeasonNoteInput, climateClass: ClimateClass): string {
    const { startDate, endDate, language, temperatureUnit } = input;
    const dates = listDates(startDate, endDate);
    const middleDate = dates[Math.floor(dates.length / 2)] ?? startDate;
    const { minTempC, maxTempC, precipitation } = getTypicalWeather(
        climateClass,
        input,
        middleDate,
    );
    const rainIds = {
        rare: 'rainRare',
        occasional: 'rainOccasional',
        frequent: 'rainFrequent',
    } as const;
    const snowIds = { rare: 'rainRare', occasional: 'snowLikely', frequent: 'snowLikely' } as const;
    return [
        writeTripMessage(language, 'typicalTemps', {
            low: formatTemperature(minTempC, temperatureUnit),
            high: formatTemperature(maxTempC, temperatureUnit),
        }),
        writeTripMessage(language, (maxTempC > SNOW_TEMP_C ? rainIds : snowIds)[precipitation]),
        writeTripMessage(language, getAdviceId(maxTempC)),
    ].join(' ');
}
