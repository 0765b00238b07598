import { foldText } from '../../core/text';

/** "23/1" or "23.1.", with the two numbers as groups. */
export const NUMERIC_DATE_PATTERN = /^(\d{1,2})(?:\/|\.(?=\d+\.))(\d{1,2})/;

const WORD_PATTERN = new RegExp(
    [
        /[a-z]+/,
        // Dates, except "24/7".
        /\b(?!24\/7\b)\d{1,2}\/\d{1,2}(?:\/\d{2,4})?(?!\d)/,
        /\d{1,2}\.(?:0?[1-9]|1[0-2])\.(?:\d{4})?(?!\d)/,
        // Clock times.
        /\d{1,2}[:.]\d\d(?!\d)/,
        /\d+/,
        /[.,;:!?()°&+/−]/,
    ]
        .map(({ source }) => source)
        .join('|'),
    'g',
);

/** Splits `text` into folded words, numbers, dates, clock times and punctuation marks. */
export function splitWords(text: string): string[] {
    const markedText = text
        .replace(/[\n—–]|\s-\s/g, ';')
        .replace(/º/g, '°')
        .replace(/(^|\s)-(?=\d)/g, ' −');
    return foldText(markedText).match(WORD_PATTERN) ?? [];
}
