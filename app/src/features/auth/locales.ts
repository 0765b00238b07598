import { defineCatalogue } from '../../i18n/catalogue';

export const authCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
