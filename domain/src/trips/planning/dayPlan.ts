import type { Occasion } from '../../garments/attributes';
import { EMPTY_REQUEST, isEveningOccasion, type OutfitRequest } from '../../requests/outfitRequest';
import { parseOutfitRequest, type RequestContext } from '../../requests/parseOutfitRequest';

export const MAX_ACTIVITIES_PER_DAY = 3;

/** A part of a day that gets its own outfit. */
export interface PlannedActivity {
    /** The user's words. Empty for the part of the day that the plan leaves open. */
    text: string;
    request: OutfitRequest;
}

const CONJUNCTION = '(?:then|and|puis|et|ensuite|luego|y|dann|danach|und|poi|e)\\s';
const PUNCTUATION = '\\s*[,;+&/\\n]\\s*';
/** Captures a punctuation mark or the space before a conjunction, with the conjunctions after it. */
const SEPARATOR_PATTERN = new RegExp(
    `((?:${PUNCTUATION}|\\s+(?=${CONJUNCTION}))(?:${CONJUNCTION}+)*)`,
    'i',
);

function isEvening({ occasion, dayPart }: OutfitRequest): boolean {
    return dayPart === null ? isEveningOccasion(occasion) : dayPart === 'evening';
}

function needsOwnOutfit(clause: OutfitRequest, previous: OutfitRequest): boolean {
    // A wedding includes its dinner and party, and an evening takes one outfit.
    if (isEvening(clause)) {
        return !isEvening(previous) && previous.occasion !== 'wedding';
    }
    return clause.occasion !== null && clause.occasion !== (previous.occasion ?? 'everyday');
}

function splitPlan(plan: string, context: RequestContext): PlannedActivity[] {
    const activities: PlannedActivity[] = [];
    // The captured separators are at the odd indexes.
    const parts = plan.split(SEPARATOR_PATTERN);
    for (let index = 0; index < parts.length; index += 2) {
        const text = parts[index] ?? '';
        const request = parseOutfitRequest(text, context);
        const previous = activities.at(-1);
        const isBelowLimit = activities.length < MAX_ACTIVITIES_PER_DAY;
        if (previous === undefined || (isBelowLimit && needsOwnOutfit(request, previous.request))) {
            activities.push({ text, request });
        } else {
            previous.text += `${parts[index - 1] ?? ''}${text}`;
            previous.request = parseOutfitRequest(previous.text, context);
        }
    }
    return activities;
}

/**
 * Splits "Museums, then dinner out" into the outfits that the day needs. A plan that names only an
 * evening or a workout leaves the day itself to `defaultOccasion`.
 */
export function parseDayPlan(
    plan: string,
    defaultOccasion: Occasion,
    context: RequestContext,
): PlannedActivity[] {
    const activities = plan.trim() === '' ? [] : splitPlan(plan.trim(), context);
    const isDaytimeOpen = activities.every(
        ({ request }) => isEvening(request) || request.occasion === 'sport',
    );
    if (isDaytimeOpen) {
        activities.unshift({ text: '', request: EMPTY_REQUEST });
    }
    return activities.slice(0, MAX_ACTIVITIES_PER_DAY).map(({ text, request }) => ({
        text,
        request: { ...request, dayOffset: 0, occasion: request.occasion ?? defaultOccasion },
    }));
}
