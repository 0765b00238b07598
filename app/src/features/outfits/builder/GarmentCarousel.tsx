import type { Garment } from '@lapel/domain/garments/garment';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';
import { getPieceTileHeight, PieceTile } from '../components/PieceTile';

const TILE_SIZE = 76;
const LARGE_TEXT_TILE_SIZE = 136;
/** The largest scale of the caption variant. */
const MAX_FONT_SCALE = 2;

interface GarmentCarouselProps {
    garments: readonly Garment[];
    selectedIds: readonly string[];
    onToggle(garment: Garment): void;
}

function TileSeparator(): ReactElement {
    return <View style={styles.separator} />;
}

export function GarmentCarousel({
    garments,
    selectedIds,
    onToggle,
}: GarmentCarouselProps): ReactElement {
    const tileSize = useIsLargeText() ? LARGE_TEXT_TILE_SIZE : TILE_SIZE;
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    return (
        <View style={[styles.carousel, { height: getPieceTileHeight(tileSize, fontScale) }]}>
            <FlashList
                horizontal
                data={garments}
                keyExtractor={({ id }) => id}
                showsHorizontalScrollIndicator={false}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
                ItemSeparatorComponent={TileSeparator}
                renderItem={({ item }) => (
                    <PieceTile
                        role="checkbox"
                        garment={item}
                        label={item.name}
                        caption={item.name}
                        size={tileSize}
                        isSelected={selectedIds.includes(item.id)}
                        onPress={() => onToggle(item)}
                    />
                )}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    carousel: { marginHorizontal: -SPACING.lg },
    separator: { width: SPACING.xs },
    content: { paddingHorizontal: SPACING.md },
});
