import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/core/haptics';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import type { DrawableGarment } from '../../wardrobe/components/GarmentImage';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';

const RING_WIDTH = 2;
const RING_PADDING = 2;
const RING_SIZE = 2 * (RING_WIDTH + RING_PADDING);
const CAPTION_LINE_COUNT = 2;
const CAPTION_LINE_HEIGHT = 16;

/** The height of a tile with its longest caption. */
export function getPieceTileHeight(size: number, fontScale: number): number {
    return size + RING_SIZE + Math.ceil(CAPTION_LINE_COUNT * CAPTION_LINE_HEIGHT * fontScale);
}

interface PieceTileProps {
    role: 'radio' | 'checkbox';
    garment: DrawableGarment;
    label: string;
    caption?: string;
    size: number;
    isSelected: boolean;
    onPress(): void;
}

/** A thumbnail that gets a ring when selected. */
export function PieceTile({
    role,
    garment,
    label,
    caption,
    size,
    isSelected,
    onPress,
}: PieceTileProps): ReactElement {
    const colours = useColours();
    return (
        <Touchable
            role={role}
            aria-checked={isSelected}
            aria-label={label}
            style={{ width: size + RING_SIZE }}
            onPress={() => {
                playSelectionHaptic();
                onPress();
            }}
        >
            <View
                style={[styles.ring, { borderColor: isSelected ? colours.primary : 'transparent' }]}
            >
                <GarmentThumbnail garment={garment} size={size} />
            </View>
            {caption ? (
                <Text
                    variant="caption"
                    weight={isSelected ? 'semiBold' : 'regular'}
                    colour={isSelected ? 'primary' : 'text'}
                    numberOfLines={CAPTION_LINE_COUNT}
                    isCentred
                    style={styles.caption}
                >
                    {caption}
                </Text>
            ) : null}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    ring: { padding: RING_PADDING, borderWidth: RING_WIDTH, borderRadius: RADIUS.card },
    caption: { paddingHorizontal: SPACING.xs, lineHeight: CAPTION_LINE_HEIGHT },
});
