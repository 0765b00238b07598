import { issueCodeContract, verifyCodeContract } from '@lapel/domain/contracts/auth';
import { AppError } from '@lapel/domain/core/errors';
import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { findHome, throwError } from '../../../../dev/testing/screens/accountScreens';
import { fillField, pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { createTestServices, TEST_NOW, TEST_USER } from '../../../../dev/testing/testServices';

const PASSWORD = 'correct horse';
const CODE = '004217';

function renderSignedOut(): Promise<RenderedApp> {
    return renderApp({ services: createTestServices(null) });
}

async function submitSignIn(email: string): Promise<void> {
    await pressLastControl('I already have an account');
    await fillField('E-mail', email);
    await fillField('Password', PASSWORD);
    await pressLastControl('Sign in');
}

describe('welcome', () => {
    it('switches the language at once', async () => {
        await renderSignedOut();

        await userEvent.press(screen.getByRole('checkbox', { name: 'Deutsch' }));

        expect(screen.getByText('Trag, was du schon hast.')).toBeOnTheScreen();
    });
});

describe('sign-up', () => {
    it('links to the operator’s terms of use', async () => {
        const { services } = await renderSignedOut();
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
        await pressLastControl('Get started');

        await userEvent.press(screen.getByRole('link', { name: 'Terms of use' }));

        expect(openUrl).toHaveBeenCalledWith(services.legalUrls.terms);
    });

    it('mentions no terms that the operator has not set', async () => {
        const legalUrls = { terms: null, privacyPolicy: 'https://example.com/privacy' };
        await renderApp({ services: { ...createTestServices(null), legalUrls } });

        await pressLastControl('Get started');

        expect(screen.getByRole('link')).toHaveTextContent('Privacy policy');
        expect(screen.queryByText(/terms/i)).toBeNull();
    });

    it('names each invalid field of a sign-up', async () => {
        await renderSignedOut();
        await pressLastControl('Get started');
        await fillField('E-mail', 'ana@example');
        await fillField('Password', 'short');

        await pressLastControl('Create account');

        expect(screen.getByRole('alert', { name: /Enter an address/ })).toBeOnTheScreen();
        expect(screen.getByRole('alert', { name: /at least 8/ })).toBeOnTheScreen();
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
        await pressLastControl('I already have an account');
        await fillField('E-mail', TEST_USER.email);
        await pressLastControl(entryLabel);
        return app;
    }

    async function renderCodeEntry(entryLabel = 'E-mail me a code instead', isReplaced = false) {
        const app = await renderCodeRequest(entryLabel, isReplaced);
        await pressLastControl('Send code');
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

        await pressLastControl('Send code');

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

        await pressLastControl('Continue');

        expect(await findHome()).toBeOnTheScreen();
    });

    it('sets a new password after "Forgot password?"', async () => {
        const { services } = await renderCodeEntry('Forgot password?');
        const setPassword = jest.spyOn(services.auth, 'setPassword');
        await fillField('Code', CODE);

        await fillField('New password', PASSWORD);
        await pressLastControl('Save password');

        await findHome();
        expect(setPassword).toHaveBeenCalledWith(PASSWORD);
    });

    it('explains that an unverified password has stopped working', async () => {
        await renderCodeEntry('E-mail me a code instead', true);

        await fillField('Code', CODE);

        expect(screen.getByText(/the password set before that no longer works/)).toBeOnTheScreen();
    });
});
