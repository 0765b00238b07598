import type { Routes } from '../../navigation/routes';
import type { ImageSource } from '../../services/ImageEncoder';
import type { PhotoTarget } from './photosSlice';
import { CameraScreen } from './screens/CameraScreen';
import { ImportScreen } from './screens/ImportScreen';

export type PhotosParams = {
    Camera: { targetScreen: PhotoTarget['screen']; maxCount: number };
    Import: { sources?: ImageSource[] } | undefined;
};

export const photosRoutes: Routes<PhotosParams> = { Camera: CameraScreen, Import: ImportScreen };
