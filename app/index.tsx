import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import {
    createPhoneFirebaseClients,
    createPhoneServices,
} from './src/platform/createPhoneServices';
import { readFirebaseOptions } from './src/platform/firebaseOptions';

void preventAutoHideAsync();

const services = createPhoneServices(createPhoneFirebaseClients(readFirebaseOptions()));

registerRootComponent(() => <App services={services} />);
