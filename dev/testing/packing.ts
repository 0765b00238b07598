import type { Garment } from '@lapel/domain/garments/garment';
import { completeSuitcase } from '@lapel/domain/trips/completeSuitcase';
import type { PackingInput } from '@lapel/domain/trips/packingInput';
import type { Warning } from '@lapel/domain/trips/results';
import { reviewSuitcase } from '@lapel/domain/trips/reviewSuitcase';
import type { WeatherHour } from '@lapel/domain/weather/forecast';

import { createDemoWardrobe } from '../demo/demoWardrobe';
import { buildPackingInput, buildPackingItem, buildPlannedTrip } from './factories/tripFactories';
import { buildForecast } from './factories/weatherFactories';

const NOW = Date.UTC(2027, 0, 12, 9);
export const WARDROBE = createDemoWardrobe(NOW);
export const CASUAL_IDS = [
    'demo-black-t-shirt',
    'demo-straight-jeans',
    'demo-white-leather-trainers',
];

export interface TripOptions {
    garments?: Garment[];
    listedIds?: string[];
    hour?: Partial<WeatherHour>;
    startDate?: string;
}

export function createTripInput(plans: string[], options: TripOptions = {}): PackingInput {
    const { garments = WARDROBE, listedIds = [], hour, startDate = '2027-01-15' } = options;
    const trip = buildPlannedTrip(plans, { startDate });
    return buildPackingInput({
        trip,
        garments,
        now: NOW,
        items: listedIds.map((id) => buildPackingItem(trip.id, id)),
        forecast: buildForecast({ fetchedAt: NOW }, () => ({ tempC: 22, ...hour })),
    });
}

export function addListedIds(input: PackingInput, garmentIds: string[]): PackingInput {
    return { ...input, listedIds: [...input.listedIds, ...garmentIds] };
}

export function completeInput(input: PackingInput): PackingInput {
    return addListedIds(
        input,
        completeSuitcase(input).additions.map(({ garmentId }) => garmentId),
    );
}

export function listPackedTypes({ garments, listedIds }: PackingInput): string[] {
    return garments.filter(({ id }) => listedIds.includes(id)).map(({ type }) => type);
}

export function findWarning(input: PackingInput, kind: Warning['kind']): Warning | undefined {
    return reviewSuitcase(input).warnings.find((warning) => warning.kind === kind);
}

export function listRemedyIds(warning: Warning | undefined): string[] {
    return warning && 'remedyIds' in warning ? warning.remedyIds : [];
}
