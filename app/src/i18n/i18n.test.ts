import { LANGUAGES } from '@lapel/domain/core/language';

import { i18n } from './i18n';

function listParameters(resource, path = '') {
    if (typeof resource === 'string') {
        // A singular form may spell out its count.
        const names = (resource.match(/(?<={{)\w+/g) ?? []).filter((name) => name !== 'count');
        return [`${path}: ${[...new Set(names)].sort().join()}`];
    }
    return Object.keys(resource)
        .sort()
        .flatMap((key) => listParameters(resource[key], `${path}.${key}`));
}

it.each(LANGUAGES.slice(1))('uses the same parameters in %s as in English', (language) => {
    expect(listParameters(i18n.getDataByLanguage(language))).toEqual(
        listParameters(i18n.getDataByLanguage('en')),
    );
});

it('keeps template syntax in a value literal', () => {
    const label = '<b>{{count}}</b> $t(back) $&';

    expect(i18n.t('increase', { label, count: 2 })).toBe(`Increase: ${label}`);
});

it('follows each language’s plural rule', () => {
    expect(i18n.t('pieceCount', { count: 0, lng: 'en' })).toBe('0 pieces');
    expect(i18n.t('pieceCount', { count: 0, lng: 'fr' })).toBe('0 pièce');
});
