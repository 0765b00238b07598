import { defineCatalogue } from '../../i18n/catalogue';

export const preferencesCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
