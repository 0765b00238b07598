import type { ScanMatch } from '@lapel/domain/contracts/scans';
import { AppError } from '@lapel/domain/core/errors';
import type { LaundryState } from '@lapel/domain/garments/attributes';
import { isScannable } from '@lapel/domain/scans/checklist';
import type { Firestore } from 'firebase-admin/firestore';

import { decodePhoto } from '../vision/decodePhoto';
import { getMediaReference, readMedia } from '../vision/mediaRepository';
import { deleteDescriptors, readDescriptors } from './descriptorRepository';
import { matchPile, type ScanTarget } from './matching/pileMatching';
import { isGarmentPhoto, readGarments, readPhotos } from './wardrobeRepository';

/** Of garments with the same colours, the likeliest to lie in a pile is offered first. */
const STATE_ORDER: LaundryState[] = ['worn', 'dirty', 'clean', 'washing'];

/** Returns one target for each garment or batch, and drops the descriptors of deleted photos. */
async function loadTargets(firestore: Firestore, uid: string): Promise<ScanTarget[]> {
    const [garments, photos, descriptors] = await Promise.all([
        readGarments(firestore, uid),
        readPhotos(firestore, uid),
        readDescriptors(firestore, uid),
    ]);
    garments.sort(
        (first, second) =>
            STATE_ORDER.indexOf(first.laundryState) - STATE_ORDER.indexOf(second.laundryState),
    );

    const targetsByGroupId = new Map<string, ScanTarget>();
    const targetsByGarmentId = new Map<string, ScanTarget>();
    for (const { id, batchId, colours } of garments.filter(isScannable)) {
        const target = targetsByGroupId.get(batchId ?? id) ?? {
            id,
            colours,
            signatures: [],
            pieceCount: 0,
        };
        target.pieceCount++;
        targetsByGroupId.set(batchId ?? id, target);
        targetsByGarmentId.set(id, target);
    }
    for (const { id, garmentId } of photos.filter(({ deletedAt }) => deletedAt === null)) {
        targetsByGarmentId.get(garmentId)?.signatures.push(...(descriptors.get(id) ?? []));
    }

    const deletedPhotos = photos.filter(
        ({ id, deletedAt }) => deletedAt !== null && descriptors.has(id),
    );
    await deleteDescriptors(
        firestore,
        uid,
        deletedPhotos.map(({ id }) => id),
    );
    return [...targetsByGroupId.values()];
}

/** Deletes the photo as soon as it has been read, so that no later failure can leave it behind. */
export async function scanLaundry(
    firestore: Firestore,
    uid: string,
    photoKey: string,
): Promise<ScanMatch[]> {
    if (await isGarmentPhoto(firestore, uid, photoKey)) {
        throw new AppError(
            'invalidInput',
            `photoKey "${photoKey}" belongs to a garment, and a scan would delete it`,
        );
    }
    const address = { uid, key: photoKey };
    const bytes = await readMedia(firestore, address).finally(() =>
        getMediaReference(firestore, address).delete(),
    );
    const [{ image }, targets] = await Promise.all([
        decodePhoto(bytes),
        loadTargets(firestore, uid),
    ]);
    return matchPile(image, targets);
}
