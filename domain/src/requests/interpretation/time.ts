import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '../../core/primitives';
import type { Occasion } from '../../garments/attributes';
import { findAdjacentIndex, hasMarker, isTimeTerm, type Term } from '../matching/term';
import { type DayPart, isEveningOccasion, MAX_DAY_OFFSET } from '../outfitRequest';
import { getCalendarOffset } from './calendarDate';
import { type Candidate, listCandidates } from './candidates';

const SUNDAY = 0;
const SATURDAY = 6;

/** "not tonight", but not "no tonight", which corrects what came before. */
function isNegatedTime(terms: readonly Term[], index: number): boolean {
    const previousTerm = terms[findAdjacentIndex(terms, index, -1, isTimeTerm)];
    return hasMarker(previousTerm, 'negation') && !hasMarker(previousTerm, 'interjection');
}

/** Prefers a time that is not negated, and of those the nearest to the occasion. */
function chooseCandidate<Value>(
    candidates: readonly Candidate<Value>[],
    terms: readonly Term[],
    occasion: Candidate<Occasion> | null,
): Value | null {
    const getCost = ({ index }: Candidate<Value>): number =>
        Math.abs(index - (occasion?.index ?? 0)) + (isNegatedTime(terms, index) ? terms.length : 0);
    return (
        [...candidates].sort((first, second) => getCost(first) - getCost(second))[0]?.value ?? null
    );
}

function getDayOffset(terms: readonly Term[], index: number, today: IsoDate): number | undefined {
    const [previousTerm, term, nextTerm] = [terms[index - 1], terms[index], terms[index + 1]];
    if (term?.weekday !== undefined) {
        const offset = (term.weekday - getDay(parseISO(today)) + 7) % 7;
        const isNext = hasMarker(previousTerm, 'next') || hasMarker(nextTerm, 'next');
        return offset === 0 && isNext ? 7 : offset;
    }
    if (term?.number !== undefined && hasMarker(previousTerm, 'delay')) {
        return hasMarker(nextTerm, 'days') ? Math.min(term.number, MAX_DAY_OFFSET) : undefined;
    }
    return term?.dayOffset;
}

export function findDayOffset(
    terms: readonly Term[],
    today: IsoDate,
    occasion: Candidate<Occasion> | null,
): number | null {
    // A date is more exact than the weekday beside it: "Saturday 23 January".
    const dates = listCandidates(terms, (_, index) => getCalendarOffset(terms, index, today));
    const candidates =
        dates.length > 0
            ? dates
            : listCandidates(terms, (_, index) => getDayOffset(terms, index, today));
    if (candidates.length === 0 && terms.some((term) => hasMarker(term, 'weekend'))) {
        const weekday = getDay(parseISO(today));
        return weekday === SUNDAY ? 0 : SATURDAY - weekday;
    }
    return chooseCandidate(candidates, terms, occasion);
}

/** Returns the hour, 0 to 23, of a clock time such as "9am", "19h30" or "at two". */
function getClockHour(
    terms: readonly Term[],
    index: number,
    isEvening: boolean,
): number | undefined {
    const [previousTerm, term] = [terms[index - 1], terms[index]];
    const hour = term?.number;
    const isMinutes = previousTerm?.number !== undefined || hasMarker(previousTerm, 'clockSuffix');
    if (hour === undefined || hour > 23 || isMinutes) {
        return undefined;
    }
    const unit = terms[findAdjacentIndex(terms, index, 1, ({ number }) => number !== undefined)];
    if (hasMarker(unit, 'am', 'pm')) {
        return (hour % 12) + (hasMarker(unit, 'pm') || hour > 12 ? 12 : 0);
    }
    const isArticle = hasMarker(term, 'determiner');
    const isClockTime =
        hasMarker(term, 'clockSuffix') ||
        hasMarker(unit, 'clockSuffix') ||
        (hasMarker(previousTerm, 'clockPrefix') && !isArticle && !hasMarker(unit, 'degrees'));
    // "3h de train" is a duration.
    const isDuration = hour < 7 && unit?.text === 'h' && !hasMarker(previousTerm, 'clockPrefix');
    if (!isClockTime || isDuration) {
        return undefined;
    }
    return hour < 12 && (hour < 6 || isEvening) ? hour + 12 : hour;
}

export function findDayPart(
    terms: readonly Term[],
    occasion: Candidate<Occasion> | null,
): DayPart | null {
    const namedParts = listCandidates(terms, (term) => term.dayPart);
    const isEvening = isEveningOccasion(occasion?.value ?? null);
    const hours = listCandidates(terms, (_, index) => getClockHour(terms, index, isEvening));
    const namedPart = chooseCandidate(namedParts, terms, occasion);
    const hour = chooseCandidate(hours, terms, occasion);
    // The Spanish "tarde" lasts until dark: "las ocho de la tarde" is the evening.
    if (namedPart === 'afternoon' && hour !== null && hour % 12 >= 7) {
        return 'evening';
    }
    if (namedPart !== null || hour === null) {
        return namedPart;
    }
    if (hour < 12) {
        return 'morning';
    }
    return hour < 18 ? 'afternoon' : 'evening';
}
