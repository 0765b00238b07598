import type { Language } from '@lapel/domain/core/language';

type Translation<English> = {
    [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

export type Catalogue<English> = { en: English } & Record<
    Exclude<Language, 'en'>,
    Translation<NoInfer<English>>
>;

/** Types each language against English, so that a missing or extra key fails the type check. */
export function defineCatalogue<const English>(catalogue: Catalogue<English>): Catalogue<English> {
    return catalogue;
}
