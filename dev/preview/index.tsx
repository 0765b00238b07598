import '@expo/metro-runtime';

import { App } from '@lapel/app/src/App';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';
import { overrideFontScale } from './fontScale';

const services = createPreviewServices();

// Journeys read and steer the stand-ins through this global.
Object.assign(globalThis, { previewServices: services });

// The large-text screenshots set this attribute.
overrideFontScale(Number(document.documentElement.dataset.fontScale ?? 1));

registerRootComponent(() => <App services={services} />);
