import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { showToast } from '../../../components/core/ToastHost';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { i18n } from '../../../i18n/i18n';
import { useAppDispatch } from '../../../store/hooks';
import { resumeAccountDeletion, signOut } from '../authThunks';

/** The server says that the account is deleted. That deletion may have stopped halfway. */
export function DeletedAccountScreen(): ReactElement {
    const { t } = useTranslation(['auth', 'common']);
    const dispatch = useAppDispatch();
    const [hasFailed, setHasFailed] = useState(false);
    const signOutAction = useAsyncAction(() => dispatch(signOut()));

    const resumeDeletion = useCallback(() => {
        setHasFailed(false);
        dispatch(resumeAccountDeletion()).then(
            () => showToast(i18n.t('auth:deletion.done')),
            () => setHasFailed(true),
        );
    }, [dispatch]);
    useEffect(resumeDeletion, [resumeDeletion]);

    return (
        <Screen>
            {hasFailed ? (
                <StateView
                    artwork="account-alert-outline"
                    title={t('deletion.unfinished')}
                    message={t('deletion.unfinishedMessage')}
                    action={{ label: t('common:tryAgain'), onPress: resumeDeletion }}
                    secondaryAction={{ label: t('signOut.action'), onPress: signOutAction.run }}
                />
            ) : (
                <StateView artwork="account-remove-outline" title={t('deletion.pending')} />
            )}
        </Screen>
    );
}
