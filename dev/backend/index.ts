import { getOptionalSetting } from '@lapel/backend/src/core/settings';
import { createDependencies } from '@lapel/backend/src/createDependencies';
import { createFunctions } from '@lapel/backend/src/createFunctions';

import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';
import { createFakeWeatherProvider } from '../fakes/fakeWeatherProvider';

const dependencies = createDependencies();

export = createFunctions({
    ...dependencies,
    receiptVerifier: fakeReceiptVerifier,
    weatherProvider:
        getOptionalSetting('WEATHER_API_URL') === null
            ? createFakeWeatherProvider(dependencies.getNow)
            : dependencies.weatherProvider,
});
