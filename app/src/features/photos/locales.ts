import { defineCatalogue } from '../../i18n/catalogue';

export const photosCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
