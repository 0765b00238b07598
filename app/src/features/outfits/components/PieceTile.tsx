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
            style={{ width: size + 2 * (RING_WIDTH + RING_PADDING) }}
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
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.2}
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
    caption: { paddingHorizontal: SPACING.xs, lineHeight: 16 },
});
