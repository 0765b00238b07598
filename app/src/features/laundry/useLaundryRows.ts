import type { Garment } from '@lapel/domain/garments/garment';
import { groupLoads } from '@lapel/domain/laundry/loadGroups';
import { isDueForWash } from '@lapel/domain/laundry/stateMachine';
import type { Wash } from '@lapel/domain/laundry/washes';
import { type GarmentGroup, groupBatches } from '@lapel/domain/wardrobe/batches';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { type LaundryTab, selectGarmentsByTab, selectWashes } from './laundrySelectors';
import { useLaundryTexts } from './laundryTexts';

export interface LaundrySection {
    id: string;
    title: string;
    garments: Garment[];
    /** Set where the section is a load with a timer. */
    wash?: Wash;
}

export type LaundryRow =
    | { kind: 'section'; key: string; section: LaundrySection }
    | { kind: 'group'; key: string; group: GarmentGroup };

function useSections(tab: LaundryTab): LaundrySection[] {
    const { t } = useTranslation('laundry');
    const { formatLoadTitle } = useLaundryTexts();
    const garments = useAppSelector(selectGarmentsByTab)[tab];
    const washes = useAppSelector(selectWashes);
    return useMemo(() => {
        const createSection = (
            id: 'due' | 'notDue' | 'noTimer',
            isIncluded: (garment: Garment) => boolean,
        ): LaundrySection => ({
            id,
            title: t(`sections.${id}`),
            garments: garments.filter(isIncluded),
        });
        switch (tab) {
            case 'dirty':
                return groupLoads(garments).map((load) => ({
                    id: load.kind,
                    title: formatLoadTitle(load.garments),
                    garments: load.garments,
                }));
            case 'washing':
                return [
                    ...washes.map((wash) => ({
                        id: wash.load.id,
                        title: formatLoadTitle(wash.garments),
                        garments: wash.garments,
                        wash,
                    })),
                    createSection('noTimer', (garment) =>
                        washes.every(({ load }) => load.id !== garment.laundryLoadId),
                    ),
                ];
            case 'worn':
                return [
                    createSection('due', isDueForWash),
                    createSection('notDue', (garment) => !isDueForWash(garment)),
                ];
        }
    }, [t, formatLoadTitle, tab, garments, washes]);
}

/** The list of one tab. A batch is one row, unless `splitBatchIds` names it. */
export function useLaundryRows(tab: LaundryTab, splitBatchIds: readonly string[]): LaundryRow[] {
    const sections = useSections(tab);
    return useMemo(
        () =>
            sections
                .filter(({ garments }) => garments.length > 0)
                .flatMap((section): LaundryRow[] => [
                    { kind: 'section', key: section.id, section },
                    ...groupBatches(section.garments)
                        .flatMap((group): GarmentGroup[] =>
                            splitBatchIds.includes(group.id)
                                ? group.pieces.map((piece) => ({ id: piece.id, pieces: [piece] }))
                                : [group],
                        )
                        .map((group): LaundryRow => ({
                            kind: 'group',
                            key: group.pieces[0].id,
                            group,
                        })),
                ]),
        [sections, splitBatchIds],
    );
}
