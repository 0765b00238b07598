import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';

import { LANGUAGES } from '@lapel/domain/core/language';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { authCatalogue } from '../features/auth/locales';
import { feedbackCatalogue } from '../features/feedback/locales';
import { historyCatalogue } from '../features/history/locales';
import { homeCatalogue } from '../features/home/locales';
import { laundryCatalogue } from '../features/laundry/locales';
import { notificationsCatalogue } from '../features/notifications/locales';
import { onboardingCatalogue } from '../features/onboarding/locales';
import { outfitsCatalogue } from '../features/outfits/locales';
import { photosCatalogue } from '../features/photos/locales';
import { preferencesCatalogue } from '../features/preferences/locales';
import { promptsCatalogue } from '../features/prompts/locales';
import { scansCatalogue } from '../features/scans/locales';
import { subscriptionCatalogue } from '../features/subscription/locales';
import { syncCatalogue } from '../features/sync/locales';
import { tripsCatalogue } from '../features/trips/locales';
import { wardrobeCatalogue } from '../features/wardrobe/locales';
import { weatherCatalogue } from '../features/weather/locales';
import { commonCatalogue } from './locales/common';
import { errorsCatalogue } from './locales/errors';

/** One namespace for each feature. */
const CATALOGUES = {
    common: commonCatalogue,
    errors: errorsCatalogue,
    auth: authCatalogue,
    feedback: feedbackCatalogue,
    history: historyCatalogue,
    home: homeCatalogue,
    laundry: laundryCatalogue,
    notifications: notificationsCatalogue,
    onboarding: onboardingCatalogue,
    outfits: outfitsCatalogue,
    photos: photosCatalogue,
    preferences: preferencesCatalogue,
    prompts: promptsCatalogue,
    scans: scansCatalogue,
    subscription: subscriptionCatalogue,
    sync: syncCatalogue,
    trips: tripsCatalogue,
    wardrobe: wardrobeCatalogue,
    weather: weatherCatalogue,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: { [Namespace in keyof typeof CATALOGUES]: (typeof CATALOGUES)[Namespace]['en'] };
    }
}

const resources = Object.fromEntries(
    LANGUAGES.map((language) => [
        language,
        Object.fromEntries(
            Object.entries(CATALOGUES).map(([namespace, catalogue]) => [
                namespace,
                catalogue[language],
            ]),
        ),
    ]),
);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders no HTML. `skipOnVariables` keeps `{{…}}` and `$t(…)` in values literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
});
