import type { Garment } from '@lapel/domain/garments/garment';
import {
    getIllustrationAspectRatio,
    type GarmentAppearance,
} from '@lapel/domain/illustrations/renderGarmentSvg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GarmentIllustration } from '../../../components/illustrations/GarmentIllustration';

export type DrawableGarment = GarmentAppearance & Partial<Pick<Garment, 'coverPhotoId'>>;

export interface ImageShape {
    /** Width divided by height. */
    aspectRatio: number;
    /** False for a photo with its background, which covers whatever lies behind it. */
    isCutout: boolean;
}

/** The shape of what `GarmentImage` draws for each garment, for laying out a collage. */
export function useImageShapes(garments: readonly DrawableGarment[]): ImageShape[] {
    return garments.map(({ type }) => ({
        aspectRatio: getIllustrationAspectRatio(type),
        isCutout: true,
    }));
}

interface GarmentImageProps {
    garment: DrawableGarment;
    /** Leaves a margin around a cut-out or an illustration, as a tile does. */
    isInset?: boolean;
    /** Draws the full-size file instead of the thumbnail. */
    isLarge?: boolean;
}

/** The cover photo, else the illustration. Fills a sized parent, which names the garment. */
export function GarmentImage({ garment, isInset }: GarmentImageProps): ReactElement {
    return (
        <View style={isInset ? styles.inset : StyleSheet.absoluteFill}>
            <GarmentIllustration garment={garment} />
        </View>
    );
}

const styles = StyleSheet.create({
    inset: { position: 'absolute', top: '9%', bottom: '9%', left: '9%', right: '9%' },
});
