import { defineCatalogue } from '../../i18n/catalogue';

export const historyCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
