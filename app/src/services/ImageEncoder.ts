import type { ImageFormat } from '@lapel/domain/photos/imageFile';

export interface ImageSource {
    uri: string;
    width: number;
    height: number;
}

export interface EncodingOptions {
    format: ImageFormat;
    /** A larger image is scaled down until its longer side has this many pixels. */
    maxSideLength: number;
    /** From 0 to 1. */
    quality: number;
}

export interface ImageEncoder {
    /** Writes an upright temporary file without metadata, or rejects with `photoUnsupported`. */
    encodeImage(uri: string, options: EncodingOptions): Promise<ImageSource>;
}
