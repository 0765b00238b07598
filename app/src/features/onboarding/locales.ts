import { defineCatalogue } from '../../i18n/catalogue';

export const onboardingCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
