import { checkSessionContract, deleteAccountContract } from '@lapel/domain/contracts/account';
import { AppError, type ErrorReason } from '@lapel/domain/core/errors';
import { IDENTITY_TRANSFORM } from '@lapel/domain/photos/garmentPhoto';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { findHome, throwError } from '../../../../dev/testing/screens/accountScreens';
import { fillField, pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { TEST_NOW, TEST_USER } from '../../../../dev/testing/testServices';
import { selectDeviceOnlyPhotoCount } from '../photos/photosSelectors';
import { imageStored } from '../photos/photosSlice';
import { selectDocuments, selectProfile } from '../sync/syncSelectors';
import { syncNow, updateProfile } from '../sync/syncThunks';

const PASSWORD = 'correct horse';

async function runSync({ store }: RenderedApp): Promise<void> {
    await act(() => Promise.allSettled([store.dispatch(syncNow())]));
}

/** Answers as the rules and `checkSession` do. Returns a function that ends the refusal. */
function refuseSession({ services }: RenderedApp, reason: ErrorReason): () => void {
    services.callableClient.setHandler(checkSessionContract, () => throwError(reason));
    const spies = (['push', 'pull'] as const).map((method) =>
        jest
            .spyOn(services.syncServer, method)
            .mockRejectedValue(new AppError('permissionDenied', 'Denied by the rules')),
    );
    return () => spies.forEach((spy) => spy.mockRestore());
}

/** A phone with one device-only photo. */
async function renderWithPhoto(): Promise<RenderedApp> {
    const garment = buildGarment();
    const photo = {
        id: 'photo',
        createdAt: 1,
        deletedAt: null,
        garmentId: garment.id,
        remoteKey: null,
        bgRemovedKey: null,
        bgRemoved: false,
        transform: IDENTITY_TRANSFORM,
    };
    const app = await renderApp({ garments: [garment], garmentPhotos: [photo] });
    await app.services.fileStorage.saveFile('data:image/jpeg;base64,AAAA', 'photo.jpeg');
    await act(async () =>
        app.store.dispatch(
            imageStored({
                key: photo.id,
                photoId: photo.id,
                format: 'jpeg',
                aspectRatio: 1,
                byteCount: 3,
                storedAt: TEST_NOW,
                uploadStatus: 'none',
                expiresAt: null,
            }),
        ),
    );
    return app;
}

describe('a revoked token', () => {
    async function renderRevoked() {
        const app = await renderWithPhoto();
        const endRefusal = refuseSession(app, 'sessionRevoked');
        await act(async () => app.store.dispatch(updateProfile({ dressiness: 5 })));
        await screen.findByRole('heading', { name: 'Sign in again' });
        endRefusal();
        return app;
    }

    it('asks to sign in again and loses nothing', async () => {
        const { store, services } = await renderRevoked();

        await fillField('Password', PASSWORD);
        await pressLastControl('Sign in');

        await findHome();
        await waitFor(() => expect(store.getState().outbox).toEqual({ pending: [], rejected: [] }));
        expect(selectProfile(store.getState()).dressiness).toBe(5);
        expect(selectDeviceOnlyPhotoCount(store.getState())).toBe(1);
        expect(await services.fileStorage.listFileNames()).toContain('photo.jpeg');
    });

    it('counts what would be lost before another account can sign in', async () => {
        await renderRevoked();

        await pressLastControl('Use another account');

        expect(
            screen.getByText(/^1 change hasn’t been synced\. 1 photo is only on this phone\./),
        ).toBeOnTheScreen();
    });

    it('keeps the data from a new account that has the same address', async () => {
        const { store, services } = await renderRevoked();
        jest.spyOn(services.auth, 'signIn').mockResolvedValue({ ...TEST_USER, uid: 'other' });

        await fillField('Password', PASSWORD);
        await pressLastControl('Sign in');

        expect(screen.getByText('This account has been deleted.')).toBeOnTheScreen();
        expect(store.getState().session).toMatchObject({ owner: TEST_USER, status: 'signedOut' });
    });
});

describe('sign-out', () => {
    it('sends waiting changes before it asks', async () => {
        const { store, services, openScreen } = await renderApp();
        await openScreen('Preferences');
        const push = jest
            .spyOn(services.syncServer, 'push')
            .mockImplementation(() => throwError('offline'));
        await act(async () => store.dispatch(updateProfile({ dressiness: 5 })));
        push.mockRestore();

        await pressLastControl(/Sign out/);

        expect(await screen.findByText(/It comes back when you sign in/)).toBeOnTheScreen();
    });

    it('clears the store, the files and the scheduled notifications', async () => {
        const { store, services, openScreen } = await renderWithPhoto();
        await services.push.schedule(TEST_NOW + 1, 'Title', 'Body', {
            id: 'reminder',
            target: { screen: 'home', id: null },
        });
        await openScreen('Preferences');

        await pressLastControl(/Sign out/);
        await pressLastControl('Sign out anyway');

        await screen.findByRole('button', { name: 'Get started' });
        expect(selectDocuments(store.getState(), 'garments')).toEqual([]);
        expect(await services.fileStorage.listFileNames()).toEqual([]);
        expect(services.push.listScheduled()).toEqual([]);
    });
});

describe('account deletion', () => {
    async function renderFailedDeletion(): Promise<RenderedApp> {
        const app = await renderApp();
        const { callableClient } = app.services;
        callableClient.setHandler(deleteAccountContract, () => throwError('internal'));
        await app.openScreen('DeleteAccount');
        await pressLastControl('Delete my account');
        await pressLastControl('Delete for good');
        await screen.findByText('Something went wrong. Try again.');
        return app;
    }

    it('completes on a retry after a failure', async () => {
        const { services } = await renderFailedDeletion();
        services.callableClient.setHandler(deleteAccountContract, () => ({}));

        await pressLastControl('Delete my account');
        await pressLastControl('Delete for good');

        expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    });

    it('can still be retried once the server refuses the half-deleted account', async () => {
        const app = await renderFailedDeletion();
        refuseSession(app, 'accountDeleted');
        await runSync(app);
        await screen.findByText('The deletion didn’t finish');
        app.services.callableClient.setHandler(deleteAccountContract, () => ({}));

        await pressLastControl('Try again');

        expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    });

    it('clears a phone with pending writes after another phone deleted the account', async () => {
        const app = await renderWithPhoto();
        refuseSession(app, 'accountDeleted');
        app.services.callableClient.setHandler(deleteAccountContract, () =>
            throwError('unauthenticated'),
        );

        await act(async () => app.store.dispatch(updateProfile({ dressiness: 5 })));

        await screen.findByRole('button', { name: 'Get started' });
        expect(app.store.getState().outbox.pending).toEqual([]);
        expect(await app.services.fileStorage.listFileNames()).toEqual([]);
    });
});
