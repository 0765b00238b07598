import { CARE_SYMBOL_GROUPS, CARE_SYMBOLS, type CareSymbol } from '../garments/attributes';

const GROUPS: readonly (readonly CareSymbol[])[] = Object.values(CARE_SYMBOL_GROUPS);

/** Adding a symbol drops the others of its group. The result is in the order of a label. */
export function toggleCareSymbol(care: readonly CareSymbol[], symbol: CareSymbol): CareSymbol[] {
    const group = GROUPS.find((symbols) => symbols.includes(symbol)) ?? [];
    return CARE_SYMBOLS.filter((other) =>
        other === symbol ? !care.includes(symbol) : care.includes(other) && !group.includes(other),
    );
}
