import { addDaysToDate, getLocalDate, HOUR_MS } from '@lapel/domain/core/dates';
import type { Page } from 'playwright-core';

import { buildTrip } from '../../../dev/testing/factories/tripFactories';
import { returnToForeground } from '../../../e2e/support/controls';
import type { Scene } from '../scene';
import { interceptCall } from './support/steps';

async function advanceClock(page: Page, hourCount: number): Promise<void> {
    await page.evaluate(`previewServices.clock.now = () => Date.now() + ${hourCount * HOUR_MS}`);
    await returnToForeground(page);
}

export const scenes: Scene[] = [
    {
        name: 'weather',
        async run({ t, openApp, capture }) {
            const page = await openApp({ profile: { homeLocation: null } });
            const chooseCityButton = page.getByRole('button', {
                name: t('weather:prompt.chooseCity'),
            });
            const searchField = page.getByRole('textbox', { name: t('weather:search.label') });
            const forecastTitle = page.getByRole('button', { name: /Portland, −?\d+°/ });
            await chooseCityButton.waitFor();
            await capture(page, 'city-prompt');
            // Headless Chromium denies the permission outright, so the unasked state is simulated.
            await page.evaluate(
                "previewServices.location.getPermission = async () => 'undetermined'",
            );
            await advanceClock(page, 0);
            await page.getByRole('button', { name: t('weather:position.use') }).waitFor();
            await capture(page, 'location-prompt');

            await chooseCityButton.click();
            const searchCall = interceptCall(page, 'searchCities');
            await searchField.fill('Xqzzy');
            const timeOutSearchCall = await searchCall;
            await capture(page, 'search-loading');
            await timeOutSearchCall();
            await page.getByRole('alert').waitFor();
            await capture(page, 'search-failed');
            await page.getByRole('button', { name: t('common:tryAgain') }).click();
            await page.getByText(t('weather:search.noResults', { query: 'Xqzzy' })).waitFor();
            await capture(page, 'search-empty');
            await searchField.fill('Portl');
            const firstResult = page.getByRole('button', { name: /Portland Oregon/ });
            await firstResult.waitFor();
            await capture(page, 'search-results');

            const forecastCall = interceptCall(page, 'getWeather');
            await firstResult.click();
            const timeOutForecastCall = await forecastCall;
            await capture(page, 'loading');
            await timeOutForecastCall();
            await page.getByText(t('weather:unavailable.title')).waitFor();
            await capture(page, 'unavailable');

            await page.getByRole('button', { name: t('common:tryAgain') }).click();
            await forecastTitle.waitFor();
            await capture(page, 'forecast');
            await forecastTitle.click();
            await searchField.waitFor();
            await capture(page, 'location');
            await page.getByRole('button', { name: t('common:back') }).click();

            await page.context().setOffline(true);
            await advanceClock(page, 3);
            await page.getByText(new RegExp(t('weather:lastUpdated', { time: '.+' }))).waitFor();
            await capture(page, 'stale');
            await advanceClock(page, 25);
            await page.getByText(t('weather:unavailable.offlineMessage')).waitFor();
            await capture(page, 'offline');
        },
    },
    {
        name: 'travelMode',
        async run({ openApp, capture }) {
            const today = getLocalDate(Date.now(), 'UTC');
            const trip = buildTrip({
                destinationName: 'Santa Cruz de Tenerife',
                lat: 28.47,
                lon: -16.25,
                timeZone: 'Atlantic/Canary',
                startDate: today,
                endDate: addDaysToDate(today, 3),
            });
            const page = await openApp({
                profile: { travelModeTripId: trip.id },
                documents: { trips: [trip] },
            });
            await page.getByText(/Tenerife, −?\d+°/).waitFor();
            await capture(page, 'travel-mode');
        },
    },
];
