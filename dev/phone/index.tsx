import { App } from '@lapel/app/src/App';
import {
    createPhoneFirebaseClients,
    createPhoneServices,
} from '@lapel/app/src/platform/createPhoneServices';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { connectEmulators, EMULATOR_OPTIONS } from '../connectEmulators';

void preventAutoHideAsync();

const clients = createPhoneFirebaseClients(EMULATOR_OPTIONS);
connectEmulators(clients);
const services = createPhoneServices(clients);

registerRootComponent(() => <App services={services} />);
