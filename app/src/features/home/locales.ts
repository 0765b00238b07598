import { defineCatalogue } from '../../i18n/catalogue';

export const homeCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
