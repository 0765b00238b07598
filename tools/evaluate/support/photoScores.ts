import type { GarmentAttributes } from '@lapel/backend/src/features/vision/attributes/garmentAttributes';
import { LABELS, listLabelTypes } from '@lapel/backend/src/features/vision/attributes/typeLabels';
import { getColourFamily } from '@lapel/domain/garments/colours';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';

import { roundTo } from '../../benchmark/support/timing';
import type { PhotoRow } from './photoData';

export interface PhotoResult {
    row: PhotoRow;
    /** Null where the photo was refused, which counts as a wrong answer. */
    attributes: GarmentAttributes | null;
    isMaskDoubtful: boolean;
}

type LabelColumn = 'label' | 'category' | 'main_colour' | 'pattern';

function getLabel(type: GarmentType): string | undefined {
    return LABELS.find((label) => listLabelTypes(label).includes(type));
}

function getShare<Item>(items: Item[], isCounted: (item: Item) => boolean): number | null {
    return items.length === 0 ? null : roundTo(items.filter(isCounted).length / items.length, 4);
}

/** Each accuracy is taken over the rows that have that label, and is null where none has. */
export function scorePhotoResults(results: PhotoResult[]): Record<string, number | null> {
    const listLabelled = (column: LabelColumn): PhotoResult[] =>
        results.filter(({ row }) => row[column] !== '');
    const getAccuracy = (
        column: LabelColumn,
        getAnswers: (attributes: GarmentAttributes) => (string | null | undefined)[],
    ): number | null =>
        getShare(
            listLabelled(column),
            ({ row, attributes }) =>
                attributes !== null && getAnswers(attributes).includes(row[column]),
        );

    return {
        photoCount: results.length,
        categoryAccuracy: getAccuracy('category', ({ category }) => [category]),
        typeAccuracy: getAccuracy('label', ({ type }) => [getLabel(type)]),
        colourAccuracy: getAccuracy('main_colour', ({ colours }) =>
            colours.slice(0, 1).map(getColourFamily),
        ),
        patternAccuracy: getAccuracy('pattern', ({ pattern }) => [pattern]),
        colourPhotoCount: listLabelled('main_colour').length,
        patternPhotoCount: listLabelled('pattern').length,
        offeredTypeAccuracy: getAccuracy('label', ({ type, typeCandidates }) =>
            [type, ...typeCandidates].map(getLabel),
        ),
        unsureTypeShare: getShare(results, ({ attributes }) => !!attributes?.typeCandidates.length),
        doubtfulMaskShare: getShare(results, ({ isMaskDoubtful }) => isMaskDoubtful),
        refusedCount: results.filter(({ attributes }) => attributes === null).length,
    };
}
