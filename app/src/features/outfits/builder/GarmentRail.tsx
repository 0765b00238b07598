import type { Garment } from '@lapel/domain/garments/garment';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/metrics';
import { PieceTile } from '../components/PieceTile';

const TILE_SIZE = 76;
/** A tile, its ring and two lines of caption at the largest text size that they allow. */
const RAIL_HEIGHT = 128;

interface GarmentRailProps {
    garments: readonly Garment[];
    selectedIds: readonly string[];
    onToggle(garment: Garment): void;
}

export function GarmentRail({ garments, selectedIds, onToggle }: GarmentRailProps): ReactElement {
    return (
        <View style={styles.rail}>
            <FlashList
                horizontal
                data={garments}
                keyExtractor={({ id }) => id}
                showsHorizontalScrollIndicator={false}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
                renderItem={({ item }) => (
                    <PieceTile
                        role="checkbox"
                        garment={item}
                        label={item.name}
                        caption={item.name}
                        size={TILE_SIZE}
                        isSelected={selectedIds.includes(item.id)}
                        onPress={() => onToggle(item)}
                    />
                )}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    rail: { height: RAIL_HEIGHT, marginHorizontal: -SPACING.lg },
    content: { paddingHorizontal: SPACING.md },
});
