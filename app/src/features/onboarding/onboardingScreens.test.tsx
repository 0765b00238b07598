import { createDocument } from '@lapel/domain/sync/change';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as Localization from 'expo-localization';

import { buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { findHome } from '../../../../dev/testing/screens/accountScreens';
import { pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import { TEST_USER } from '../../../../dev/testing/testServices';
import { selectProfile } from '../sync/syncSelectors';

describe('onboarding', () => {
    async function continueSteps(stepCount: number): Promise<void> {
        for (let index = 0; index < stepCount; index += 1) {
            await pressLastControl('Continue');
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
        await pressLastControl('Skip');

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
