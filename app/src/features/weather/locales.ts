import { defineCatalogue } from '../../i18n/catalogue';

export const weatherCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
