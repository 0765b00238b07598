import { defineCatalogue } from '../../i18n/catalogue';

export const tripsCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
