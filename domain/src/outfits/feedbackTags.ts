import type { FeedbackTag } from './feedback';

const OPPOSITE_TAG_PAIRS: readonly (readonly FeedbackTag[])[] = [
    ['tooCold', 'tooWarm'],
    ['tooFormal', 'tooCasual'],
    ['comfortable', 'uncomfortable'],
];

/** Removes `tag` if it is present, else adds it in place of its opposite. */
export function toggleFeedbackTag(tags: readonly FeedbackTag[], tag: FeedbackTag): FeedbackTag[] {
    const pair = OPPOSITE_TAG_PAIRS.find((tagPair) => tagPair.includes(tag)) ?? [tag];
    const otherTags = tags.filter((other) => !pair.includes(other));
    return tags.includes(tag) ? otherTags : [...otherTags, tag];
}
