import { checkSessionContract, deleteAccountContract } from '@lapel/domain/contracts/account';
import { issueCodeContract, verifyCodeContract } from '@lapel/domain/contracts/auth';
import { AppError, type ErrorReason } from '@lapel/domain/core/errors';
import { IDENTITY_TRANSFORM } from '@lapel/domain/photos/garmentPhoto';
import { createDocument } from '@lapel/domain/sync/change';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Localization from 'expo-localization';

import { buildGarment, buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { createTestServices, TEST_NOW, TEST_USER } from '../../../../dev/testing/testServices';
import { selectDeviceOnlyPhotoCount } from '../photos/photosSelectors';
import { imageStored } from '../photos/photosSlice';
import { selectDocuments, selectProfile } from '../sync/syncSelectors';
import { syncNow, updateProfile } from '../sync/syncThunks';

const PASSWORD = 'correct horse';
const CODE = '004217';

async function pressButton(name: string | RegExp): Promise<void> {
    await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function fillField(label: string, text: string): Promise<void> {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function findHome() {
    return screen.findByRole('button', { name: 'Preferences' });
}

function throwError(reason: ErrorReason): never {
    throw new AppError(reason, `Test failure: ${reason}`);
}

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

function renderSignedOut(): Promise<RenderedApp> {
    return renderApp({ services: createTestServices(null) });
}

async function submitSignIn(email: string): Promise<void> {
    await pressButton('I already have an account');
    await fillField('E-mail', email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');
}

describe('welcome', () => {
    it('switches the language at once', async () => {
        await renderSignedOut();

        await userEvent.press(screen.getByRole('checkbox', { name: 'Deutsch' }));

        expect(screen.getByText('Trag, was du schon hast.')).toBeOnTheScreen();
    });
});

describe('password sign-in', () => {
    it('ignores case and spaces in the address', async () => {
        const { store } = await renderSignedOut();

        await submitSignIn(' Owner@Example.COM ');

        await findHome();
        expect(store.getState().session.owner).toEqual(TEST_USER);
    });

    it.each([
        ['invalidCredentials', 'That e-mail and password don’t match.'],
        ['timeout', 'That took too long. Try again.'],
    ] as const)('shows %s and keeps the form', async (reason, message) => {
        const { services } = await renderSignedOut();
        jest.spyOn(services.auth, 'signIn').mockImplementation(() => throwError(reason));

        await submitSignIn(TEST_USER.email);

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_USER.email);
        expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
    });

    it('names each invalid field of a sign-up', async () => {
        await renderSignedOut();
        await pressButton('Get started');
        await fillField('E-mail', 'ana@example');
        await fillField('Password', 'short');

        await pressButton('Create account');

        expect(screen.getByRole('alert', { name: /Enter an address/ })).toBeOnTheScreen();
        expect(screen.getByRole('alert', { name: /at least 8/ })).toBeOnTheScreen();
    });
});

describe('code sign-in', () => {
    async function renderCodeRequest(entryLabel: string, isPasswordReplaced = false) {
        const app = await renderSignedOut();
        const { callableClient } = app.services;
        callableClient.setHandler(issueCodeContract, () => ({ retryAfterSeconds: 30 }));
        callableClient.setHandler(verifyCodeContract, ({ email, code }) => {
            if (code !== CODE) {
                throw new AppError('codeInvalid', 'Wrong code', { remainingCount: 4 });
            }
            return { customToken: email, isPasswordReplaced };
        });
        await pressButton('I already have an account');
        await fillField('E-mail', TEST_USER.email);
        await pressButton(entryLabel);
        return app;
    }

    async function renderCodeEntry(entryLabel = 'E-mail me a code instead', isReplaced = false) {
        const app = await renderCodeRequest(entryLabel, isReplaced);
        await pressButton('Send code');
        return app;
    }

    it('accepts a pasted code with a space and leading zeros', async () => {
        await renderCodeEntry();

        await fillField('Code', '004 217');

        expect(await findHome()).toBeOnTheScreen();
    });

    it('says how many tries are left after a wrong code', async () => {
        await renderCodeEntry();

        await fillField('Code', '111111');

        expect(screen.getByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
    });

    it('reports a mail failure and keeps the address', async () => {
        const { services } = await renderCodeRequest('E-mail me a code instead');
        services.callableClient.setHandler(issueCodeContract, () => throwError('mailUnavailable'));

        await pressButton('Send code');

        expect(screen.getByText('We couldn’t send the e-mail. Try again.')).toBeOnTheScreen();
        expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_USER.email);
    });

    it('offers a new code only after the cooldown', async () => {
        const { services } = await renderCodeEntry();
        expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();

        services.clock.setNow(TEST_NOW + 30_000);

        expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
    });

    it('retries a failed sign-in without spending the code again', async () => {
        const { services } = await renderCodeEntry();
        jest.spyOn(services.auth, 'signInWithToken').mockImplementationOnce(() =>
            throwError('offline'),
        );
        await fillField('Code', CODE);
        services.callableClient.setHandler(verifyCodeContract, () => throwError('codeExpired'));

        await pressButton('Continue');

        expect(await findHome()).toBeOnTheScreen();
    });

    it('sets a new password after "Forgot password?"', async () => {
        const { services } = await renderCodeEntry('Forgot password?');
        const setPassword = jest.spyOn(services.auth, 'setPassword');
        await fillField('Code', CODE);

        await fillField('New password', PASSWORD);
        await pressButton('Save password');

        await findHome();
        expect(setPassword).toHaveBeenCalledWith(PASSWORD);
    });

    it('explains that an unverified password has stopped working', async () => {
        await renderCodeEntry('E-mail me a code instead', true);

        await fillField('Code', CODE);

        expect(screen.getByText(/the password set before that no longer works/)).toBeOnTheScreen();
    });
});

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
        await pressButton('Sign in');

        await findHome();
        await waitFor(() => expect(store.getState().outbox).toEqual({ pending: [], rejected: [] }));
        expect(selectProfile(store.getState()).dressiness).toBe(5);
        expect(selectDeviceOnlyPhotoCount(store.getState())).toBe(1);
        expect(await services.fileStorage.listFileNames()).toContain('photo.jpeg');
    });

    it('counts what would be lost before another account can sign in', async () => {
        await renderRevoked();

        await pressButton('Use another account');

        expect(
            screen.getByText(/^1 change hasn’t been synced\. 1 photo is only on this phone\./),
        ).toBeOnTheScreen();
    });

    it('keeps the data from a new account that has the same address', async () => {
        const { store, services } = await renderRevoked();
        jest.spyOn(services.auth, 'signIn').mockResolvedValue({ ...TEST_USER, uid: 'other' });

        await fillField('Password', PASSWORD);
        await pressButton('Sign in');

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

        await pressButton(/Sign out/);

        expect(await screen.findByText(/It comes back when you sign in/)).toBeOnTheScreen();
    });

    it('clears the store, the files and the scheduled notifications', async () => {
        const { store, services, openScreen } = await renderWithPhoto();
        await services.push.schedule(TEST_NOW + 1, 'Title', 'Body', {
            id: 'reminder',
            target: { screen: 'home', id: null },
        });
        await openScreen('Preferences');

        await pressButton(/Sign out/);
        await pressButton('Sign out anyway');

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
        await pressButton('Delete my account');
        await pressButton('Delete for good');
        await screen.findByText('Something went wrong. Try again.');
        return app;
    }

    it('completes on a retry after a failure', async () => {
        const { services } = await renderFailedDeletion();
        services.callableClient.setHandler(deleteAccountContract, () => ({}));

        await pressButton('Delete my account');
        await pressButton('Delete for good');

        expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    });

    it('can still be retried once the server refuses the half-deleted account', async () => {
        const app = await renderFailedDeletion();
        refuseSession(app, 'accountDeleted');
        await runSync(app);
        await screen.findByText('The deletion didn’t finish');
        app.services.callableClient.setHandler(deleteAccountContract, () => ({}));

        await pressButton('Try again');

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

describe('onboarding', () => {
    async function continueSteps(stepCount: number): Promise<void> {
        for (let index = 0; index < stepCount; index += 1) {
            await pressButton('Continue');
        }
    }

    it('stores each answer, and leaves the consents off', async () => {
        const { store } = await renderApp({ profiles: [] });

        await userEvent.press(screen.getByRole('checkbox', { name: 'Minimal' }));
        await continueSteps(1);
        await userEvent.press(screen.getByRole('checkbox', { name: 'Orange' }));
        await continueSteps(1);
        await userEvent.press(screen.getByRole('radio', { name: 'Formal' }));
        await continueSteps(2);
        await pressButton('Skip');

        await findHome();
        expect(selectProfile(store.getState())).toMatchObject({
            styleTags: ['minimal'],
            avoidColours: ['orange'],
            dressiness: 5,
            aiConsent: false,
            photoConsent: false,
        });
    });

    it('takes the temperature unit from the phone', async () => {
        const [locale] = Localization.getLocales();
        const { store } = await renderApp({ profiles: [] });
        const getLocales = jest
            .spyOn(jest.requireMock('expo-localization'), 'getLocales')
            .mockReturnValue([{ ...locale, temperatureUnit: 'fahrenheit' }]);

        await userEvent.press(screen.getByRole('checkbox', { name: 'Minimal' }));
        getLocales.mockRestore();

        expect(selectProfile(store.getState()).temperatureUnit).toBe('fahrenheit');
    });

    it('resumes at the same step after a restart', async () => {
        const { store, services } = await renderApp({ profiles: [] });
        await continueSteps(2);
        await act(() => store.persistState());
        await screen.unmountAsync();
        store.dispose();

        await renderApp({ services, profiles: [] });

        expect(screen.getByRole('heading', { name: 'How dressed up?' })).toBeOnTheScreen();
    });

    it('overwrites nothing after another phone has finished it', async () => {
        const { store, services } = await renderApp({ profiles: [] });
        await services.syncServer.push(TEST_USER.uid, {
            id: 'other-phone',
            createdAt: 1,
            firstSentAt: 1,
            changes: [createDocument('profiles', buildProfile({ styleTags: ['edgy'] }))],
        });

        await userEvent.press(screen.getByRole('checkbox', { name: 'Minimal' }));

        await findHome();
        expect(selectProfile(store.getState()).styleTags).toEqual(['edgy']);
    });
});
