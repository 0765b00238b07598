import type { ScanMatch } from '@lapel/domain/contracts/scans';
import { AppError } from '@lapel/domain/core/errors';
import type { Firestore } from 'firebase-admin/firestore';

import { decodePhoto } from '../vision/decodePhoto';
import { deleteMedia, readMedia } from '../vision/mediaRepository';
import { matchPile } from './matching/pileMatching';
import { loadScanTargets } from './scanTargets';
import { isGarmentPhoto } from './wardrobeRepository';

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
        deleteMedia(firestore, address),
    );
    const [{ image }, targets] = await Promise.all([
        decodePhoto(bytes),
        loadScanTargets(firestore, uid),
    ]);
    return matchPile(image, targets);
}
