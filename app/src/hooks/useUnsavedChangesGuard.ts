import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/core/ConfirmProvider';

/** Asks before leaving an edited form. Call the returned function before leaving after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isLeavingAllowed = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const isConfirmed =
            isLeavingAllowed.current ||
            (await confirm({
                title: t('unsavedChanges.title'),
                message: t('unsavedChanges.message'),
                confirmLabel: t('unsavedChanges.discard'),
                cancelLabel: t('unsavedChanges.keepEditing'),
                isDestructive: true,
            }));
        if (isConfirmed) {
            navigation.dispatch(data.action);
        }
    });

    return useCallback(() => {
        isLeavingAllowed.current = true;
    }, []);
}
