import { foldText } from '@lapel/domain/core/text';
import {
    CARE_SYMBOL_GROUPS,
    type CareSymbol,
    type Material,
} from '@lapel/domain/garments/attributes';

import {
    CARE_PHRASES,
    FIBRE_WORDS,
    LINING_WORDS,
    MISLEADING_PHRASES,
    SHELL_WORDS,
    WASH_WORDS,
} from './careVocabulary';

export interface CareLabel {
    /** The main fibre of the outer fabric. */
    material: Material | null;
    care: CareSymbol[];
}

interface Fibre {
    material: Material | null;
    percentage: number;
}

// OCR joins words, so a fibre may be part of a token. Short words also occur in unrelated ones.
const MIN_EMBEDDED_WORD_LENGTH = 6;
const MIN_PREFIX_WORD_LENGTH = 4;
const PERCENTAGE = /(100|\d{1,2})(?:[.,]\d)? ?%/g;
const LINING_SECTION = new RegExp(
    `(${LINING_WORDS.join('|')}).*?(${SHELL_WORDS.join('|')}|$)`,
    'g',
);
/** Folding turns the ordinal sign, which labels also use for degrees, into an "o". */
const WASH_TEMPERATURE = /(?<!\d)([346]0)(?:o\b|oc\b| ?(?:°|c\b|degr|grad))/;
const WASH_SYMBOLS: Record<string, CareSymbol> = { 30: 'wash30', 40: 'wash40', 60: 'wash60' };

/** Drops separators, and merges the characters that OCR confuses. */
function compactText(text: string): string {
    return text
        .replace(/[^a-z0-9]/g, '')
        .replace(/0/g, 'o')
        .replace(/[1l]/g, 'i');
}

function includesPhrase(compactedText: string, phrases: string[]): boolean {
    return phrases.some((phrase) => compactedText.includes(compactText(phrase)));
}

function isFibreToken(token: string, word: string): boolean {
    if (word.length >= MIN_EMBEDDED_WORD_LENGTH) {
        return token.includes(word);
    }
    return word.length >= MIN_PREFIX_WORD_LENGTH ? token.startsWith(word) : token === word;
}

/** Returns the fibre that is named first in `text`, or undefined where none is. */
function findFibre(text: string): Material | null | undefined {
    for (const token of text.split(/[^a-z0-9]+/).map(compactText)) {
        const entry = FIBRE_WORDS.find(([, words]) =>
            words.some((word) => isFibreToken(token, compactText(word))),
        );
        if (entry) {
            return entry[0];
        }
    }
    return undefined;
}

/** Reads both "80% cotton 20% linen" and "cotton 80% linen 20%". */
function parseComposition(text: string): Fibre[] {
    const parts = text.split(PERCENTAGE);
    const names = parts.filter((_, index) => index % 2 === 0).map(findFibre);
    const percentages = parts.filter((_, index) => index % 2 === 1).map(Number);
    const isNameFirst = names[0] !== undefined && names.at(-1) === undefined;
    return percentages.flatMap((percentage, index) => {
        const material = names[isNameFirst ? index : index + 1];
        return material === undefined ? [] : [{ material, percentage }];
    });
}

function findMainFibre(lines: string[]): Material | null {
    const text = lines.join(' ').replace(/[1il][0o]{2}(?= ?%)/g, '100');
    const fibres = parseComposition(text.replace(LINING_SECTION, ' ')).filter(
        ({ material }) => material !== null,
    );
    return fibres.sort((a, b) => b.percentage - a.percentage)[0]?.material ?? null;
}

function findCareSymbols(lines: string[]): CareSymbol[] {
    const text = MISLEADING_PHRASES.reduce(
        (remaining, phrase) => remaining.replaceAll(compactText(phrase), ''),
        compactText(lines.join('')),
    );
    const symbols = CARE_PHRASES.filter(([, phrases]) => includesPhrase(text, phrases)).map(
        ([symbol]) => symbol,
    );
    const temperature = WASH_TEMPERATURE.exec(lines.join(' '))?.[1];
    const washSymbol = WASH_SYMBOLS[temperature ?? ''];
    if (washSymbol && includesPhrase(text, WASH_WORDS)) {
        symbols.push(washSymbol);
    }
    return keepFirstOfEachGroup(symbols);
}

/** A garment has at most one symbol for each of washing, drying, ironing and bleaching. */
export function keepFirstOfEachGroup(symbols: CareSymbol[]): CareSymbol[] {
    const groups: (readonly CareSymbol[])[] = Object.values(CARE_SYMBOL_GROUPS);
    return groups.flatMap((group) => symbols.find((symbol) => group.includes(symbol)) ?? []);
}

/** Returns what the OCR `lines` say about material and care, or null if they are no care label. */
export function parseCareLabel(lines: string[]): CareLabel | null {
    const foldedLines = lines.map(foldText);
    const material = findMainFibre(foldedLines);
    const care = findCareSymbols(foldedLines);
    return material === null && care.length === 0 ? null : { material, care };
}
