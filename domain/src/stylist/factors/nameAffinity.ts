import { foldText } from '../../core/text';
import { LABEL_LOCALES } from '../../labels/labels';
import type { Piece } from '../pieces/piece';

/** Words for types, colours, materials and patterns, which the traits already cover. */
const ATTRIBUTE_WORDS = new Set(
    Object.values(LABEL_LOCALES)
        .flatMap(({ typeNouns, colourWords, materials, patternPhrases }) => [
            ...Object.values(typeNouns).map(([noun]) => noun),
            ...Object.values(colourWords).flat(),
            ...Object.values(materials),
            ...Object.values(patternPhrases),
        ])
        .flatMap(splitName),
);

const keywordsByPiece = new WeakMap<Piece, string[]>();

function splitName(name: string): string[] {
    return foldText(name).match(/[a-z]{4,}/g) ?? [];
}

function getKeywords(piece: Piece): string[] {
    let keywords = keywordsByPiece.get(piece);
    if (keywords === undefined) {
        keywords = splitName(piece.garment.name).filter((word) => !ATTRIBUTE_WORDS.has(word));
        keywordsByPiece.set(piece, keywords);
    }
    return keywords;
}

/** Whether both names mention one set, brand or motif: "Suit jacket" and "Suit trousers". */
export function haveSharedKeyword(first: Piece, second: Piece): boolean {
    const keywords = getKeywords(first);
    return keywords.length > 0 && getKeywords(second).some((word) => keywords.includes(word));
}
