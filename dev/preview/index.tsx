import '@expo/metro-runtime';

import { App } from '@lapel/app/src/App';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();

// Journeys read and steer the stand-ins through this global.
Object.assign(globalThis, { previewServices: services });

registerRootComponent(() => <App services={services} />);
