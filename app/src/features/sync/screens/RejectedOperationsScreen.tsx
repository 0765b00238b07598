import { getLocalDate } from '@lapel/domain/core/dates';
import type { Operation } from '@lapel/domain/sync/operation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { useConfirm } from '../../../components/core/ConfirmProvider';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useTimeZone } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { SPACING } from '../../../styles/metrics';
import { operationDiscarded, type RejectedOperation } from '../outboxSlice';
import { selectDocumentsById } from '../syncSelectors';
import { retryOperation } from '../syncThunks';

function selectGarmentNames(state: RootState, operation: Operation): string {
    const garmentsById = selectDocumentsById(state, 'garments');
    return operation.changes
        .filter(({ collection }) => collection === 'garments')
        .map(({ id, fields }) => fields.name ?? garmentsById[id]?.name)
        .filter(Boolean)
        .join(', ');
}

function RejectedOperationCard({ operation, reason }: RejectedOperation): ReactElement {
    const { t } = useTranslation(['sync', 'common', 'errors']);
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const { formatDate } = useFormatters();
    const date = getLocalDate(operation.createdAt, useTimeZone());
    const garmentNames = useAppSelector((state) => selectGarmentNames(state, operation));
    const collections = new Set(
        operation.changes.map(({ collection }) => t(`collections.${collection}`)),
    );

    async function discardOperation(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('discardTitle'),
            message: t('discardMessage'),
            confirmLabel: t('discard'),
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(operationDiscarded(operation.id));
        }
    }

    return (
        <Card>
            <View>
                <Text weight="medium">{[...collections].join(' · ')}</Text>
                <Text variant="caption" colour="textSecondary">
                    {formatDate(date, 'short')}
                </Text>
            </View>
            {garmentNames ? (
                <Text variant="label" numberOfLines={2}>
                    {garmentNames}
                </Text>
            ) : null}
            <Text variant="label" colour="textSecondary">
                {t(`errors:${reason}`)}
            </Text>
            <View style={styles.actions}>
                <Button variant="dangerText" label={t('discard')} onPress={discardOperation} />
                <Button
                    variant="tonal"
                    isCompact
                    label={t('common:tryAgain')}
                    onPress={() => dispatch(retryOperation(operation))}
                />
            </View>
        </Card>
    );
}

export function RejectedOperationsScreen({
    navigation,
}: ScreenProps<'RejectedOperations'>): ReactElement {
    const { t } = useTranslation(['sync', 'common']);
    const rejected = useAppSelector((state) => state.outbox.rejected);
    return (
        <Screen header={<StackHeader title={t('title')} />}>
            {rejected.length === 0 && (
                <StateView
                    artwork="cloud-check-outline"
                    title={t('emptyTitle')}
                    message={t('emptyMessage')}
                    action={{ label: t('common:done'), onPress: navigation.goBack }}
                />
            )}
            {rejected.map((entry) => (
                <RejectedOperationCard key={entry.operation.id} {...entry} />
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: SPACING.lg,
    },
});
