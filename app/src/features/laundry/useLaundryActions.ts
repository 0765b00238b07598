import { MINUTE_MS } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import { createLaundryChanges, createSortingChanges } from '@lapel/domain/laundry/stateMachine';
import {
    createCancelWashChanges,
    createFinishWashChanges,
    createStartWashChanges,
    type Wash,
} from '@lapel/domain/laundry/washes';
import type { Change } from '@lapel/domain/sync/change';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import { createId } from '../../store/createId';
import { useAppDispatch } from '../../store/hooks';
import { useUndoToast } from '../sync/syncHooks';
import { commitChanges } from '../sync/syncThunks';

interface LaundryActions {
    startWash(garments: readonly Garment[], durationMin: number): void;
    finishWash(wash: Wash): void;
    cancelWash(wash: Wash): void;
    setState(garments: readonly Garment[], state: 'clean' | 'dirty'): void;
    /** Sends `washIds` to Dirty and puts the rest back, in one operation with `otherChanges`. */
    sortWorn(
        garments: readonly Garment[],
        washIds: readonly string[],
        otherChanges?: Change[],
    ): void;
}

/** Each action is one operation, confirmed in a toast with Undo. */
export function useLaundryActions(): LaundryActions {
    const { t } = useTranslation('laundry');
    const { formatTime } = useFormatters();
    const { clock } = useServices();
    const timeZone = useTimeZone();
    const dispatch = useAppDispatch();
    const showUndoToast = useUndoToast();

    function commitAction(message: string, changes: Change[]): void {
        showUndoToast(message, dispatch(commitChanges(changes)));
    }

    return {
        startWash(garments, durationMin) {
            const startedAt = clock.now();
            const time = formatTime(startedAt + durationMin * MINUTE_MS, timeZone);
            commitAction(
                t('toasts.started', { time }),
                createStartWashChanges(garments, { id: createId(), startedAt, durationMin }),
            );
        },
        finishWash: (wash) =>
            commitAction(
                t('toasts.clean', { count: wash.garments.length }),
                createFinishWashChanges(wash, clock.now()),
            ),
        cancelWash: (wash) =>
            commitAction(t('toasts.cancelled'), createCancelWashChanges(wash, clock.now())),
        setState: (garments, state) =>
            commitAction(
                t(`toasts.${state}`, { count: garments.length }),
                createLaundryChanges(garments, { type: 'setState', state, timestamp: clock.now() }),
            ),
        sortWorn(garments, washIds, otherChanges = []) {
            const washCount = garments.filter(({ id }) => washIds.includes(id)).length;
            const putBackCount = garments.length - washCount;
            const sentences = [
                washCount > 0 && t('toasts.dirty', { count: washCount }),
                putBackCount > 0 && t('toasts.putBack', { count: putBackCount }),
            ];
            commitAction(sentences.filter(Boolean).join(' '), [
                ...createSortingChanges(garments, washIds, clock.now()),
                ...otherChanges,
            ]);
        },
    };
}
