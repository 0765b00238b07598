import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Text } from '../../../components/core/Text';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import type { DrawableGarment } from '../../wardrobe/components/GarmentImage';
import { OutfitCollage } from './OutfitCollage';

const OUTLINE_PIECES = (['blazer', 'shirt', 'trousers', 'loafers'] as const).map(
    (type): DrawableGarment => ({ type, colours: ['white'], pattern: null, material: null }),
);

interface OutfitOutlineProps {
    message: string;
    aspectRatio: number;
    isPending?: boolean;
}

/** A collage that has no pieces yet: a faded outfit under `message`. */
export function OutfitOutline({
    message,
    aspectRatio,
    isPending,
}: OutfitOutlineProps): ReactElement {
    const colours = useColours();
    return (
        <View style={[styles.tile, { backgroundColor: colours.garmentTile }]}>
            <View aria-hidden style={styles.outline}>
                <OutfitCollage garments={OUTLINE_PIECES} aspectRatio={aspectRatio} />
            </View>
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>
                <Card colour="background" style={styles.card}>
                    {isPending && <ActivityIndicator aria-hidden color={colours.primary} />}
                    <Text
                        variant="label"
                        weight="medium"
                        colour="primary"
                        isCentred
                        style={styles.message}
                    >
                        {message}
                    </Text>
                </Card>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { borderRadius: RADIUS.card },
    outline: { opacity: 0.55 },
    overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
    message: { flexShrink: 1 },
});
