import type { Camera } from './Camera';
import type { FileStorage } from './FileStorage';
import type { ImageEncoder } from './ImageEncoder';
import type { MediaStore } from './MediaStore';
import type { PhotoPicker } from './PhotoPicker';
import type { TileImage } from './TileImage';

export interface PhotoServices {
    camera: Camera;
    fileStorage: FileStorage;
    imageEncoder: ImageEncoder;
    mediaStore: MediaStore;
    photoPicker: PhotoPicker;
    TileImage: TileImage;
}
