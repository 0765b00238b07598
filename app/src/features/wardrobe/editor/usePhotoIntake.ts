import { MAX_PHOTOS_PER_GARMENT } from '@lapel/domain/core/limits';
import { createPhoto } from '@lapel/domain/wardrobe/photoEdits';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import type { ImageSource } from '../../../services/ImageEncoder';
import { useServices } from '../../../services/ServicesContext';
import { createId } from '../../../store/createId';
import { useAppDispatch } from '../../../store/hooks';
import { discardUnsavedPhotos, storePhoto } from '../../photos/photoFileThunks';
import { pickPhotos } from '../../photos/pickThunks';
import type { GarmentForm } from './useGarmentForm';

export interface PhotoIntake {
    isPending: boolean;
    /** Why a photo of the last selection was left out. */
    failure: string | null;
    addSources(sources: ImageSource[]): Promise<void>;
    openCamera(): void;
    openLibrary(): Promise<void>;
}

/** Brings photos into the form, and discards the files of those that are never saved. */
export function usePhotoIntake(form: GarmentForm, onFirstPhotos: () => void): PhotoIntake {
    const { t } = useTranslation('photos');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { clock } = useServices();
    const getErrorMessage = useErrorMessage();
    const [failure, setFailure] = useState<string | null>(null);
    const addedIds = useRef<string[]>([]);
    const getFreeCount = (): number => MAX_PHOTOS_PER_GARMENT - form.getValues().photos.length;

    useEffect(() => {
        const photoIds = addedIds.current;
        return () => dispatch(discardUnsavedPhotos(photoIds));
    }, [dispatch]);

    const add = useAsyncAction(async (sources: ImageSource[]) => {
        const freeCount = getFreeCount();
        const isOverLimit = sources.length > freeCount;
        setFailure(isOverLimit ? t('tooManyAngles', { maxCount: MAX_PHOTOS_PER_GARMENT }) : null);
        for (const [index, source] of sources.slice(0, freeCount).entries()) {
            const photo = createPhoto(createId(), form.garmentId, clock.now() + index);
            addedIds.current.push(photo.id);
            try {
                await dispatch(storePhoto(source, photo.id));
                form.setValues({ photos: [...form.getValues().photos, photo] });
            } catch (error) {
                setFailure(getErrorMessage(error));
            }
        }
        if (freeCount === MAX_PHOTOS_PER_GARMENT) {
            onFirstPhotos();
        }
    });
    const pick = useAsyncAction(async () => {
        const target = { screen: 'GarmentEditor', garmentId: form.garmentId } as const;
        await add.run(await dispatch(pickPhotos(target, getFreeCount())));
    });

    return {
        isPending: add.isPending,
        failure,
        addSources: add.run,
        openCamera: () =>
            navigation.navigate('Camera', {
                targetScreen: 'GarmentEditor',
                maxCount: getFreeCount(),
            }),
        openLibrary: pick.run,
    };
}
