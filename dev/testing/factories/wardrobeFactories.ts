import type { Cutout, GarmentAnalysis } from '@lapel/domain/contracts/vision';
import { analyseGarmentContract, removeBackgroundContract } from '@lapel/domain/contracts/vision';
import { AppError } from '@lapel/domain/core/errors';
import type { Garment } from '@lapel/domain/garments/garment';
import { type GarmentPhoto, getCutoutKey } from '@lapel/domain/photos/garmentPhoto';
import { createPhoto } from '@lapel/domain/wardrobe/photoEdits';

import { MINIMAL_JPEG } from '../../fakes/fakePhotoServices';
import type { TestServices } from '../testServices';
import { buildGarment, createTestId } from './coreFactories';

const PHOTO_BASE64 = Buffer.from(MINIMAL_JPEG).toString('base64');

export function buildAnalysis(overrides: Partial<GarmentAnalysis> = {}): GarmentAnalysis {
    return {
        type: 'sweater',
        category: 'top',
        colours: ['burgundy'],
        material: 'wool',
        care: ['handWash'],
        fit: 'regular',
        pattern: 'solid',
        occasions: ['everyday'],
        estimatedFields: ['material', 'care'],
        typeCandidates: [],
        cutouts: [],
        ...overrides,
    };
}

/** A garment from another phone, whose one photo is on the fake server. */
export function buildUploadedGarment(
    services: TestServices,
    overrides: Partial<Garment> = {},
): { garment: Garment; photo: GarmentPhoto } {
    const photoId = createTestId('photo');
    const garment = buildGarment({ coverPhotoId: photoId, ...overrides });
    services.mediaStore.mediaByKey.set(photoId, {
        contentType: 'image/jpeg',
        base64: PHOTO_BASE64,
    });
    return { garment, photo: { ...createPhoto(photoId, garment.id, 1), remoteKey: photoId } };
}

interface VisionOptions {
    analysis?: Partial<GarmentAnalysis>;
    isDoubtful?: boolean;
    /** The number of photos after which the analysis answers `limitReached`. */
    allowance?: number;
    /** Awaited after an analysis has been counted and before it is answered. */
    beforeResponse?(countedPhotoCount: number): Promise<void> | undefined;
}

/** Answers both photo functions as the server does: a request id is counted once. */
export function installVision(
    { callableClient, mediaStore }: TestServices,
    { analysis, isDoubtful = false, allowance = Infinity, beforeResponse }: VisionOptions = {},
): { getCountedPhotoCount(): number } {
    const countedRequestIds = new Set<string>();
    let countedPhotoCount = 0;

    function createCutout(photoKey: string): Cutout {
        if (!mediaStore.mediaByKey.has(photoKey)) {
            throw new AppError('photoMissing', `${photoKey} was not uploaded`);
        }
        const cutoutKey = getCutoutKey(photoKey);
        mediaStore.mediaByKey.set(cutoutKey, { contentType: 'image/webp', base64: PHOTO_BASE64 });
        return { photoKey, cutoutKey, isDoubtful };
    }

    callableClient.setHandler(removeBackgroundContract, ({ photoKey }) => createCutout(photoKey));
    callableClient.setHandler(analyseGarmentContract, async ({ photoKeys }, { requestId }) => {
        if (!countedRequestIds.has(requestId)) {
            if (countedPhotoCount + photoKeys.length > allowance) {
                throw new AppError('limitReached', `The allowance is ${allowance} photos`);
            }
            countedRequestIds.add(requestId);
            countedPhotoCount += photoKeys.length;
        }
        const cutouts = photoKeys.map(createCutout);
        await beforeResponse?.(countedPhotoCount);
        return buildAnalysis({ cutouts, ...analysis });
    });
    return { getCountedPhotoCount: () => countedPhotoCount };
}
