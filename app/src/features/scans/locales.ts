import { defineCatalogue } from '../../i18n/catalogue';

export const scansCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
