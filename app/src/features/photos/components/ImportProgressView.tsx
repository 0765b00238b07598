import type { ErrorReason } from '@lapel/domain/core/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/core/Notice';
import { ProgressBar } from '../../../components/core/ProgressBar';
import { Text } from '../../../components/core/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { selectImportProgress } from '../importSelectors';
import { importFailuresDismissed } from '../photosSlice';

/** Renders nothing unless an import is running. */
export function ImportProgressView(): ReactElement | null {
    const { t } = useTranslation('photos');
    const { totalCount, pendingIds } = useAppSelector(selectImportProgress);
    const isOnline = useAppSelector((state) => state.device.isOnline);
    if (pendingIds.size === 0) {
        return null;
    }
    const finishedCount = totalCount - pendingIds.size;
    const label = t(isOnline ? 'import.progress' : 'import.paused', { finishedCount, totalCount });
    return (
        <View style={styles.progress}>
            <Text variant="label" weight="medium">
                {label}
            </Text>
            <ProgressBar progress={finishedCount / totalCount} label={label} />
        </View>
    );
}

/** One notice for each cause that kept photos out of the import. */
export function ImportFailures(): ReactElement {
    const { t } = useTranslation(['photos', 'common', 'errors']);
    const dispatch = useAppDispatch();
    const { failures } = useAppSelector(selectImportProgress);
    const reasons = failures.map(({ failure }): ErrorReason => failure ?? 'internal');
    return (
        <>
            {[...new Set(reasons)].map((reason) => (
                <Notice
                    key={reason}
                    tone="warning"
                    message={t('import.failed', {
                        count: reasons.filter((other) => other === reason).length,
                        cause: t(`errors:${reason}`),
                    })}
                    action={{
                        label: t('common:close'),
                        onPress: () => dispatch(importFailuresDismissed(reason)),
                    }}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
