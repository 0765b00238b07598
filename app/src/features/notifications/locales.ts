import { defineCatalogue } from '../../i18n/catalogue';

export const notificationsCatalogue = defineCatalogue({ en: {}, fr: {}, es: {}, de: {}, it: {} });
