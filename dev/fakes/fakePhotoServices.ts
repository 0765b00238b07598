import type { Camera, ViewfinderProps } from '@lapel/app/src/services/Camera';
import type { ImageSource } from '@lapel/app/src/services/ImageEncoder';
import type { PhotoPicker } from '@lapel/app/src/services/PhotoPicker';
import type { PhotoServices } from '@lapel/app/src/services/PhotoServices';
import type { TileImageProps } from '@lapel/app/src/services/TileImage';
import { parseImageFileName } from '@lapel/domain/photos/imageFile';
import { createElement, type ReactElement, useEffect, useImperativeHandle } from 'react';

import { createFakeFileStorage, type FakeFileStorage } from './fakeFileStorage';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';

export interface FakeCamera extends Camera {
    setIsPermitted(isPermitted: boolean): void;
}

export interface FakePhotoPicker extends PhotoPicker {
    /** Sets what each pick returns. A pick is cancelled until this is called. */
    setPhotos(photos: ImageSource[]): void;
}

export interface FakePhotoServices extends PhotoServices {
    camera: FakeCamera;
    fileStorage: FakeFileStorage;
    mediaStore: FakeMediaStore;
    photoPicker: FakePhotoPicker;
}

/** Start of image, an empty scan and end of image. */
export const MINIMAL_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9);

export function createFakePhoto(
    fileStorage: FakeFileStorage,
    bytes: Uint8Array = MINIMAL_JPEG,
): ImageSource {
    return { uri: fileStorage.createTemporaryFile(bytes), width: 768, height: 1024 };
}

function createFakeCamera(fileStorage: FakeFileStorage): FakeCamera {
    let isPermitted = true;

    function Viewfinder({ ref, onReady }: ViewfinderProps): null {
        useImperativeHandle(ref, () => ({ takePhoto: async () => createFakePhoto(fileStorage) }));
        useEffect(onReady, [onReady]);
        return null;
    }

    return {
        Viewfinder,
        requestPermission: async () => isPermitted,
        hasPermission: async () => isPermitted,
        setIsPermitted(value) {
            isPermitted = value;
        },
    };
}

function createFakePhotoPicker(): FakePhotoPicker {
    let pickedPhotos: ImageSource[] = [];
    return {
        pickPhotos: async () => pickedPhotos,
        getPendingPhotos: async () => [],
        setPhotos(photos) {
            pickedPhotos = photos;
        },
    };
}

/** Has the test id `image:<key>`, so that a test can tell which file is drawn. */
function FakeTileImage({ uri }: TileImageProps): ReactElement {
    return createElement('View', { testID: `image:${parseImageFileName(uri).key}` });
}

export function createFakePhotoServices(): FakePhotoServices {
    const fileStorage = createFakeFileStorage();
    return {
        fileStorage,
        camera: createFakeCamera(fileStorage),
        imageEncoder: {
            encodeImage: async (uri) =>
                createFakePhoto(fileStorage, await fileStorage.readBytes(uri)),
        },
        mediaStore: createFakeMediaStore(fileStorage),
        photoPicker: createFakePhotoPicker(),
        TileImage: FakeTileImage,
    };
}
