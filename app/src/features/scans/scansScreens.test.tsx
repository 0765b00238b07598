import { scanLaundryContract, type ScanMatch } from '@lapel/domain/contracts/scans';
import { AppError } from '@lapel/domain/core/errors';
import type { Garment } from '@lapel/domain/garments/garment';
import { screen, userEvent } from '@testing-library/react-native';

import { createFakePhoto } from '../../../../dev/fakes/fakePhotoServices';
import { buildGarment, buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { buildSocks } from '../../../../dev/testing/factories/laundryFactories';
import { buildMatch } from '../../../../dev/testing/factories/scanFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import type { TestStoreOptions } from '../../../../dev/testing/testStore';
import { selectDocuments } from '../sync/syncSelectors';

const CONSENTS = { aiConsent: true, photoConsent: true };
const shirt = buildGarment({ name: 'Red shirt' });
const jeans = buildGarment({ name: 'Blue jeans', type: 'jeans' });

async function renderScan(options: TestStoreOptions = {}): Promise<RenderedApp> {
    const app = await renderApp({
        garments: [shirt, jeans],
        profiles: [buildProfile(CONSENTS)],
        ...options,
    });
    app.services.photoPicker.setPhotos([createFakePhoto(app.services.fileStorage)]);
    await app.openScreen('LaundryScan');
    return app;
}

async function renderResult(matches: ScanMatch[], garments = [shirt, jeans]): Promise<RenderedApp> {
    const app = await renderScan({ garments });
    app.services.callableClient.setHandler(scanLaundryContract, () => ({ matches }));
    await pressControl('button', 'Choose from library');
    return app;
}

async function renderFailure(error: AppError): Promise<RenderedApp> {
    const app = await renderScan();
    app.services.callableClient.setHandler(scanLaundryContract, () => Promise.reject(error));
    await pressControl('button', 'Choose from library');
    return app;
}

function listNames({ store }: RenderedApp, state: Garment['laundryState']): string[] {
    return selectDocuments(store.getState(), 'garments')
        .filter(({ laundryState }) => laundryState === state)
        .map(({ name }) => name);
}

describe('before the photo', () => {
    it('names the missing consent and takes no photo', async () => {
        await renderScan({ profiles: [buildProfile({ aiConsent: true, photoConsent: false })] });

        expect(await screen.findByText(/photo services/i)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
    });

    it.each(['See plans', 'Take a photo'])(
        'opens the paywall on "%s" once the allowance is used',
        async (label) => {
            const services = createTestServices();
            services.accountReader.setUsage({ laundryScans: 1 });
            await renderScan({ services });

            await pressControl('button', label);

            expect(await screen.findByText('You’ve used today’s laundry scans')).toBeOnTheScreen();
        },
    );

    it('explains that it needs a connection', async () => {
        const services = createTestServices();
        services.connectivity.setIsOnline(false);
        await renderScan({ services });

        expect(await screen.findByText(/^Scanning needs a connection/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
    });

    it('asks for garments while there is nothing to launder', async () => {
        await renderScan({ garments: [buildGarment({ type: 'boots' })] });

        expect(await screen.findByText('Nothing to look for yet')).toBeOnTheScreen();
    });
});

describe('a running scan', () => {
    it('asks before it is left, because it may still be counted', async () => {
        const { services } = await renderScan();
        services.callableClient.setHandler(scanLaundryContract, () => new Promise(() => undefined));
        await pressControl('button', 'Choose from library');
        await screen.findByText('Looking for your pieces…');

        await pressControl('button', 'Back');

        expect(await screen.findByText('Leave this scan?')).toBeOnTheScreen();
    });
});

describe('the checklist', () => {
    it('scans a photo from the camera', async () => {
        const { services } = await renderScan();
        services.callableClient.setHandler(scanLaundryContract, () => ({
            matches: [buildMatch(shirt)],
        }));

        await pressControl('button', 'Take a photo');
        await pressControl('button', 'Take photo');

        expect(await screen.findByRole('checkbox', { name: /Red shirt/ })).toBeChecked();
    });

    it('marks only the ticked pieces, and Undo restores them', async () => {
        const app = await renderResult([
            buildMatch(shirt),
            buildMatch(jeans, { basis: 'colour', confidence: 0.3 }),
        ]);

        await pressControl('button', 'Mark 1 piece dirty');
        expect(listNames(app, 'dirty')).toEqual(['Red shirt']);

        await pressControl('button', 'Undo');
        expect(listNames(app, 'dirty')).toEqual([]);
    });

    it('takes the count of identical socks from the user and leaves a piece in the wash', async () => {
        const socks = buildSocks(6);
        const washing = buildGarment({ name: 'Grey hoodie', laundryState: 'washing' });
        const app = await renderResult(
            [buildMatch(washing), buildMatch(socks[0]!, { basis: 'colour', confidence: 0.3 })],
            [washing, ...socks],
        );

        await pressControl('checkbox', /Navy socks/);
        await pressControl('button', 'Increase: Navy socks');
        expect(screen.getByText('Stays in the wash')).toBeOnTheScreen();
        await pressControl('button', 'Mark 2 pieces dirty');

        expect(listNames(app, 'dirty')).toEqual(['Navy socks', 'Navy socks']);
        expect(listNames(app, 'washing')).toEqual(['Grey hoodie']);
    });

    it('adds a piece that the scan missed', async () => {
        const app = await renderResult([buildMatch(shirt)]);

        await pressControl('button', 'Add a missed piece');
        await pressControl('checkbox', /Blue jeans/);
        await pressControl('button', 'Done');
        await pressControl('button', 'Mark 2 pieces dirty');

        expect(listNames(app, 'clean')).toEqual([]);
    });

    it('asks before an unconfirmed list is left', async () => {
        await renderResult([buildMatch(shirt)]);
        await screen.findByText('Check the list');

        await userEvent.press(screen.getByRole('button', { name: 'Back' }));

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('says that a scan without a match was not counted', async () => {
        await renderResult([]);

        expect(await screen.findByText(/^This scan wasn’t counted/)).toBeOnTheScreen();
    });
});

describe('a failed scan', () => {
    it('is tried again with the same request id', async () => {
        const { services } = await renderFailure(new AppError('timeout', 'No response'));
        await screen.findByText('The scan didn’t finish');
        services.callableClient.setHandler(scanLaundryContract, () => ({
            matches: [buildMatch(shirt)],
        }));

        await pressControl('button', 'Try again');

        await screen.findByText('Check the list');
        const [first, second] = services.callableClient.calls.filter(
            ({ name }) => name === 'scanLaundry',
        );
        expect(second?.requestId).toBe(first?.requestId);
    });

    it('asks for another photo where the file is at fault', async () => {
        await renderFailure(new AppError('photoTruncated', 'Incomplete JPEG'));

        expect(await screen.findByRole('button', { name: 'Use another photo' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
    });

    it('opens the paywall where the server refuses it', async () => {
        await renderFailure(
            new AppError('limitReached', 'No scans left', { counter: 'laundryScans' }),
        );

        expect(await screen.findByText(/laundry scan a day/)).toBeOnTheScreen();
    });
});
