import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/core/ConfirmProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { drainOutbox, signOut } from './authThunks';

/** Syncs, asks, and names whatever would be lost with this phone's data. */
export function useSignOut(): { run(): Promise<void>; isPending: boolean } {
    const { t } = useTranslation('auth');
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    return useAsyncAction(async () => {
        const { operationCount, photoCount } = await dispatch(drainOutbox());
        const losses = [
            ...(operationCount > 0 ? [t('signOut.changes', { count: operationCount })] : []),
            ...(photoCount > 0 ? [t('signOut.photos', { count: photoCount })] : []),
        ];
        const hasLosses = losses.length > 0;
        const isConfirmed = await confirm({
            title: t('signOut.title'),
            message: hasLosses ? [...losses, t('signOut.loss')].join(' ') : t('signOut.message'),
            confirmLabel: t(hasLosses ? 'signOut.confirmLoss' : 'signOut.action'),
            isDestructive: hasLosses,
        });
        if (isConfirmed) {
            await dispatch(signOut());
        }
    });
}
