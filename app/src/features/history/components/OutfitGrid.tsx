import type { Outfit } from '@lapel/domain/outfits/outfit';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';
import { OutfitCollage } from '../../outfits/components/OutfitCollage';
import { useOutfitGarments } from '../../outfits/useOutfitGarments';
import { useSyncRefresh } from '../../sync/syncHooks';
import { AvailabilityLabel } from './AvailabilityLabel';

const TILE_PADDING = 6;

interface TileOptions {
    hasAvailability: boolean;
    onPress(outfit: Outfit): void;
}

function OutfitTile({
    outfit,
    hasAvailability,
    onPress,
}: TileOptions & { outfit: Outfit }): ReactElement {
    const garments = useOutfitGarments(outfit.itemIds);
    const aspectRatio = useIsLargeText() ? 1.3 : 0.9;
    return (
        <Touchable onPress={() => onPress(outfit)} style={styles.tile}>
            <OutfitCollage garments={garments} aspectRatio={aspectRatio} />
            <Text variant="label" weight="medium" style={styles.headline}>
                {outfit.headline}
            </Text>
            {hasAvailability && <AvailabilityLabel outfit={outfit} />}
        </Touchable>
    );
}

interface OutfitGridProps extends TileOptions {
    outfits: readonly Outfit[];
    header?: ReactElement;
    emptyView?: ReactElement;
}

/** A grid of collages. It fills a `Screen` that has `hasOwnList`. */
export function OutfitGrid({
    outfits,
    header,
    emptyView,
    ...tileOptions
}: OutfitGridProps): ReactElement {
    const refresh = useSyncRefresh();
    const columnCount = useIsLargeText() ? 1 : 2;
    return (
        <FlashList
            data={outfits}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <OutfitTile outfit={item} {...tileOptions} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
            ListHeaderComponent={<View style={styles.header}>{header}</View>}
            ListEmptyComponent={emptyView}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACING.lg - TILE_PADDING, paddingBottom: SPACING.lg },
    header: { paddingHorizontal: TILE_PADDING, paddingVertical: SPACING.xs },
    tile: { flex: 1, gap: 2, paddingHorizontal: TILE_PADDING, paddingBottom: SPACING.lg },
    headline: { marginTop: 6 },
});
