import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { useAppDispatch } from '../../../store/hooks';
import { useUndoToast } from '../../sync/syncHooks';
import { toggleOutfitSaved } from '../outfitThunks';

export function SaveButton({ outfit }: { outfit: Outfit }): ReactElement {
    const { t } = useTranslation('outfits');
    const dispatch = useAppDispatch();
    const showUndoToast = useUndoToast();
    const isSaved = outfit.status === 'saved';
    return (
        <Button
            variant="text"
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            label={t(isSaved ? 'actions.saved' : 'actions.save')}
            onPress={() =>
                showUndoToast(
                    t(isSaved ? 'toasts.unsaved' : 'toasts.saved'),
                    dispatch(toggleOutfitSaved(outfit)),
                )
            }
        />
    );
}
