import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

function Banner({
    icon,
    message,
    isProblem,
}: {
    icon: IconName;
    message: string;
    isProblem?: boolean;
}): ReactElement {
    const colours = useColours();
    const colour = isProblem ? 'warning' : 'textSecondary';
    return (
        <View
            aria-live="polite"
            style={[
                styles.banner,
                isProblem && styles.problem,
                { backgroundColor: isProblem ? colours.warningContainer : colours.surface },
            ]}
        >
            <Icon name={icon} size={16} colour={colour} />
            <Text variant="caption" colour={colour} style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

/** The strip above the tab bar that says when changes are not reaching the server or the phone. */
export function SyncBanner(): ReactElement | null {
    const { t } = useTranslation(['sync', 'errors']);
    const navigation = useNavigation();
    const hasStorageFailed = useAppSelector((state) => state.device.hasStorageFailed);
    const rejectedCount = useAppSelector((state) => state.outbox.rejected.length);
    const isOffline = useAppSelector(
        (state) => !state.device.isOnline || state.syncStatus.failure !== null,
    );

    if (hasStorageFailed) {
        return <Banner isProblem icon="alert-outline" message={t('errors:storageFailed')} />;
    }
    if (rejectedCount > 0) {
        return (
            <Touchable onPress={() => navigation.navigate('RejectedOperations')}>
                <Banner
                    isProblem
                    icon="sync-alert"
                    message={t('rejected', { count: rejectedCount })}
                />
            </Touchable>
        );
    }
    return isOffline ? <Banner icon="cloud-off-outline" message={t('offline')} /> : null;
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 6,
    },
    problem: { minHeight: TOUCH_TARGET_SIZE },
    message: { flexShrink: 1 },
});
