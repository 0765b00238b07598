import type { Garment } from '@lapel/domain/garments/garment';
import { TILE_ASPECT_RATIO } from '@lapel/domain/wardrobe/photoEdits';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { useConfirm } from '../../../components/core/ConfirmProvider';
import { StackHeader } from '../../../components/core/Header';
import type { IconName } from '../../../components/core/Icon';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { Skeleton } from '../../../components/core/Skeleton';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { ImportFailures, ImportProgressView } from '../../photos/components/ImportProgressView';
import {
    type DraftStatus,
    selectDrafts,
    selectDraftStatuses,
    selectImportProgress,
} from '../../photos/importSelectors';
import { importCleared } from '../../photos/photosSlice';
import { useUndoToast } from '../../sync/syncHooks';
import { GarmentTile, GRID_CONTENT_STYLE, useGridColumnCount } from '../components/GarmentTile';
import { useGarmentActions } from '../useGarmentActions';
import { acceptDrafts } from '../wardrobeThunks';

const STATUS_ICONS: Record<Exclude<DraftStatus, 'ready'>, IconName> = {
    pending: 'timer-sand',
    blank: 'pencil-outline',
    unsure: 'help-circle-outline',
};

/** The overview of an import: keep what the analysis was sure of in one tap, and review the rest. */
export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showUndoToast = useUndoToast();
    const { deleteWithUndo } = useGarmentActions();
    const columnCount = useGridColumnCount();
    const drafts = useAppSelector(selectDrafts);
    const statuses = useAppSelector(selectDraftStatuses);
    const { pendingIds } = useAppSelector(selectImportProgress);
    const readyDrafts = drafts.filter(({ id }) => statuses[id] === 'ready');
    const firstDraft = drafts.find(({ id }) => !pendingIds.has(id)) ?? drafts[0];
    const openDraft = useCallback(
        ({ id }: Garment) => navigation.navigate('DraftReview', { garmentId: id }),
        [navigation],
    );

    async function discardImport(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('drafts.discardTitle'),
            message: t('drafts.discardMessage'),
            confirmLabel: t('common:delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(importCleared());
            navigation.goBack();
            deleteWithUndo(drafts);
        }
    }

    if (firstDraft === undefined && pendingIds.size === 0) {
        return (
            <Screen header={<StackHeader title={t('drafts.title')} />}>
                <ImportFailures />
                <StateView
                    artwork="check-all"
                    title={t('drafts.doneTitle')}
                    message={t('drafts.doneMessage')}
                    action={{
                        label: t('drafts.openWardrobe'),
                        onPress: () => navigation.popTo('Tabs', { screen: 'Wardrobe' }),
                    }}
                />
            </Screen>
        );
    }
    const discardButton = (
        <IconButton icon="trash-can-outline" label={t('drafts.discard')} onPress={discardImport} />
    );
    const footer = firstDraft && (
        <>
            {readyDrafts.length > 0 && (
                <Button
                    label={t('drafts.keepReady', { count: readyDrafts.length })}
                    onPress={() =>
                        showUndoToast(
                            t('added', { count: readyDrafts.length }),
                            dispatch(acceptDrafts(readyDrafts)),
                        )
                    }
                />
            )}
            <Button
                variant={readyDrafts.length > 0 ? 'text' : 'primary'}
                label={t('drafts.reviewEach')}
                onPress={() => openDraft(firstDraft)}
            />
        </>
    );
    return (
        <Screen
            hasOwnList
            header={<StackHeader title={t('drafts.title')} trailing={discardButton} />}
            footer={footer}
        >
            <FlashList
                data={drafts}
                numColumns={columnCount}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={GRID_CONTENT_STYLE}
                ListHeaderComponent={
                    <View style={styles.status}>
                        <ImportProgressView />
                        <Text variant="label" colour="textSecondary">
                            {t(pendingIds.size > 0 ? 'drafts.pendingHint' : 'drafts.hint')}
                        </Text>
                        <ImportFailures />
                    </View>
                }
                ListEmptyComponent={
                    <View style={styles.skeletons}>
                        {Array.from({ length: columnCount }, (_, index) => (
                            <Skeleton key={index} style={styles.skeleton} />
                        ))}
                    </View>
                }
                renderItem={({ item: draft }) => {
                    const status = statuses[draft.id] ?? 'ready';
                    return (
                        <GarmentTile
                            garment={draft}
                            title={draft.name || t('drafts.untitled')}
                            badgeLabel={status === 'ready' ? undefined : t(`drafts.${status}`)}
                            badgeIcon={status === 'ready' ? undefined : STATUS_ICONS[status]}
                            onPress={openDraft}
                        />
                    );
                }}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    status: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
    skeletons: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
    skeleton: { flex: 1, aspectRatio: TILE_ASPECT_RATIO },
});
