import type { Language } from '@lapel/domain/core/language';

/** Each in its own language, so that a user finds theirs whichever one is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    fr: 'Français',
    es: 'Español',
    de: 'Deutsch',
    it: 'Italiano',
};
