import { createTestUser } from '../dev/testing/emulator/emulatorUsers';
import { openSignedInPage } from './support/browser';

it('asks for a city when location is denied, and then shows its weather', async () => {
    const page = await openSignedInPage(await createTestUser({ profile: { homeLocation: null } }));

    await page.getByText('Which city are you in?').waitFor();
    await page.getByRole('button', { name: 'Choose a city' }).click();
    await page.getByRole('textbox', { name: 'Search for a city' }).fill('münchen');
    await page.getByRole('button', { name: 'Munich Germany' }).click();

    await page.getByText(/^Munich, −?\d+°$/).waitFor();
    expect(await page.getByRole('img', { name: /^(Now|\d\d:00), −?\d+°/ }).count()).toBe(24);
});

it('names the city at the phone’s position', async () => {
    const page = await openSignedInPage(await createTestUser(), {
        geolocation: { latitude: 45.4642, longitude: 9.19 },
    });

    await page.getByText(/^Milan, −?\d+°$/).waitFor();
});
