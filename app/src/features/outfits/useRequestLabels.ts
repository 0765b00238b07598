import { addDaysToDate } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import type { OutfitRequest } from '@lapel/domain/requests/outfitRequest';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters';
import { useLabels } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectDocumentsById } from '../sync/syncSelectors';

/** One type, colour or piece that a request includes or excludes. */
export interface Condition {
    key: string;
    label: string;
    /** The request's changed field once the condition is removed. */
    removal: Partial<OutfitRequest>;
}

export function useConditions(request: OutfitRequest): Condition[] {
    const { t } = useTranslation('outfits');
    const labels = useLabels();
    const garmentsById = useAppSelector((state) => selectDocumentsById(state, 'garments'));
    const getGarmentName = (id: string): string => garmentsById[id]?.name ?? t('itemRemoved');

    function listConditions<Value extends string>(
        field: keyof OutfitRequest,
        values: Value[],
        getName: (value: Value) => string,
    ): Condition[] {
        return values.map((value) => ({
            key: `${field}-${value}`,
            label: field.startsWith('exclude')
                ? t('request.excluded', { name: getName(value) })
                : getName(value),
            removal: { [field]: values.filter((other) => other !== value) },
        }));
    }

    return (['include', 'exclude'] as const).flatMap((mode) => [
        ...listConditions(`${mode}GarmentIds`, request[`${mode}GarmentIds`], getGarmentName),
        ...listConditions(`${mode}Types`, request[`${mode}Types`], (type) => labels.types[type]),
        ...listConditions(
            `${mode}Colours`,
            request[`${mode}Colours`],
            (colour) => labels.colours[colour],
        ),
    ]);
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
