import { foldText } from '../../core/text';

const WORD_PATTERN = /[a-z]+|\d{1,2}[:.]\d\d(?!\d)|\d+|[.,;:!?()°&+/−]/g;

/** Splits `text` into folded words, numbers, clock times and punctuation marks. */
export function splitWords(text: string): string[] {
    const markedText = text
        .replace(/[\n—–]|\s-\s/g, ';')
        .replace(/º/g, '°')
        .replace(/(^|\s)-(?=\d)/g, ' −');
    return foldText(markedText).match(WORD_PATTERN) ?? [];
}
