import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';

import type { IsoDate } from '../../core/primitives';
import {
    findAdjacentIndex,
    hasMarker,
    isFunctionWord,
    isOccasionTerm,
    isTimeTerm,
    type Term,
} from '../matching/term';
import { NUMERIC_DATE_PATTERN } from '../matching/words';

const MONTH_COUNT = 12;

/** Counts the days until `dayOfMonth` next falls in `month`, or in any month if that is undefined. */
function countDaysUntil(today: IsoDate, dayOfMonth: number, month?: number): number | undefined {
    const todayDate = parseISO(today);
    return Array.from({ length: MONTH_COUNT + 1 }, (_, index) => addMonths(todayDate, index))
        .filter((date) => date.getMonth() === (month ?? date.getMonth()))
        .filter((date) => dayOfMonth >= 1 && dayOfMonth <= getDaysInMonth(date))
        .map((date) => differenceInCalendarDays(setDate(date, dayOfMonth), todayDate))
        .find((dayCount) => dayCount >= 0);
}

/** "3/4" is read day first or month first, whichever comes sooner. "3.4." is always day first. */
function getNumericDateOffset(text: string, today: IsoDate): number | undefined {
    const [, first, second] = (NUMERIC_DATE_PATTERN.exec(text) ?? []).map(Number);
    if (first === undefined || second === undefined) {
        return undefined;
    }
    const offsets = [
        countDaysUntil(today, first, second - 1),
        text.includes('/') ? countDaysUntil(today, second, first - 1) : undefined,
    ].filter((offset) => offset !== undefined);
    return offsets.length > 0 ? Math.min(...offsets) : undefined;
}

function findMonth(terms: readonly Term[], index: number): number | undefined {
    const isLink = (term: Term): boolean =>
        hasMarker(term, 'ordinal') || isFunctionWord(term) || term.text === '.';
    const previousTerm = terms[terms[index - 1]?.text === 'the' ? index - 2 : index - 1];
    return terms[findAdjacentIndex(terms, index, 1, isLink)]?.month ?? previousTerm?.month;
}

/** "On the 16th" is a date. "On the 16th floor" is not. */
function isBareDayOfMonth(terms: readonly Term[], index: number): boolean {
    const nextIndex = findAdjacentIndex(
        terms,
        index,
        1,
        (term) => hasMarker(term, 'ordinal') || term.text === '.',
    );
    const nextTerm = terms[nextIndex];
    const isPhraseEnd =
        nextTerm === undefined ||
        isTimeTerm(nextTerm) ||
        isOccasionTerm(nextTerm) ||
        isFunctionWord(nextTerm) ||
        hasMarker(nextTerm, 'boundary', 'comma', 'and', 'clockPrefix', 'negation');
    const isOrdinal =
        hasMarker(terms[index - 1], 'determiner') && hasMarker(terms[index + 1], 'ordinal');
    return isPhraseEnd && (isOrdinal || hasMarker(terms[index - 1], 'datePrefix'));
}

/** Returns the days from `today` until the date at `index`: "14 March", "on the 16th", "23.1.". */
export function getCalendarOffset(
    terms: readonly Term[],
    index: number,
    today: IsoDate,
): number | undefined {
    const term = terms[index];
    if (term === undefined || hasMarker(terms[index - 1], 'clockPrefix')) {
        return undefined;
    }
    if (term.number === undefined) {
        return getNumericDateOffset(term.text, today);
    }
    const month = findMonth(terms, index);
    const isDate =
        /^\d+$/.test(term.text) && (month !== undefined || isBareDayOfMonth(terms, index));
    return isDate ? countDaysUntil(today, term.number, month) : undefined;
}
