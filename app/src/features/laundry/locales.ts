import { defineCatalogue } from '../../i18n/catalogue';

export const laundryCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
