import { App } from '@lapel/app/src/App';
import {
    createPhoneFirebaseClients,
    createPhoneServices,
} from '@lapel/app/src/platform/createPhoneServices';
import { systemClock } from '@lapel/app/src/platform/systemClock';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { connectEmulators, EMULATOR_OPTIONS } from '../connectEmulators';
import { createFakeBilling } from '../fakes/fakeBilling';

void preventAutoHideAsync();

const clients = createPhoneFirebaseClients(EMULATOR_OPTIONS);
connectEmulators(clients);
const services = { ...createPhoneServices(clients), billing: createFakeBilling(systemClock) };

registerRootComponent(() => <App services={services} />);
