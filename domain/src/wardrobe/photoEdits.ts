import type { Cutout } from '../contracts/vision';
import { clampValue } from '../core/numbers';
import { type GarmentPhoto, IDENTITY_TRANSFORM, type PhotoTransform } from '../photos/garmentPhoto';
import type { ImageFormat } from '../photos/imageFile';

const MIN_PHOTO_SCALE = 0.4;
const MAX_PHOTO_SCALE = 4;

/** Width divided by height. Transforms are made and drawn in a frame of this shape. */
export const TILE_ASPECT_RATIO = 0.82;

interface StoredImage {
    format: ImageFormat;
    aspectRatio: number;
}

export function createPhoto(id: string, garmentId: string, createdAt: number): GarmentPhoto {
    return {
        id,
        garmentId,
        createdAt,
        deletedAt: null,
        remoteKey: null,
        bgRemovedKey: null,
        bgRemoved: false,
        transform: IDENTITY_TRANSFORM,
    };
}

export function moveCoverFirst(
    photos: readonly GarmentPhoto[],
    coverPhotoId: string | null,
): GarmentPhoto[] {
    return [
        ...photos.filter(({ id }) => id === coverPhotoId),
        ...photos.filter(({ id }) => id !== coverPhotoId),
    ];
}

/** The media key of the cut-out or of the original, whose key is the photo's id. */
export function getDisplayedKey({ id, bgRemoved, bgRemovedKey }: GarmentPhoto): string {
    return bgRemoved && bgRemovedKey !== null ? bgRemovedKey : id;
}

/** A doubtful cut-out is kept, but the original stays on display. */
export function getCutoutFields(cutout: Cutout): Pick<GarmentPhoto, 'bgRemovedKey' | 'bgRemoved'> {
    return { bgRemovedKey: cutout.cutoutKey, bgRemoved: !cutout.isDoubtful };
}

export function isIdentityTransform({ x, y, scale, rotation }: PhotoTransform): boolean {
    return x === 0 && y === 0 && scale === 1 && rotation === 0;
}

function clampAndRound(value: number, min: number, max: number): number {
    return Math.round(clampValue(value, min, max) * 1000) / 1000;
}

/** Keeps part of the photo inside its tile, and brings `rotation` into [0, 360). */
export function clampTransform({ x, y, scale, rotation }: PhotoTransform): PhotoTransform {
    const clampedScale = clampAndRound(scale, MIN_PHOTO_SCALE, MAX_PHOTO_SCALE);
    const maxOffset = Math.max(0.5, clampedScale / 2);
    return {
        x: clampAndRound(x, -maxOffset, maxOffset),
        y: clampAndRound(y, -maxOffset, maxOffset),
        scale: clampedScale,
        rotation: ((Math.round(rotation) % 360) + 360) % 360,
    };
}

/**
 * The transform that a tile draws while the user has set none. A photo with its background covers
 * the tile, except a landscape one, which is zoomed out: the crop would cut off most of the garment.
 */
export function getDefaultTransform({ format, aspectRatio }: StoredImage): PhotoTransform {
    return format === 'jpeg' && aspectRatio > 1
        ? clampTransform({ ...IDENTITY_TRANSFORM, scale: TILE_ASPECT_RATIO / aspectRatio })
        : IDENTITY_TRANSFORM;
}

export function getTileTransform(transform: PhotoTransform, image: StoredImage): PhotoTransform {
    return isIdentityTransform(transform) ? getDefaultTransform(image) : transform;
}
