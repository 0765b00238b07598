import { defineCatalogue } from '../../i18n/catalogue';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';

export const tripsCatalogue = defineCatalogue({ en, fr, es, de, it });
