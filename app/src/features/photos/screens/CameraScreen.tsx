import { MAX_PHOTOS_PER_GARMENT } from '@lapel/domain/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { CameraCapture } from '../components/CameraCapture';

/** Hands its photos to the screen below it, or opens that screen in its own position. */
export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactElement {
    const { t } = useTranslation('photos');
    const { targetScreen, maxCount } = route.params;

    function getHint(photoCount: number): string {
        // The editor asks for fewer than the maximum when it has a photo already.
        if (photoCount === 0 && maxCount >= MAX_PHOTOS_PER_GARMENT) {
            return t('camera.frameHint');
        }
        return t(targetScreen === 'Import' ? 'camera.nextPieceHint' : 'camera.labelHint');
    }

    return (
        <CameraCapture
            maxCount={maxCount}
            getHint={getHint}
            onDone={(sources) => navigation.popTo(targetScreen, { sources }, { merge: true })}
            onClose={navigation.goBack}
        />
    );
}
