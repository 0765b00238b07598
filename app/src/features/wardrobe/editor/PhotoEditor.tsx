import { MAX_PHOTOS_PER_GARMENT } from '@lapel/domain/core/limits';
import type { GarmentPhoto } from '@lapel/domain/photos/garmentPhoto';
import { getCoverPhotoId } from '@lapel/domain/wardrobe/garmentForm';
import { getCutoutFields } from '@lapel/domain/wardrobe/photoEdits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipGroup, ChipRow } from '../../../components/core/Chip';
import { Icon } from '../../../components/core/Icon';
import { IconButton } from '../../../components/core/IconButton';
import { showToast } from '../../../components/core/ToastHost';
import { GarmentIllustration } from '../../../components/illustrations/GarmentIllustration';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { removeBackground } from '../../photos/analysisThunks';
import { PhotoAdjuster } from '../../photos/components/PhotoAdjuster';
import { PhotoCarousel, PhotoStrip } from '../../photos/components/PhotoCarousel';
import type { GarmentForm } from './useGarmentForm';
import type { PhotoIntake } from './usePhotoIntake';

/** A third of the window, which leaves the first fields in view on a small phone. */
export function useEditorPhotoHeight(): number {
    return Math.round(useWindowDimensions().height / 3);
}

interface PhotoEditorProps {
    form: GarmentForm;
    /** Without it, photos can be neither added nor removed. */
    intake?: PhotoIntake;
}

export function PhotoEditor({ form, intake }: PhotoEditorProps): ReactElement {
    const { t } = useTranslation('photos');
    const dispatch = useAppDispatch();
    const Chips = useIsLargeText() ? ChipGroup : ChipRow;
    const photoHeight = useEditorPhotoHeight();
    const { photos } = form.values;
    const coverPhotoId = getCoverPhotoId(form.values);
    const [selectedId, setSelectedId] = useState(coverPhotoId);
    const [isAdjusting, setIsAdjusting] = useState(false);
    const index = Math.max(
        0,
        photos.findIndex(({ id }) => id === selectedId),
    );
    const photo = photos[index];

    const toggleBackground = useAsyncAction(async (target: GarmentPhoto) => {
        if (target.bgRemovedKey !== null) {
            form.updatePhoto(target.id, { bgRemoved: !target.bgRemoved });
            return;
        }
        const cutout = await dispatch(removeBackground(target.id));
        form.updatePhoto(target.id, getCutoutFields(cutout));
        if (cutout.isDoubtful) {
            showToast(t('doubtfulCutout'));
        }
    });

    const { type } = form.fields;
    const pager = {
        photos,
        index,
        onIndexChange: (nextIndex: number) => setSelectedId(photos[nextIndex]?.id ?? null),
        fallback:
            type === null ? (
                <View style={styles.placeholder}>
                    <Icon name="image-outline" colour="onOverlaySurface" />
                </View>
            ) : (
                <GarmentIllustration garment={{ ...form.fields, type }} />
            ),
    };
    const backgroundKey = photo?.bgRemoved ? 'restoreBackground' : 'removeBackground';
    return (
        <View style={styles.editor}>
            <PhotoCarousel {...pager} height={photoHeight}>
                {intake && photo && (
                    <View style={styles.removeButton}>
                        <IconButton
                            variant="overlay"
                            icon="close"
                            label={t('removePhoto')}
                            onPress={() =>
                                form.setValues({
                                    photos: photos.filter(({ id }) => id !== photo.id),
                                })
                            }
                        />
                    </View>
                )}
            </PhotoCarousel>
            {intake && (
                <PhotoStrip {...pager} coverPhotoId={coverPhotoId}>
                    {photos.length < MAX_PHOTOS_PER_GARMENT && (
                        <IconButton
                            variant="tonal"
                            icon="camera-plus-outline"
                            label={t('addAngle')}
                            isDisabled={intake.isPending}
                            onPress={intake.openCamera}
                        />
                    )}
                    {/* With one slot left, the camera's own library button stands in. */}
                    {photos.length < MAX_PHOTOS_PER_GARMENT - 1 && (
                        <IconButton
                            variant="tonal"
                            icon="image-plus-outline"
                            label={t('chooseFromLibrary')}
                            isDisabled={intake.isPending}
                            onPress={intake.openLibrary}
                        />
                    )}
                </PhotoStrip>
            )}
            {photo && (
                <Chips>
                    {photo.id !== coverPhotoId && (
                        <Chip
                            icon="star-outline"
                            label={t('setCover')}
                            onPress={() => form.setValues({ coverPhotoId: photo.id })}
                        />
                    )}
                    <Chip
                        icon={photo.bgRemoved ? 'image-outline' : 'content-cut'}
                        label={t(toggleBackground.isPending ? 'removingBackground' : backgroundKey)}
                        onPress={() => toggleBackground.run(photo)}
                    />
                    <Chip
                        icon="crop-rotate"
                        label={t('adjust.action')}
                        onPress={() => setIsAdjusting(true)}
                    />
                </Chips>
            )}
            {photo && isAdjusting && (
                <PhotoAdjuster
                    photo={photo}
                    onClose={(transform) => {
                        form.updatePhoto(photo.id, { transform });
                        setIsAdjusting(false);
                    }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: SPACING.sm },
    placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
