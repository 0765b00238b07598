import { checkSessionContract } from '@lapel/domain/contracts/account';
import { AppError } from '@lapel/domain/core/errors';
import { updateDocument } from '@lapel/domain/sync/change';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildGarment, buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { selectDocument } from './syncSelectors';
import { commitChanges, syncNow } from './syncThunks';

async function renderWithRejectedRename() {
    const garment = buildGarment({ name: 'Oxford shirt' });
    const app = await renderApp({ garments: [garment] });
    app.services.callableClient.setHandler(checkSessionContract, () => ({}));
    jest.spyOn(app.services.syncServer, 'push').mockRejectedValueOnce(
        new AppError('permissionDenied', 'denied'),
    );
    await act(async () => {
        app.store.dispatch(
            commitChanges([updateDocument('garments', garment.id, { name: 'Linen shirt' })]),
        );
        await app.store.dispatch(syncNow());
    });
    await userEvent.press(screen.getByText('1 change wasn’t synced. Review it.'));
    return { getName: () => selectDocument(app.store.getState(), 'garments', garment.id)?.name };
}

describe('first sync', () => {
    it('offers a retry, and not onboarding, when the first pull fails', async () => {
        const services = createTestServices();
        const pull = jest
            .spyOn(services.syncServer, 'pull')
            .mockRejectedValue(new AppError('offline', 'no network'));
        await renderApp({ services, profiles: [buildProfile({ language: 'fr' })] });
        expect(screen.getByText('Your wardrobe didn’t load')).toBeOnTheScreen();

        pull.mockRestore();
        await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

        expect(await screen.findByLabelText('Penderie')).toBeOnTheScreen();
    });
});

describe('sync banner', () => {
    it('says that changes stay on the phone while it is offline', async () => {
        const { services } = await renderApp();

        await act(async () => services.connectivity.setIsOnline(false));

        expect(screen.getByText('Offline. Changes are saved on this phone.')).toBeOnTheScreen();
    });

    it('says when the phone’s storage cannot be written', async () => {
        const { services, store } = await renderApp();
        jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

        await act(async () =>
            store.dispatch(commitChanges([updateDocument('profiles', 'main', { dressiness: 5 })])),
        );

        expect(await screen.findByText(/can’t save on this phone/)).toBeOnTheScreen();
    });
});

describe('rejected operations', () => {
    it('applies a rejected change when the user retries it', async () => {
        const { getName } = await renderWithRejectedRename();

        await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

        expect(getName()).toBe('Linen shirt');
    });

    it('drops a rejected change when the user discards it', async () => {
        const { getName } = await renderWithRejectedRename();

        await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
        await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

        expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
        expect(getName()).toBe('Oxford shirt');
    });
});
