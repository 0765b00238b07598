import type { GarmentPhoto } from '@lapel/domain/photos/garmentPhoto';
import {
    getTileTransform,
    isIdentityTransform,
    TILE_ASPECT_RATIO,
} from '@lapel/domain/wardrobe/photoEdits';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { Touchable } from '../../../components/core/Touchable';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { useLocalImage } from '../useLocalImage';
import { hasTransparency, PhotoImage, TILE_INSET_STYLE } from './PhotoImage';

/** The share of a page that a photo with edges fills. */
const FRAME_SIZE_RATIO = 0.92;

interface PhotoViewProps {
    photo: GarmentPhoto | undefined;
    /** Drawn while this phone has no image of `photo`. */
    fallback: ReactNode;
}

interface PhotoPageProps extends PhotoViewProps {
    width: number;
    height: number;
}

/** A page of the carousel: the whole photo, or its tile's view of it once the user has adjusted it. */
function PhotoPage({ photo, fallback, width, height }: PhotoPageProps): ReactElement {
    const image = useLocalImage(photo, true);
    if (photo === undefined || image === undefined) {
        return <View style={TILE_INSET_STYLE}>{fallback}</View>;
    }
    const { transform } = photo;
    const isAdjusted = !isIdentityTransform(transform);
    if (hasTransparency(image) && !isAdjusted) {
        return <PhotoImage image={image} transform={transform} isInset isLarge />;
    }
    const aspectRatio = isAdjusted ? TILE_ASPECT_RATIO : image.aspectRatio;
    const frameWidth = FRAME_SIZE_RATIO * Math.min(width, height * aspectRatio);
    return (
        <View style={[styles.frame, { width: frameWidth, aspectRatio }]}>
            <PhotoImage image={image} transform={transform} isLarge />
        </View>
    );
}

function PhotoThumbnail({ photo, fallback }: PhotoViewProps): ReactElement {
    const image = useLocalImage(photo);
    return photo && image ? (
        <PhotoImage image={image} transform={getTileTransform(photo.transform, image)} isInset />
    ) : (
        <View style={TILE_INSET_STYLE}>{fallback}</View>
    );
}

interface PhotoCarouselProps {
    photos: readonly GarmentPhoto[];
    index: number;
    onIndexChange(index: number): void;
    height: number;
    fallback: ReactNode;
    /** Controls and badges that lie over the photo. */
    children?: ReactNode;
}

export function PhotoCarousel({
    photos,
    index,
    onIndexChange,
    height,
    fallback,
    children,
}: PhotoCarouselProps): ReactElement {
    const colours = useColours();
    const pager = useRef<ScrollView>(null);
    const scrolledIndex = useRef(0);
    const [width, setWidth] = useState(0);
    useEffect(() => {
        if (width > 0 && scrolledIndex.current !== index) {
            pager.current?.scrollTo({ x: index * width, animated: false });
        }
    }, [index, width]);

    function handleScroll(offset: number): void {
        scrolledIndex.current = Math.round(offset / width);
        if (scrolledIndex.current !== index && photos[scrolledIndex.current]) {
            onIndexChange(scrolledIndex.current);
        }
    }

    return (
        <View
            style={[styles.stage, { height, backgroundColor: colours.garmentTile }]}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {photos.length > 1 && width > 0 ? (
                <ScrollView
                    ref={pager}
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={50}
                    onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
                >
                    {photos.map((photo) => (
                        <View key={photo.id} style={[styles.page, { width, height }]}>
                            <PhotoPage
                                width={width}
                                height={height}
                                photo={photo}
                                fallback={fallback}
                            />
                        </View>
                    ))}
                </ScrollView>
            ) : (
                <PhotoPage
                    width={width}
                    height={height}
                    photo={photos[index]}
                    fallback={fallback}
                />
            )}
            {children}
        </View>
    );
}

interface PhotoStripProps {
    photos: readonly GarmentPhoto[];
    index: number;
    onIndexChange(index: number): void;
    coverPhotoId: string | null;
    fallback: ReactNode;
    children?: ReactNode;
}

/** The carousel's pages as buttons. */
export function PhotoStrip({
    photos,
    index,
    onIndexChange,
    coverPhotoId,
    fallback,
    children,
}: PhotoStripProps): ReactElement {
    const { t } = useTranslation('photos');
    const colours = useColours();
    return (
        <View style={styles.strip}>
            {photos.map((photo, photoIndex) => {
                const isCover = photo.id === coverPhotoId;
                const isSelected = photoIndex === index;
                return (
                    <Touchable
                        key={photo.id}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={t(isCover ? 'coverPhotoNumber' : 'photoNumber', {
                            number: photoIndex + 1,
                        })}
                        onPress={() => onIndexChange(photoIndex)}
                        style={[
                            styles.thumbnail,
                            {
                                backgroundColor: colours.garmentTile,
                                borderColor: isSelected ? colours.tileAccent : colours.garmentTile,
                            },
                        ]}
                    >
                        <PhotoThumbnail photo={photo} fallback={fallback} />
                        {isCover && photos.length > 1 && (
                            <View style={[styles.star, { backgroundColor: colours.tileAccent }]}>
                                <Icon name="star" size={12} colour="overlaySurface" />
                            </View>
                        )}
                    </Touchable>
                );
            })}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
    page: { justifyContent: 'center' },
    frame: {
        alignSelf: 'center',
        overflow: 'hidden',
        borderRadius: RADIUS.control,
    },
    strip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    thumbnail: {
        width: 48,
        height: 57,
        overflow: 'hidden',
        borderWidth: 2,
        borderRadius: RADIUS.control,
    },
    star: { position: 'absolute', left: 2, bottom: 2, padding: 2, borderRadius: RADIUS.full },
});
