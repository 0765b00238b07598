import type { IsoDate } from '@lapel/domain/core/primitives';
import { getWearId } from '@lapel/domain/laundry/wear';
import type { Outfit, Wear } from '@lapel/domain/outfits/outfit';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { useAppDispatch } from '../../store/hooks';
import { useDocument, useUndoToast } from '../sync/syncHooks';
import { type WearOptions, wearOutfit, type WearResult } from './wearThunks';

/** Returns a function that wears an outfit and offers Undo. The caller handles `unavailable`. */
export function useWearOutfit(): (outfit: Outfit, options?: WearOptions) => WearResult {
    const { t } = useTranslation('laundry');
    const { formatDate } = useFormatters();
    const dispatch = useAppDispatch();
    const showUndoToast = useUndoToast();
    const today = useToday();

    function getMessage(date: IsoDate, count: number): string {
        if (date < today) {
            return t('wear.logged', { date: formatDate(date, 'full') });
        }
        return count > 0 ? t('wear.wornWithBasics', { count }) : t('wear.worn');
    }

    return (outfit, options = {}) => {
        const result = dispatch(wearOutfit(outfit, options));
        if (result.kind === 'worn') {
            showUndoToast(getMessage(result.date, result.dirtyBasicCount), result.undoChanges);
        }
        return result;
    };
}

/** The record of `outfitId` being worn today. */
export function useWear(outfitId: string): Wear | undefined {
    const today = useToday();
    return useDocument('wears', getWearId(outfitId, today));
}
