import { searchCitiesContract } from '@lapel/domain/contracts/weather';
import { AppError } from '@lapel/domain/core/errors';
import type { City } from '@lapel/domain/weather/forecast';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { LONDON, MUNICH } from '../../../../dev/testing/factories/weatherFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import {
    createWeatherServices,
    HOME_LOCATION,
} from '../../../../dev/testing/screens/weatherServices';
import type { TestServices } from '../../../../dev/testing/testServices';
import { selectProfile } from '../sync/syncSelectors';

describe('choosing a location', () => {
    it('uses the phone’s position once the user allows it', async () => {
        const services = createWeatherServices();
        services.location.position = MUNICH;
        await renderApp({ services });

        await pressControl('button', 'Use my location');

        expect(await screen.findByText('Munich, 9°')).toBeOnTheScreen();
    });

    it('asks for a city when the user refuses', async () => {
        const services = createWeatherServices();
        services.location.promptAnswer = 'blocked';
        await renderApp({ services });

        await pressControl('button', 'Use my location');

        expect(await screen.findByText(/Which city are you in\?/)).toBeOnTheScreen();
    });

    it('saves the chosen city and shows its weather', async () => {
        const services = createWeatherServices();
        services.location.permission = 'blocked';
        const { store } = await renderApp({ services });

        await pressControl('button', 'Choose a city');
        await userEvent.type(screen.getByLabelText('Search for a city'), 'Mun');
        await userEvent.press(await screen.findByText('Munich'));

        expect(await screen.findByText('Munich, 9°')).toBeOnTheScreen();
        expect(selectProfile(store.getState()).homeLocation?.name).toBe('Munich');
    });

    it('switches from the position to the home city', async () => {
        const services = createWeatherServices();
        Object.assign(services.location, { permission: 'granted', position: MUNICH });
        await renderApp({ services, profiles: [buildProfile({ homeLocation: HOME_LOCATION })] });
        await userEvent.press(await screen.findByText('Munich, 9°'));

        await userEvent.press(screen.getByRole('checkbox', { name: /London/ }));
        await pressControl('button', 'Back');

        expect(await screen.findByText('London, 9°')).toBeOnTheScreen();
    });
});

describe('the city search', () => {
    async function searchCity(services: TestServices, text: string): Promise<void> {
        const { openScreen } = await renderApp({ services });
        await openScreen('HomeCity');
        await userEvent.type(screen.getByLabelText('Search for a city'), text);
    }

    it('quotes a query without a match literally', async () => {
        await searchCity(createWeatherServices(), '<b>$t(x)');

        expect(await screen.findByText(/No city matches “<b>\$t\(x\)”/)).toBeOnTheScreen();
    });

    it('offers a retry after a failure', async () => {
        const services = createWeatherServices();
        const handler = jest.fn().mockRejectedValue(new AppError('timeout', 'No response'));
        services.callableClient.setHandler(searchCitiesContract, handler);
        await searchCity(services, 'Mu');
        await screen.findByRole('alert');
        handler.mockResolvedValue([MUNICH]);

        await pressControl('button', 'Try again');

        expect(await screen.findByText('Germany')).toBeOnTheScreen();
    });

    it('ignores a late answer to an earlier query', async () => {
        const services = createWeatherServices();
        const pendingAnswers: ((cities: City[]) => void)[] = [];
        services.callableClient.setHandler(searchCitiesContract, ({ query }) =>
            query === 'Mu'
                ? new Promise<City[]>((resolve) => pendingAnswers.push(resolve))
                : [MUNICH],
        );
        await searchCity(services, 'Mu');
        await waitFor(() => expect(pendingAnswers).toHaveLength(1));
        await userEvent.type(screen.getByLabelText('Search for a city'), 'n');
        await screen.findByText('Munich');

        await act(async () => pendingAnswers[0]?.([LONDON]));

        expect(screen.queryByText('London')).toBeNull();
    });
});
