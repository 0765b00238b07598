import { AppError } from '@lapel/domain/core/errors';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS } from '@lapel/domain/sync/collections';
import { validateChange } from '@lapel/domain/sync/operation';
import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../dev/fakes/fakeDevice';
import accountV1 from '../../../dev/fixtures/accountV1.json';
import phoneStoreV1 from '../../../dev/fixtures/phoneStoreV1.json';
import { renderApp } from '../../../dev/testing/screens/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';
import { createTestStore } from '../../../dev/testing/testStore';

const { recordedAt, storedValues } = phoneStoreV1;

/** The phone is offline, so all that it shows comes from the recording. */
function createRecordedServices() {
    const services = createTestServices();
    const refuseRequest = () => Promise.reject(new AppError('offline', 'no network'));
    services.clock.setNow(recordedAt);
    services.connectivity.setIsOnline(false);
    return {
        ...services,
        syncServer: { push: refuseRequest, pull: refuseRequest },
        keyValueStorage: createMemoryStorage(new Map(Object.entries(storedValues))),
    };
}

async function openRecordedState() {
    return (await createTestStore({ services: createRecordedServices() })).store.getState();
}

describe('a phone store in format version 1', () => {
    it('opens with every slice as it was recorded', async () => {
        const { documents, _persist, ...slices } = JSON.parse(storedValues['persist:lapel']);
        const expectedState = Object.fromEntries(
            Object.entries<string>(slices).map(([name, text]) => [name, JSON.parse(text)]),
        );

        expect(await openRecordedState()).toMatchObject(expectedState);
    });

    it.each(COLLECTION_NAMES)('opens with all the %s of its account, each valid', async (name) => {
        const expectedEntries = Object.entries(accountV1)
            .filter(([path]) => path.startsWith(`users/owner/${name}/`))
            .map(([path, fields]) => [path.split('/').at(-1), fields]);

        const documentsById = (await openRecordedState()).documents.collections[name];

        expect(documentsById).toMatchObject(Object.fromEntries(expectedEntries));
        for (const { revision, ...fields } of Object.values(documentsById)) {
            expect(COLLECTION_SCHEMAS[name].safeParse(fields).error).toBeUndefined();
        }
    });

    it('has unsent changes that are still valid', async () => {
        const changes = (await openRecordedState()).outbox.pending.flatMap(
            (operation) => operation.changes,
        );

        expect(changes).toHaveLength(3);
        expect(() => changes.forEach(validateChange)).not.toThrow();
    });

    it.each([
        ['Home', 'London'],
        ['Wardrobe', 'Chemise écrue'],
        ['Outfits', 'Quiet neutrals'],
        ['Laundry', 'Mixed load'],
        ['Trips', 'Lisbon'],
    ] as const)('fills the %s tab', async (tab, expectedText) => {
        const app = await renderApp({ services: createRecordedServices() });

        await app.openScreen('Tabs', { screen: tab });

        expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
    });
});
