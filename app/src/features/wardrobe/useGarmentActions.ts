import type { LaundryState } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { useUndoToast } from '../sync/syncHooks';
import { deleteGarments, setLaundryState } from './wardrobeThunks';

interface GarmentActions {
    deleteWithUndo(garments: readonly Garment[]): void;
    setStateWithUndo(garments: readonly Garment[], state: LaundryState): void;
}

export function useGarmentActions(): GarmentActions {
    const { t } = useTranslation('wardrobe');
    const dispatch = useAppDispatch();
    const showUndoToast = useUndoToast();
    return {
        deleteWithUndo(garments) {
            const undoChanges = dispatch(deleteGarments(garments));
            showUndoToast(t('deleted', { count: garments.length }), undoChanges);
        },
        setStateWithUndo(garments, state) {
            const undoChanges = dispatch(setLaundryState(garments, state));
            if (undoChanges.length > 0) {
                showUndoToast(t(`marked.${state}`, { count: undoChanges.length }), undoChanges);
            }
        },
    };
}
