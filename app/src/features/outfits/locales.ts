import { defineCatalogue } from '../../i18n/catalogue';

export const outfitsCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
