import type { Garment } from '@lapel/domain/garments/garment';
import { countCleanPieces, type GarmentGroup, getGroupId } from '@lapel/domain/wardrobe/batches';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../store/hooks';
import { useSyncRefresh } from '../../sync/syncHooks';
import { selectPiecesByBatchId } from '../wardrobeSelectors';
import { DraftsCard } from './DraftsCard';
import { GarmentTile, GRID_CONTENT_STYLE, useGridColumnCount } from './GarmentTile';
import { LAUNDRY_STATE_ICONS, type TileBadgeProps } from './TileBadge';

interface WardrobeGridProps {
    groups: GarmentGroup[];
    /** Group ids, or null outside selection mode. */
    selectedIds: ReadonlySet<string> | null;
    /** The grid scrolls to its top when this changes. */
    scrollKey: string;
    emptyView: ReactElement;
    onPress(garment: Garment): void;
    onLongPress(garment: Garment): void;
}

export function WardrobeGrid({
    groups,
    selectedIds,
    scrollKey,
    emptyView,
    onPress,
    onLongPress,
}: WardrobeGridProps): ReactElement {
    const { t } = useTranslation('wardrobe');
    const { isRefreshing, onRefresh } = useSyncRefresh();
    const piecesByBatchId = useAppSelector(selectPiecesByBatchId);
    const columnCount = useGridColumnCount();
    const list = useRef<FlashListRef<GarmentGroup>>(null);
    useScrollToTop(list);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);

    function getBadge(garment: Garment): TileBadgeProps | undefined {
        const pieces = piecesByBatchId.get(getGroupId(garment));
        if (pieces !== undefined) {
            const counts = { count: countCleanPieces(pieces), totalCount: pieces.length };
            return { label: t('batch.cleanCount', counts) };
        }
        const state = garment.laundryState;
        return state === 'clean'
            ? undefined
            : { label: t(`badges.${state}`), icon: LAUNDRY_STATE_ICONS[state] };
    }

    return (
        <FlashList
            ref={list}
            data={groups}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={GRID_CONTENT_STYLE}
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            ListHeaderComponent={DraftsCard}
            ListEmptyComponent={emptyView}
            renderItem={({ item: { id, pieces } }) => {
                const garment = pieces.find(({ coverPhotoId }) => coverPhotoId) ?? pieces[0];
                const badge = getBadge(garment);
                return (
                    <GarmentTile
                        garment={garment}
                        title={garment.name}
                        badgeLabel={badge?.label}
                        badgeIcon={badge?.icon}
                        isSelected={selectedIds?.has(id)}
                        onPress={onPress}
                        onLongPress={onLongPress}
                    />
                );
            }}
        />
    );
}
