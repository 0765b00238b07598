import type { Garment } from '@lapel/domain/garments/garment';
import {
    type GarmentAppearance,
    getIllustrationAspectRatio,
} from '@lapel/domain/illustrations/renderGarmentSvg';
import {
    getTileTransform,
    isIdentityTransform,
    TILE_ASPECT_RATIO,
} from '@lapel/domain/wardrobe/photoEdits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { GarmentIllustration } from '../../../components/illustrations/GarmentIllustration';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { hasTransparency, PhotoImage, TILE_INSET_STYLE } from '../../photos/components/PhotoImage';
import { selectDisplayedImage } from '../../photos/photosSelectors';
import { useLocalImage } from '../../photos/useLocalImage';
import { useDocument } from '../../sync/syncHooks';
import { selectDocument } from '../../sync/syncSelectors';

export type DrawableGarment = GarmentAppearance & Partial<Pick<Garment, 'coverPhotoId'>>;

export interface ImageShape {
    /** Width divided by height. */
    aspectRatio: number;
    /** False for a photo with its background, which covers whatever lies behind it. */
    isCutout: boolean;
}

function selectImageShape(state: RootState, { type, coverPhotoId }: DrawableGarment): ImageShape {
    const photo = coverPhotoId ? selectDocument(state, 'garmentPhotos', coverPhotoId) : undefined;
    const image = selectDisplayedImage(state, photo);
    if (photo === undefined || image === undefined) {
        return { aspectRatio: getIllustrationAspectRatio(type), isCutout: true };
    }
    return {
        aspectRatio: isIdentityTransform(photo.transform) ? image.aspectRatio : TILE_ASPECT_RATIO,
        isCutout: hasTransparency(image),
    };
}

/** The shape of what `GarmentImage` draws for each garment, for laying out a collage. */
export function useImageShapes(garments: readonly DrawableGarment[]): ImageShape[] {
    return useAppSelector(
        (state) => garments.map((garment) => selectImageShape(state, garment)),
        (previous, next) =>
            previous.length === next.length &&
            previous.every((shape, index) => shallowEqual(shape, next[index])),
    );
}

interface GarmentImageProps {
    garment: DrawableGarment;
    /** Leaves a margin around a cut-out or an illustration, as a tile does. */
    isInset?: boolean;
    /** Draws the full-size file instead of the thumbnail. */
    isLarge?: boolean;
}

/** The cover photo, else the illustration. Fills a sized parent, which names the garment. */
export function GarmentImage({ garment, isInset, isLarge }: GarmentImageProps): ReactElement {
    const photo = useDocument('garmentPhotos', garment.coverPhotoId);
    const image = useLocalImage(photo, isLarge);
    return photo && image ? (
        <PhotoImage
            image={image}
            transform={isInset ? getTileTransform(photo.transform, image) : photo.transform}
            isInset={isInset}
            isLarge={isLarge}
        />
    ) : (
        <View style={isInset ? TILE_INSET_STYLE : StyleSheet.absoluteFill}>
            <GarmentIllustration garment={garment} />
        </View>
    );
}
