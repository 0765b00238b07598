import { defineCatalogue } from '../../i18n/catalogue';

export const feedbackCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
