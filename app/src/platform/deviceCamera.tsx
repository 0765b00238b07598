import { AppError } from '@lapel/domain/core/errors';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../services/Camera';

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
    const view = useRef<CameraView>(null);
    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const picture = await view.current?.takePictureAsync({ quality: 0.9 });
            if (picture === undefined) {
                throw new AppError('internal', 'takePictureAsync returned no picture');
            }
            return { uri: picture.uri, width: picture.width, height: picture.height };
        },
    }));
    return (
        <CameraView
            ref={view}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={onReady}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}

export const deviceCamera: Camera = {
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    Viewfinder,
};
