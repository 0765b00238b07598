const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ł: 'l', ı: 'i' };

/** Folds case, accents, ligatures and white space, so that "ÉCRU " equals "ecru". */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßœæøłı]/g, (letter) => LIGATURES[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim();
}

export function capitaliseText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}
