import type { LaundryState } from '@lapel/domain/garments/attributes';
import { isScannable } from '@lapel/domain/scans/checklist';
import type { Firestore } from 'firebase-admin/firestore';

import { hasMedia } from '../vision/mediaRepository';
import { deleteDescriptor, readDescriptors } from './descriptorRepository';
import type { ScanTarget } from './matching/pileMatching';
import type { Signature } from './signature';
import {
    readGarments,
    readPhotos,
    type StoredGarment,
    type StoredPhoto,
} from './wardrobeRepository';

/** Of garments with the same colours, the likeliest to lie in a pile is offered first. */
const STATE_ORDER: LaundryState[] = ['worn', 'dirty', 'clean', 'washing'];

/** Returns one target for each garment or batch. */
function createTargets(
    garments: StoredGarment[],
    garmentIdsByPhotoId: Map<string, string>,
    signaturesByPhotoId: Map<string, Signature[]>,
): ScanTarget[] {
    const scannableGarments = garments
        .filter(isScannable)
        .sort(
            (first, second) =>
                STATE_ORDER.indexOf(first.laundryState) - STATE_ORDER.indexOf(second.laundryState),
        );
    const targetsByGroupId = new Map<string, ScanTarget>();
    const targetsByGarmentId = new Map<string | undefined, ScanTarget>();
    for (const { id, batchId, colours } of scannableGarments) {
        const groupId = batchId ?? id;
        const target = targetsByGroupId.get(groupId) ?? {
            id,
            colours,
            signatures: [],
            pieceCount: 0,
        };
        target.pieceCount++;
        targetsByGroupId.set(groupId, target);
        targetsByGarmentId.set(id, target);
    }
    for (const [photoId, signatures] of signaturesByPhotoId) {
        targetsByGarmentId.get(garmentIdsByPhotoId.get(photoId))?.signatures.push(...signatures);
    }
    return [...targetsByGroupId.values()];
}

/**
 * The app deletes a descriptor with its photo, but its first release did not. A deleted photo keeps
 * its `remoteKey` while it can be restored, and a photo in an open editor has media but no record.
 */
async function deleteOrphanedDescriptor(
    firestore: Firestore,
    uid: string,
    photoId: string,
    photo: StoredPhoto | undefined,
): Promise<void> {
    const isOrphaned = photo
        ? photo.deletedAt !== null && photo.remoteKey === null
        : !(await hasMedia(firestore, { uid, key: photoId }));
    if (isOrphaned) {
        await deleteDescriptor(firestore, uid, photoId);
    }
}

/** Returns what a scan looks for, and deletes the descriptors of photos that no longer exist. */
export async function loadScanTargets(firestore: Firestore, uid: string): Promise<ScanTarget[]> {
    const [garments, signaturesByPhotoId] = await Promise.all([
        readGarments(firestore, uid),
        readDescriptors(firestore, uid),
    ]);

    // A garment names its cover, so only the records of its other photos are read.
    const garmentIdsByPhotoId = new Map(
        garments.flatMap(({ id, coverPhotoId }) => (coverPhotoId ? [[coverPhotoId, id]] : [])),
    );
    const otherIds = [...signaturesByPhotoId.keys()].filter((id) => !garmentIdsByPhotoId.has(id));
    const photosById = await readPhotos(firestore, uid, otherIds);
    for (const { id, garmentId, deletedAt } of photosById.values()) {
        if (deletedAt === null) {
            garmentIdsByPhotoId.set(id, garmentId);
        }
    }

    await Promise.all(
        otherIds.map((id) => deleteOrphanedDescriptor(firestore, uid, id, photosById.get(id))),
    );
    return createTargets(garments, garmentIdsByPhotoId, signaturesByPhotoId);
}
