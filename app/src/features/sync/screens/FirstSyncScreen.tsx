import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/core/Screen';
import { Skeleton } from '../../../components/core/Skeleton';
import { StateView } from '../../../components/core/StateView';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useSignOut } from '../../auth/useSignOut';
import { syncNow } from '../syncThunks';

/** Holds the app until the first pull, so that onboarding never runs over an existing profile. */
export function FirstSyncScreen(): ReactElement {
    const { t } = useTranslation(['sync', 'auth', 'common', 'errors']);
    const dispatch = useAppDispatch();
    const failure = useAppSelector((state) => state.syncStatus.failure);
    const retry = useAsyncAction(() => dispatch(syncNow()), { isErrorInline: true });
    const signOut = useSignOut();

    return (
        <Screen>
            {failure === null || retry.isPending ? (
                <View
                    accessible
                    role="progressbar"
                    aria-label={t('common:loading')}
                    style={styles.skeletons}
                >
                    <Skeleton style={styles.title} />
                    <Skeleton style={styles.card} />
                    <Skeleton style={styles.field} />
                    <Skeleton style={styles.collage} />
                </View>
            ) : (
                <StateView
                    artwork="cloud-alert-outline"
                    title={t('firstSync.failed')}
                    message={t(`errors:${failure}`)}
                    action={{ label: t('common:tryAgain'), onPress: retry.run }}
                    secondaryAction={{ label: t('auth:signOut.action'), onPress: signOut.run }}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    skeletons: { gap: SPACING.lg, paddingTop: SPACING.xl },
    title: { width: '60%', height: 40 },
    card: { height: 110 },
    field: { height: 54 },
    collage: { height: 300 },
});
