import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { type DrawableGarment, GarmentImage } from './GarmentImage';

interface GarmentThumbnailProps {
    garment: DrawableGarment;
    size?: number;
}

export function GarmentThumbnail({ garment, size = 56 }: GarmentThumbnailProps): ReactElement {
    const backgroundColor = useColours().garmentTile;
    return (
        <View style={[styles.thumbnail, { width: size, height: size, backgroundColor }]}>
            <GarmentImage garment={garment} isInset />
        </View>
    );
}

const styles = StyleSheet.create({
    thumbnail: { overflow: 'hidden', borderRadius: RADIUS.control },
});
