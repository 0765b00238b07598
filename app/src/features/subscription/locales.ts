import { defineCatalogue } from '../../i18n/catalogue';

export const subscriptionCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
