import type { Phrase } from './phrases';

export type TemplateParameters = Partial<Record<string, string | Phrase>>;

const PLACEHOLDER = /\{(\w+)(?::([^}|]+))?((?:\|[^}|]*)*)\}/g;

function selectAgreeingWord(words: string[], { gender, number }: Phrase): string {
    const isPlural = number === 'plural';
    const index =
        words.length === 2 ? Number(isPlural) : Number(gender === 'feminine') + (isPlural ? 2 : 0);
    return words[index] ?? '';
}

/**
 * Fills `{a}`, an inflected `{a:dat}`, or a word that agrees with `a`: `{a|singular|plural}` or
 * `{a|masculine|feminine|masculine plural|feminine plural}`. One pass, so that values stay literal.
 */
export function fillTemplate(template: string, parameters: TemplateParameters): string {
    return template.replace(PLACEHOLDER, (_match, key: string, form = '', words: string) => {
        const value = parameters[key];
        if (value === undefined) {
            throw new RangeError(`Missing parameter ${key} for template: ${template}`);
        }
        if (typeof value === 'string') {
            return value;
        }
        return words ? selectAgreeingWord(words.split('|').slice(1), value) : value.inflect(form);
    });
}
