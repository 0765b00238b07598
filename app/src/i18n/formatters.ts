import type { Language } from '@lapel/domain/core/language';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { useLanguage } from './useLanguage';

const DATE_STYLES = {
    /** Tuesday 12 January */
    full: { weekday: 'long', day: 'numeric', month: 'long' },
    /** Tue 12 Jan */
    short: { weekday: 'short', day: 'numeric', month: 'short' },
    /** 12 Jan */
    dayMonth: { day: 'numeric', month: 'short' },
    /** 12 Jan 2027 */
    dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
    /** January 2027 */
    monthYear: { month: 'long', year: 'numeric' },
    weekday: { weekday: 'long' },
    shortWeekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatters {
    formatDate(date: IsoDate, style: keyof typeof DATE_STYLES): string;
    /** 24-hour time, as the stylist's sentences write it. */
    formatTime(timestamp: number, timeZone: string): string;
    formatNumber(value: number, fractionDigitCount: number): string;
}

/** Uses the phone's region (en-GB, en-US) where the phone lists the language. */
function getLocaleTag(language: Language): string {
    const regionCode = getLocales().find(
        ({ languageCode }) => languageCode === language,
    )?.regionCode;
    return regionCode ? `${language}-${regionCode}` : language;
}

function createFormatters(language: Language): Formatters {
    const localeTag = getLocaleTag(language);
    // Hermes builds a native formatter on each `toLocale…` call, which is too slow for a list.
    const getDateFormat = weakMapMemoize(
        // A calendar date has no zone, so it is read and written in UTC.
        (style: keyof typeof DATE_STYLES) =>
            new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    );
    const getTimeFormat = weakMapMemoize(
        (timeZone: string) =>
            new Intl.DateTimeFormat(localeTag, {
                hour: '2-digit',
                minute: '2-digit',
                hourCycle: 'h23',
                timeZone,
            }),
    );
    const getNumberFormat = weakMapMemoize(
        (fractionDigitCount: number) =>
            new Intl.NumberFormat(localeTag, {
                minimumFractionDigits: fractionDigitCount,
                maximumFractionDigits: fractionDigitCount,
            }),
    );
    return {
        formatDate: (date, style) => getDateFormat(style).format(new Date(date)),
        formatTime: (timestamp, timeZone) => getTimeFormat(timeZone).format(timestamp),
        formatNumber: (value, fractionDigitCount) =>
            getNumberFormat(fractionDigitCount).format(value),
    };
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
    return (formattersByLanguage[language] ??= createFormatters(language));
}

export function useFormatters(): Formatters {
    return getFormatters(useLanguage());
}
