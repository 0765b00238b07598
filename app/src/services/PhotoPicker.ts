import type { ImageSource } from './ImageEncoder';

export interface PhotoPicker {
    /** Opens the system's library picker. Resolves with no photos if the user cancels. */
    pickPhotos(maxCount: number): Promise<ImageSource[]>;
    /** The photos of a pick during which Android ended the app. */
    getPendingPhotos(): Promise<ImageSource[]>;
}
