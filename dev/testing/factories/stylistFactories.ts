import { HOUR_MS } from '@lapel/domain/core/dates';
import type { Colour } from '@lapel/domain/garments/colours';
import type { Garment } from '@lapel/domain/garments/garment';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';
import { EMPTY_REQUEST, type OutfitRequest } from '@lapel/domain/requests/outfitRequest';
import { createBlankContext, type StylistContext } from '@lapel/domain/stylist/context';
import type { WeatherHour } from '@lapel/domain/weather/forecast';

import { buildGarment } from './coreFactories';

const MIDNIGHT = Date.UTC(2027, 0, 12);

/** 07:00 on the first day of `buildHours`, in the test context's zone, UTC. */
export const STYLIST_NOW = MIDNIGHT + 7 * HOUR_MS;

/** A garment named "{colour} {type}". */
export function buildPiece(
    type: GarmentType,
    colour: Colour,
    overrides: Partial<Garment> = {},
): Garment {
    return buildGarment({ type, colours: [colour], name: `${colour} ${type}`, ...overrides });
}

/** One dry, calm day for each of `dayTempsC`. `changesByHour` counts hours from the first midnight. */
export function buildHours(
    dayTempsC: readonly number[],
    changesByHour: Record<number, Partial<WeatherHour>> = {},
): WeatherHour[] {
    return dayTempsC.flatMap((tempC, dayIndex) =>
        Array.from({ length: 24 }, (_, hour): WeatherHour => {
            const index = 24 * dayIndex + hour;
            const time = MIDNIGHT + index * HOUR_MS;
            return {
                time,
                tempC,
                precipMm: 0,
                windMs: 1,
                symbol: 'cloudy',
                ...changesByHour[index],
            };
        }),
    );
}

export function buildStylistContext(
    overrides: Partial<Omit<StylistContext, 'profile'>> & {
        profile?: Partial<StylistContext['profile']>;
    } = {},
): StylistContext {
    const context = createBlankContext(STYLIST_NOW, 1);
    return { ...context, ...overrides, profile: { ...context.profile, ...overrides.profile } };
}

export function buildRequest(overrides: Partial<OutfitRequest> = {}): OutfitRequest {
    return { ...EMPTY_REQUEST, ...overrides };
}
