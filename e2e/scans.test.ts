import { adminFirestore } from '../dev/testing/emulator/emulatorAdmin';
import { seedDescribedPhoto } from '../dev/testing/emulator/emulatorScans';
import { createTestUser, readDocuments } from '../dev/testing/emulator/emulatorUsers';
import { buildGarment } from '../dev/testing/factories/coreFactories';
import { buildSocks } from '../dev/testing/factories/laundryFactories';
import { renderPilePhoto } from '../dev/testing/factories/pileFactories';
import { waitUntil } from '../dev/testing/waitUntil';
import { openSignedInPage } from './support/browser';
import { pressButton } from './support/controls';
import { choosePhotos } from './support/photos';

it('marks the confirmed pieces of a pile dirty, leaves the wash alone and keeps no photo', async () => {
    const polo = buildGarment({ name: 'Green polo', type: 'polo', colours: ['green'] });
    const knit = buildGarment({
        name: 'Red knit',
        type: 'sweater',
        colours: ['red'],
        laundryState: 'washing',
    });
    const jeans = buildGarment({ name: 'Jeans', type: 'jeans', colours: ['denim'] });
    const socks = buildSocks(6);
    const user = await createTestUser({
        profile: { aiConsent: true, photoConsent: true },
        documents: { garments: [polo, knit, jeans, ...socks] },
    });
    await seedDescribedPhoto(user, polo);
    const listMediaKeys = async (): Promise<string[]> =>
        (await adminFirestore.collection(`users/${user.uid}/media`).listDocuments()).map(
            ({ id }) => id,
        );
    const expectedMediaKeys = await listMediaKeys();
    const page = await openSignedInPage(user);

    await page.getByRole('tab', { name: 'Laundry', exact: true }).click();
    await pressButton(page, 'Scan');
    await choosePhotos(page, page.getByText('Choose from library'), [
        await renderPilePhoto([knit, polo, socks[0]!]),
    ]);
    await page.getByText('Stays in the wash').waitFor();
    await page.getByRole('checkbox', { name: 'Navy socks' }).click();
    await pressButton(page, 'Increase: Navy socks');
    await pressButton(page, 'Mark 3 pieces dirty');

    await page.getByText('3 pieces went to Dirty.').waitFor();
    await waitUntil(async () => {
        const states = (await readDocuments(user.uid, 'garments'))
            .filter(({ laundryState }) => laundryState !== 'clean')
            .map(({ name, laundryState }) => `${name}: ${laundryState}`);
        expect(states.sort()).toEqual([
            'Green polo: dirty',
            'Navy socks: dirty',
            'Navy socks: dirty',
            'Red knit: washing',
        ]);
    });
    expect(await listMediaKeys()).toEqual(expectedMediaKeys);
});
