import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from './useLeaveGuard';

/** Asks before leaving an edited form. Call the returned function before leaving after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
    const { t } = useTranslation();
    return useLeaveGuard(hasUnsavedChanges, {
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('unsavedChanges.discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
    });
}
