import {
    rateOutfitContract,
    suggestOutfitsContract,
    toSuggestOutfitsOutput,
} from '@lapel/domain/contracts/outfits';
import { getWeatherContract } from '@lapel/domain/contracts/weather';
import { getCurrentUsage } from '@lapel/domain/plans/usage';
import type { Profile } from '@lapel/domain/profile/profile';
import { rateOutfit } from '@lapel/domain/stylist/rateOutfit';
import { suggestOutfits } from '@lapel/domain/stylist/suggestOutfits';
import type { Forecast } from '@lapel/domain/weather/forecast';

import { buildProfile } from '../factories/coreFactories';
import { buildSmallWardrobe } from '../factories/outfitFactories';
import { createTestServices, TEST_NOW } from '../testServices';
import type { TestStoreOptions } from '../testStore';
import { TEST_TIME_ZONE } from '../testTimeZone';
import { renderApp, type RenderedApp } from './renderApp';

export interface StylistAppOptions extends TestStoreOptions {
    profile?: Partial<Profile>;
    /** Also makes its location the home city. */
    forecast?: Forecast;
    usedRequestCount?: number;
    stylingNote?: string;
}

/**
 * Renders the app for a user with AI consent and a small wardrobe. The real engine answers behind
 * the fake callable client, and each answer reports one request more than `usedRequestCount`.
 */
export function renderStylistApp({
    services = createTestServices(),
    garments = Object.values(buildSmallWardrobe()),
    profile,
    forecast,
    usedRequestCount = 0,
    stylingNote,
    ...documents
}: StylistAppOptions = {}): Promise<RenderedApp> {
    const { callableClient, accountReader } = services;
    accountReader.setUsage({ outfitRequests: usedRequestCount });
    callableClient.setHandler(
        suggestOutfitsContract,
        (input, { requestId }) =>
            toSuggestOutfitsOutput(suggestOutfits(input), requestId, () => stylingNote ?? null),
        {
            ...getCurrentUsage(null, TEST_NOW, TEST_TIME_ZONE),
            outfitRequests: usedRequestCount + 1,
        },
    );
    callableClient.setHandler(rateOutfitContract, rateOutfit);
    if (forecast !== undefined) {
        callableClient.setHandler(getWeatherContract, () => forecast);
    }
    const homeLocation = forecast
        ? { lat: forecast.lat, lon: forecast.lon, name: 'Home city' }
        : null;
    const profiles = [buildProfile({ aiConsent: true, homeLocation, ...profile })];
    return renderApp({ ...documents, services, garments, profiles });
}
