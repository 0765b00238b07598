import { garmentSchema } from '@lapel/domain/garments/garment';
import { garmentPhotoSchema } from '@lapel/domain/photos/garmentPhoto';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { getUserReference } from '../../infrastructure/firestorePaths';

const garmentFieldsSchema = garmentSchema.pick({
    deletedAt: true,
    isDraft: true,
    wearsPerWash: true,
    batchId: true,
    colours: true,
    laundryState: true,
});
const photoFieldsSchema = garmentPhotoSchema.pick({ deletedAt: true, garmentId: true });

export type StoredGarment = z.infer<typeof garmentFieldsSchema> & { id: string };
export type StoredPhoto = z.infer<typeof photoFieldsSchema> & { id: string };

/** Downloads only the fields of `schema`. A document that does not satisfy it is skipped. */
async function readFields<Schema extends z.ZodObject>(
    firestore: Firestore,
    uid: string,
    collectionName: string,
    schema: Schema,
): Promise<(z.infer<Schema> & { id: string })[]> {
    const collection = getUserReference(firestore, uid).collection(collectionName);
    const { docs } = await collection.select(...Object.keys(schema.shape)).get();
    return docs.flatMap((snapshot) => {
        const result = schema.safeParse(snapshot.data());
        return result.success ? [{ ...result.data, id: snapshot.id }] : [];
    });
}

export function readGarments(firestore: Firestore, uid: string): Promise<StoredGarment[]> {
    return readFields(firestore, uid, 'garments', garmentFieldsSchema);
}

export function readPhotos(firestore: Firestore, uid: string): Promise<StoredPhoto[]> {
    return readFields(firestore, uid, 'garmentPhotos', photoFieldsSchema);
}

export async function isGarmentPhoto(
    firestore: Firestore,
    uid: string,
    photoKey: string,
): Promise<boolean> {
    const photos = getUserReference(firestore, uid).collection('garmentPhotos');
    const snapshots = await Promise.all(
        ['remoteKey', 'bgRemovedKey'].map((field) =>
            photos.where(field, '==', photoKey).limit(1).get(),
        ),
    );
    return snapshots.some(({ empty }) => !empty);
}
