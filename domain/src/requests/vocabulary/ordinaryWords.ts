import type { Language } from '../../core/language';
export const ORDINARY_WORDS: Record<Language, string> = { en: '', fr: '', es: '', de: '', it: '' };
