import { AppError } from '@lapel/domain/core/errors';
import { type Media, mediaSchema } from '@lapel/domain/photos/garmentPhoto';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { getUserReference } from '../../infrastructure/firestorePaths';

/** Addresses a photo of the user `uid`. A valid key has no slash, so it cannot leave that path. */
interface MediaAddress {
    uid: string;
    key: string;
}

function getMediaReference(firestore: Firestore, { uid, key }: MediaAddress): DocumentReference {
    return getUserReference(firestore, uid).collection('media').doc(key);
}

/** Returns the stored file, or throws `photoMissing`. */
export async function readMedia(firestore: Firestore, address: MediaAddress): Promise<Buffer> {
    const snapshot = await getMediaReference(firestore, address).get();
    if (!snapshot.exists) {
        throw new AppError('photoMissing', `No media is stored under the key "${address.key}"`);
    }
    return Buffer.from(mediaSchema.parse(snapshot.data()).base64, 'base64');
}

/** Downloads none of the file. */
export async function hasMedia(firestore: Firestore, address: MediaAddress): Promise<boolean> {
    const [snapshot] = await firestore.getAll(getMediaReference(firestore, address), {
        fieldMask: ['contentType'],
    });
    return snapshot?.exists ?? false;
}

export async function deleteMedia(firestore: Firestore, address: MediaAddress): Promise<void> {
    await getMediaReference(firestore, address).delete();
}

export function writeWebpMedia(
    firestore: Firestore,
    transaction: Transaction,
    address: MediaAddress,
    bytes: Buffer,
): void {
    const media: Media = { contentType: 'image/webp', base64: bytes.toString('base64') };
    transaction.set(getMediaReference(firestore, address), media);
}
