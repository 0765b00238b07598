import type { ComponentType, Ref } from 'react';

import type { ImageSource } from './ImageEncoder';

export interface Shutter {
    takePhoto(): Promise<ImageSource>;
}

export interface ViewfinderProps {
    ref: Ref<Shutter>;
    isTorchOn: boolean;
    onReady(): void;
    onError(): void;
}

export interface Camera {
    /** Shows the system's question where it may still be asked. */
    requestPermission(): Promise<boolean>;
    hasPermission(): Promise<boolean>;
    /** The back camera's live picture. It fills its parent. */
    Viewfinder: ComponentType<ViewfinderProps>;
}
