import { defineCatalogue } from '../../i18n/catalogue';

export const promptsCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
