import { defineCatalogue } from '../../i18n/catalogue';

export const wardrobeCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
