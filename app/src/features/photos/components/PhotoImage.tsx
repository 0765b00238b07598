import type { PhotoTransform } from '@lapel/domain/photos/garmentPhoto';
import { isIdentityTransform, TILE_ASPECT_RATIO } from '@lapel/domain/wardrobe/photoEdits';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { useColours } from '../../../styles/theme';
import { getFullSizeName, getThumbnailName } from '../photoFileThunks';
import type { LocalImage } from '../photosSlice';

/** The margin that a tile leaves around a cut-out or an illustration. */
export const TILE_INSET_STYLE = {
    position: 'absolute',
    top: '8%',
    bottom: '8%',
    left: '8%',
    right: '8%',
} as const;

export function hasTransparency(image: LocalImage): boolean {
    return image.format === 'webp';
}

/** Covers a tile with the whole photo, so that a transform can reveal its cropped sides. */
function getCoverStyle(aspectRatio: number): ViewStyle {
    const widthPercent = 100 * Math.max(1, aspectRatio / TILE_ASPECT_RATIO);
    const heightPercent = 100 * Math.max(1, TILE_ASPECT_RATIO / aspectRatio);
    return {
        position: 'absolute',
        left: `${(100 - widthPercent) / 2}%`,
        top: `${(100 - heightPercent) / 2}%`,
        width: `${widthPercent}%`,
        height: `${heightPercent}%`,
    };
}

function getTransformStyle({ x, y, scale, rotation }: PhotoTransform): ViewStyle {
    return {
        transform: [
            { translateX: `${x * 100}%` },
            { translateY: `${y * 100}%` },
            { rotate: `${rotation}deg` },
            { scale },
        ],
    };
}

/** Both forms follow the outline of a transparent image. iOS has no `drop-shadow` filter. */
function getShadowStyle(shadowColor: string): ViewStyle {
    return Platform.OS === 'ios'
        ? {
              shadowColor,
              shadowOpacity: 0.2,
              shadowRadius: 2,
              shadowOffset: { width: 0, height: 2 },
          }
        : { filter: `drop-shadow(0px 2px 2px ${shadowColor}33)` };
}

interface PhotoImageProps {
    image: LocalImage;
    transform: PhotoTransform;
    /** Lays the image out as a tile does. Otherwise all of it shows, without a margin. */
    isInset?: boolean;
    isLarge?: boolean;
}

/** Fills a sized parent. */
export function PhotoImage({ image, transform, isInset, isLarge }: PhotoImageProps): ReactElement {
    const { fileStorage, TileImage } = useServices();
    const colours = useColours();
    const isCutout = hasTransparency(image);
    const isTransformed = !isIdentityTransform(transform);
    const tileStyle = isCutout ? TILE_INSET_STYLE : getCoverStyle(image.aspectRatio);
    const fileName = isLarge && image.byteCount ? getFullSizeName(image) : getThumbnailName(image);
    return (
        <View aria-hidden style={[styles.layer, isTransformed && styles.clipped]}>
            <View
                shouldRasterizeIOS={isCutout && !isLarge}
                style={[
                    styles.layer,
                    isCutout && getShadowStyle(colours.shadow),
                    isTransformed && getTransformStyle(transform),
                ]}
            >
                <View style={isInset || isTransformed ? tileStyle : styles.layer}>
                    <TileImage
                        uri={fileStorage.getUri(fileName)}
                        resizeMode={isCutout ? 'contain' : 'cover'}
                    />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
    clipped: { overflow: 'hidden' },
});
