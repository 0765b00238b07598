import type { Garment } from '@lapel/domain/garments/garment';
import { countCleanPieces, getGroupId, groupBatches } from '@lapel/domain/wardrobe/batches';
import { EMPTY_FILTER, filterGarments, indexGarments } from '@lapel/domain/wardrobe/search';
import { sortGarments, type SortOrder } from '@lapel/domain/wardrobe/sorting';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/core/Button';
import { TabHeader } from '../../components/core/Header';
import { IconButton } from '../../components/core/IconButton';
import { Screen } from '../../components/core/Screen';
import { StateView } from '../../components/core/StateView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinDetails } from '../../i18n/joinDetails';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../styles/metrics';
import { useSyncRefresh } from '../sync/syncHooks';
import { AddSheet } from './components/AddSheet';
import { CategoryChips } from './components/CategoryChips';
import { DraftsCard } from './components/DraftsCard';
import { ActiveFilters, FilterSheet } from './components/FilterSheet';
import { LaundryStateSheet } from './components/LaundryStateSheet';
import { NoMatchesView } from './components/NoMatchesView';
import { SearchField } from './components/SearchField';
import { WardrobeGrid } from './components/WardrobeGrid';
import { useGarmentActions } from './useGarmentActions';
import { useSelection } from './useSelection';
import { selectWardrobe } from './wardrobeSelectors';
import { assertWardrobeCapacity } from './wardrobeThunks';

function EmptyWardrobe({ onAdd }: { onAdd(): void }): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const navigation = useNavigation();
    const addButton = (
        <IconButton variant="primary" icon="plus" label={t('add.title')} onPress={onAdd} />
    );
    return (
        <Screen
            header={<TabHeader title={t('common:tabs.Wardrobe')} trailing={addButton} />}
            refresh={useSyncRefresh()}
        >
            <DraftsCard />
            <StateView
                artwork={[
                    ['jeans', 'denim'],
                    ['blazer', 'camel'],
                    ['sweater', 'burgundy'],
                ]}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), onPress: onAdd }}
                secondaryAction={{
                    label: t('add.Import.title'),
                    onPress: () => navigation.navigate('Import'),
                }}
            />
        </Screen>
    );
}

function FilledWardrobe({ garments, onAdd }: { garments: Garment[]; onAdd(): void }): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const navigation = useNavigation();
    const language = useLanguage();
    const isLargeText = useIsLargeText();
    const { deleteWithUndo, setStateWithUndo } = useGarmentActions();
    const { selectedIds, setSelectedIds, toggleId } = useSelection();
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
    const [openSheet, setOpenSheet] = useState<'filter' | 'laundryState' | null>(null);

    const sortedGarments = useMemo(() => sortGarments(garments, sortOrder), [garments, sortOrder]);
    const matches = useMemo(
        () => filterGarments(sortedGarments, filter, language),
        [sortedGarments, filter, language],
    );
    const groups = useMemo(() => groupBatches(matches), [matches]);
    useEffect(() => indexGarments(garments, language), [garments, language]);

    // A piece that the filter hides is never acted on.
    const selection = selectedIds && matches.filter((match) => selectedIds.has(getGroupId(match)));
    const toggleGarment = useCallback(
        (garment: Garment) => toggleId(getGroupId(garment)),
        [toggleId],
    );
    const openGarment = useCallback(
        ({ id, batchId }: Garment) =>
            batchId === null
                ? navigation.navigate('Garment', { garmentId: id })
                : navigation.navigate('Batch', { batchId }),
        [navigation],
    );

    function finishSelection(action: (selectedGarments: Garment[]) => void): void {
        action(selection ?? []);
        setSelectedIds(null);
    }

    const counts = [
        t('common:pieceCount', { count: garments.length }),
        t('cleanCount', { count: countCleanPieces(garments) }),
    ];
    const header = selection ? (
        <TabHeader
            title={t('selection.title')}
            subtitle={t('selection.count', { count: selection.length })}
            trailing={
                <>
                    <IconButton
                        icon="check-all"
                        label={t('common:selectAll')}
                        onPress={() => setSelectedIds(new Set(groups.map(({ id }) => id)))}
                    />
                    <IconButton
                        variant="tonal"
                        icon="close"
                        label={t('common:cancel')}
                        onPress={() => setSelectedIds(null)}
                    />
                </>
            }
        />
    ) : (
        <TabHeader
            title={t('common:tabs.Wardrobe')}
            subtitle={isLargeText ? counts.join('\n') : joinDetails(counts)}
            trailing={
                <>
                    <IconButton
                        icon="check-circle-outline"
                        label={t('selection.start')}
                        onPress={() => setSelectedIds(new Set())}
                    />
                    <IconButton
                        variant="primary"
                        icon="plus"
                        label={t('add.title')}
                        onPress={onAdd}
                    />
                </>
            }
        />
    );
    const footer = selection && (
        <View style={styles.actions}>
            <Button
                variant="danger"
                label={t('common:delete')}
                isDisabled={selection.length === 0}
                onPress={() => finishSelection(deleteWithUndo)}
                style={styles.action}
            />
            <Button
                label={t('markAs')}
                isDisabled={selection.length === 0}
                onPress={() => setOpenSheet('laundryState')}
                style={styles.action}
            />
        </View>
    );

    return (
        <Screen hasOwnList header={header} footer={footer}>
            <View style={styles.controls}>
                <SearchField
                    query={filter.query}
                    onChange={(query) => setFilter({ ...filter, query })}
                    trailing={
                        <IconButton
                            icon="tune-variant"
                            label={t('filter.title')}
                            hasBadge={
                                filter.colourFamilies.length + filter.laundryStates.length > 0
                            }
                            onPress={() => setOpenSheet('filter')}
                        />
                    }
                />
                <View>
                    <CategoryChips
                        garments={garments}
                        category={filter.category}
                        onChange={(category) => setFilter({ ...filter, category })}
                    />
                    <ActiveFilters filter={filter} onChange={setFilter} />
                </View>
            </View>
            <WardrobeGrid
                groups={groups}
                selectedIds={selectedIds}
                scrollKey={JSON.stringify([filter, sortOrder])}
                onPress={selectedIds ? toggleGarment : openGarment}
                onLongPress={toggleGarment}
                emptyView={<NoMatchesView onClear={() => setFilter(EMPTY_FILTER)} />}
            />
            {openSheet === 'filter' && (
                <FilterSheet
                    filter={filter}
                    onChange={setFilter}
                    sortOrder={sortOrder}
                    onSortOrderChange={setSortOrder}
                    matchCount={matches.length}
                    onClose={() => setOpenSheet(null)}
                />
            )}
            {openSheet === 'laundryState' && (
                <LaundryStateSheet
                    onSelect={(state) =>
                        finishSelection((pieces) => setStateWithUndo(pieces, state))
                    }
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </Screen>
    );
}

export function WardrobeScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const garments = useAppSelector(selectWardrobe);
    const [isAdding, setIsAdding] = useState(false);
    const add = useAsyncAction(async () => {
        dispatch(assertWardrobeCapacity(1));
        setIsAdding(true);
    });
    return (
        <>
            {garments.length === 0 ? (
                <EmptyWardrobe onAdd={add.run} />
            ) : (
                <FilledWardrobe garments={garments} onAdd={add.run} />
            )}
            {isAdding && <AddSheet onClose={() => setIsAdding(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    controls: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.sm,
    },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    action: { flexGrow: 1, flexShrink: 1 },
});
