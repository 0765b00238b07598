import type { Language } from '@lapel/domain/core/language';

export interface Variant {
    width: number;
    height: number;
    isDark: boolean;
    language: Language;
    /** Approximates a system text size of 200%. */
    hasLargeText?: boolean;
}

const LARGE_PHONE = { width: 430, height: 932 };
const SMALL_PHONE = { width: 320, height: 640 };

export const VARIANTS: Record<string, Variant> = {
    'light-430': { ...LARGE_PHONE, isDark: false, language: 'en' },
    'dark-430': { ...LARGE_PHONE, isDark: true, language: 'en' },
    'light-320': { ...SMALL_PHONE, isDark: false, language: 'en' },
    'dark-320-de': { ...SMALL_PHONE, isDark: true, language: 'de' },
    'large-text': { width: 375, height: 812, isDark: false, language: 'en', hasLargeText: true },
};
