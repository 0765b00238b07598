import { AppError } from '../core/errors';

/** The formats that the app stores. WebP is for images with transparency. */
export type ImageFormat = 'jpeg' | 'webp';

const JPEG_START_OF_SCAN = 0xda;
const PNG_ALPHA_COLOUR_TYPES = [4, 6];
const WEBP_ALPHA_FLAG = 0x10;

export function getImageFileName(key: string, format: ImageFormat): string {
    return `${key}.${format}`;
}

/** Inverts `getImageFileName` for a file name, or a URI that ends with one. */
export function parseImageFileName(uri: string): { key: string; format: ImageFormat } {
    const [key = '', extension] = uri.slice(uri.lastIndexOf('/') + 1).split('.');
    return { key, format: extension === 'webp' ? 'webp' : 'jpeg' };
}

function readAscii(bytes: Uint8Array, offset: number): string {
    return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function createTruncationError(format: string): AppError {
    return new AppError('photoTruncated', `The ${format} file ends before its end marker`);
}

function assertJpegComplete(bytes: Uint8Array, view: DataView): void {
    // An embedded thumbnail has its own end marker, so the segments before the scan are skipped.
    let offset = 2;
    while (offset + 4 <= bytes.length && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
        const isMarker = bytes[offset] === 0xff && bytes[offset + 1] !== 0xff;
        offset += isMarker ? 2 + view.getUint16(offset + 2) : 1;
    }
    // Motion photos append a video, so the end marker need not be last.
    let index = bytes.lastIndexOf(0xd9);
    while (index > offset && bytes[index - 1] !== 0xff) {
        index = bytes.lastIndexOf(0xd9, index - 1);
    }
    if (index <= offset) {
        throw createTruncationError('JPEG');
    }
}

function hasPngAlpha(bytes: Uint8Array, view: DataView): boolean {
    const chunkTypes = new Set<string>();
    for (let offset = 8; offset + 8 <= bytes.length; offset += 12 + view.getUint32(offset)) {
        chunkTypes.add(readAscii(bytes, offset + 4));
    }
    if (!chunkTypes.has('IEND')) {
        throw createTruncationError('PNG');
    }
    return chunkTypes.has('tRNS') || PNG_ALPHA_COLOUR_TYPES.includes(bytes[25] ?? 0);
}

function hasWebpAlpha(bytes: Uint8Array, view: DataView): boolean {
    if (view.getUint32(4, true) + 8 > bytes.length) {
        throw createTruncationError('WebP');
    }
    const chunkType = readAscii(bytes, 12);
    const flags = bytes[chunkType === 'VP8X' ? 20 : 24] ?? 0;
    return chunkType !== 'VP8 ' && (flags & WEBP_ALPHA_FLAG) !== 0;
}

/**
 * Returns the format that keeps what the source file has, or throws `photoTruncated`: the phones'
 * decoders fill the missing part with grey and report nothing. Other formats are left to them.
 */
export function chooseImageFormat(bytes: Uint8Array): ImageFormat {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    if (readAscii(bytes, 0) === '\x89PNG') {
        return hasPngAlpha(bytes, view) ? 'webp' : 'jpeg';
    }
    if (readAscii(bytes, 8) === 'WEBP') {
        return hasWebpAlpha(bytes, view) ? 'webp' : 'jpeg';
    }
    if (bytes[0] === 0xff && bytes[1] === 0xd8) {
        assertJpegComplete(bytes, view);
    }
    return 'jpeg';
}
