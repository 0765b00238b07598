import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { CallContext } from '../../core/callable';
import { getAccountReference } from '../../infrastructure/firestorePaths';
import type { Mask, RgbImage } from '../vision/raster';
import { computePhotoDescriptor, DESCRIPTOR_VERSION } from './photoDescriptor';
import { type Signature, SIGNATURE_LENGTH } from './signature';

/** Values are stored as little-endian 16-bit integers, in thousandths. */
const VALUE_SCALE = 1000;
const VALUE_BYTE_COUNT = 2;

/** The document at `accounts/{uid}/descriptors/{photoId}`. */
const descriptorSchema = z.object({
    version: z.literal(DESCRIPTOR_VERSION),
    signatures: z.custom<Buffer>(Buffer.isBuffer),
});

function getDescriptorCollection(firestore: Firestore, uid: string): CollectionReference {
    return getAccountReference(firestore, uid).collection('descriptors');
}

function encodeSignatures(signatures: Signature[]): Buffer {
    const values = signatures.flat();
    const bytes = Buffer.alloc(values.length * VALUE_BYTE_COUNT);
    values.forEach((value, index) =>
        bytes.writeInt16LE(Math.round(value * VALUE_SCALE), index * VALUE_BYTE_COUNT),
    );
    return bytes;
}

function decodeSignatures(bytes: Buffer): Signature[] {
    const signatures: Signature[] = [];
    for (let offset = 0; offset < bytes.length; offset += VALUE_BYTE_COUNT) {
        if (offset % (SIGNATURE_LENGTH * VALUE_BYTE_COUNT) === 0) {
            signatures.push([]);
        }
        signatures.at(-1)?.push(bytes.readInt16LE(offset) / VALUE_SCALE);
    }
    return signatures;
}

/** Describes the garment inside `mask` for laundry scans. The write commits with the call. */
export async function storePhotoDescriptor(
    firestore: Firestore,
    { uid, writeOnCommit }: Pick<CallContext, 'uid' | 'writeOnCommit'>,
    { photoKey, image, mask }: { photoKey: string; image: RgbImage; mask: Mask },
): Promise<void> {
    const descriptor: z.infer<typeof descriptorSchema> = {
        version: DESCRIPTOR_VERSION,
        signatures: encodeSignatures(await computePhotoDescriptor(image, mask)),
    };
    const reference = getDescriptorCollection(firestore, uid).doc(photoKey);
    writeOnCommit((transaction) => transaction.set(reference, descriptor));
}

/** Returns the signatures by photo id. A descriptor of another version has none. */
export async function readDescriptors(
    firestore: Firestore,
    uid: string,
): Promise<Map<string, Signature[]>> {
    const { docs } = await getDescriptorCollection(firestore, uid).get();
    return new Map(
        docs.map((snapshot) => {
            const { data } = descriptorSchema.safeParse(snapshot.data());
            return [snapshot.id, data ? decodeSignatures(data.signatures) : []];
        }),
    );
}

export async function deleteDescriptor(
    firestore: Firestore,
    uid: string,
    photoId: string,
): Promise<void> {
    await getDescriptorCollection(firestore, uid).doc(photoId).delete();
}
