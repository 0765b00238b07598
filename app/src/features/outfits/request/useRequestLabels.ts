import { addDaysToDate } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import type { ColourFamily } from '@lapel/domain/garments/colours';
import { getTypeGrammar } from '@lapel/domain/labels/garmentName';
import type { OutfitRequest } from '@lapel/domain/requests/outfitRequest';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';
import { useLabels, useLanguage } from '../../../i18n/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';

/** One type, colour or piece that a request includes or excludes. */
export interface Condition {
    key: string;
    label: string;
    /** The request's changed field once the condition is removed. */
    removal: Partial<OutfitRequest>;
}

export function useConditions(request: OutfitRequest): Condition[] {
    const { t } = useTranslation('outfits');
    const language = useLanguage();
    const labels = useLabels();
    const garmentsById = useAppSelector(selectGarmentsById);
    const getGarmentName = (id: string): string => garmentsById[id]?.name ?? t('itemRemoved');

    function getColourNoun(colour: ColourFamily): string {
        // Only German capitalises a noun inside a phrase.
        return language === 'de' ? labels.colours[colour] : labels.colours[colour].toLowerCase();
    }

    function listConditions<Value extends string>(
        field: keyof OutfitRequest,
        values: Value[],
        getLabel: (value: Value) => string,
    ): Condition[] {
        return values.map((value) => ({
            key: `${field}-${value}`,
            label: getLabel(value),
            removal: { [field]: values.filter((other) => other !== value) },
        }));
    }

    return [
        ...listConditions('includeGarmentIds', request.includeGarmentIds, getGarmentName),
        ...listConditions('includeTypes', request.includeTypes, (type) => labels.types[type]),
        ...listConditions(
            'includeColours',
            request.includeColours,
            (colour) => labels.colours[colour],
        ),
        ...listConditions('excludeGarmentIds', request.excludeGarmentIds, (id) =>
            t('request.excluded', { name: getGarmentName(id) }),
        ),
        ...listConditions('excludeTypes', request.excludeTypes, (type) =>
            t('request.excluded', { name: getTypeGrammar(type, language).noun }),
        ),
        ...listConditions('excludeColours', request.excludeColours, (colour) =>
            t('request.excluded', { name: getColourNoun(colour) }),
        ),
    ];
}

/** Returns a function that words a day as "Today", "Tomorrow" or its date. */
export function useDayLabel(today: IsoDate): (dayOffset: number) => string {
    const { t } = useTranslation('outfits');
    const { formatDate } = useFormatters();
    return (dayOffset) =>
        dayOffset === 0 || dayOffset === 1
            ? t(dayOffset === 0 ? 'request.today' : 'request.tomorrow')
            : formatDate(addDaysToDate(today, dayOffset), 'short');
}
