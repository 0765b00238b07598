import { SERVER_DEADLINE_MS } from '@lapel/domain/contracts/contract';
import type { Cutout, GarmentAnalysis } from '@lapel/domain/contracts/vision';
import { getCutoutKey } from '@lapel/domain/photos/garmentPhoto';
import type { Firestore } from 'firebase-admin/firestore';

import type { CallContext } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';
import { storePhotoDescriptor } from '../scans/descriptorRepository';
import { decodePhoto, type Photo } from './decodePhoto';
import { type ModelRuntime, withAbortSignal } from './inference/modelRuntime';
import { readMedia, writeWebpMedia } from './mediaRepository';
import { analysePhotos } from './photoAnalysis';
import { renderCutout } from './segmentation/cutout';
import { type Segmentation, segmentGarment } from './segmentation/segmentation';

export interface VisionDependencies extends CoreDependencies {
    modelRuntime: ModelRuntime;
}

interface StoredPhoto {
    photoKey: string;
    photo: Photo;
}

/**
 * No second segmentation pass starts later than this into an analysis. The rest is enough for that
 * pass, four more photos and the cut-outs, so a slow call gives rougher masks instead of a timeout.
 */
const SECOND_PASS_CUTOFF_MS = SERVER_DEADLINE_MS - 8000;

async function loadPhoto(
    firestore: Firestore,
    uid: string,
    photoKey: string,
): Promise<StoredPhoto> {
    return {
        photoKey,
        photo: await decodePhoto(await readMedia(firestore, { uid, key: photoKey })),
    };
}

/** Also stores the descriptor that laundry scans match against. */
async function storeCutout(
    firestore: Firestore,
    { uid, writeOnCommit }: CallContext,
    { photoKey, photo }: StoredPhoto,
    { mask, isDoubtful }: Segmentation,
): Promise<Cutout> {
    const bytes = await renderCutout(photo, mask);
    const key = getCutoutKey(photoKey);
    writeOnCommit((transaction) => writeWebpMedia(firestore, transaction, { uid, key }, bytes));
    await storePhotoDescriptor(
        firestore,
        { uid, writeOnCommit },
        { photoKey, image: photo.image, mask },
    );
    return { photoKey, cutoutKey: key, isDoubtful };
}

export async function removeBackground(
    { firestore, modelRuntime }: VisionDependencies,
    photoKey: string,
    context: CallContext,
): Promise<Cutout> {
    const stored = await loadPhoto(firestore, context.uid, photoKey);
    const runtime = withAbortSignal(modelRuntime, context.signal);
    return storeCutout(firestore, context, stored, await segmentGarment(runtime, stored.photo));
}

/** Also stores the cut-outs and their descriptors, since they share the analysis's masks. */
export async function analyseGarment(
    { firestore, getNow, modelRuntime }: VisionDependencies,
    photoKeys: string[],
    context: CallContext,
): Promise<GarmentAnalysis> {
    const { uid, now, signal } = context;
    const storedPhotos = await Promise.all(photoKeys.map((key) => loadPhoto(firestore, uid, key)));
    const { attributes, views } = await analysePhotos(
        withAbortSignal(modelRuntime, signal),
        storedPhotos.map(({ photo }) => photo),
        { isSecondPassAllowed: () => getNow() - now < SECOND_PASS_CUTOFF_MS },
    );

    const cutouts: Cutout[] = [];
    for (const stored of storedPhotos) {
        const view = views.find(({ photo }) => photo === stored.photo);
        if (view) {
            cutouts.push(await storeCutout(firestore, context, stored, view));
        }
    }
    return { ...attributes, cutouts };
}
