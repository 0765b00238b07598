import type { Profile } from '@lapel/domain/profile/profile';
import type { Change } from '@lapel/domain/sync/change';
import type { CollectionName, DocumentOf } from '@lapel/domain/sync/collections';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '../../components/core/haptics';
import { showToast } from '../../components/core/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDocument, selectDocuments, selectProfile } from './syncSelectors';
import { commitChanges, syncNow } from './syncThunks';

export function useDocuments<Name extends CollectionName>(name: Name): readonly DocumentOf<Name>[] {
    return useAppSelector((state) => selectDocuments(state, name));
}

export function useDocument<Name extends CollectionName>(
    name: Name,
    id: string | null | undefined,
): DocumentOf<Name> | undefined {
    return useAppSelector((state) => (id ? selectDocument(state, name, id) : undefined));
}

export function useProfile(): Profile {
    return useAppSelector(selectProfile);
}

/** Returns a function that confirms an action in a toast whose Undo commits `undoChanges`. */
export function useUndoToast(): (message: string, undoChanges: Change[]) => void {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return useCallback(
        (message, undoChanges) => {
            playSuccessHaptic();
            showToast(message, {
                label: t('undo'),
                onPress: () => dispatch(commitChanges(undoChanges)),
            });
        },
        [dispatch, t],
    );
}

/** Pull-to-refresh state for `Screen` or a list. */
export function useSyncRefresh(): { isRefreshing: boolean; onRefresh(): void } {
    const dispatch = useAppDispatch();
    const { run, isPending } = useAsyncAction(() => dispatch(syncNow()));
    return { isRefreshing: isPending, onRefresh: run };
}
