import { garmentSchema } from '@lapel/domain/garments/garment';
import { garmentPhotoSchema } from '@lapel/domain/photos/garmentPhoto';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { getUserReference } from '../../infrastructure/firestorePaths';

const garmentFieldsSchema = garmentSchema.pick({
    deletedAt: true,
    isDraft: true,
    wearsPerWash: true,
    batchId: true,
    colours: true,
    coverPhotoId: true,
    laundryState: true,
});
const photoFieldsSchema = garmentPhotoSchema.pick({
    deletedAt: true,
    garmentId: true,
    remoteKey: true,
});

export type StoredGarment = z.infer<typeof garmentFieldsSchema> & { id: string };
export type StoredPhoto = z.infer<typeof photoFieldsSchema> & { id: string };

/** Skips the documents that are missing or do not satisfy `schema`. */
function parseSnapshots<Schema extends z.ZodObject>(
    snapshots: DocumentSnapshot[],
    schema: Schema,
): (z.infer<Schema> & { id: string })[] {
    return snapshots.flatMap((snapshot) => {
        const result = schema.safeParse(snapshot.data());
        return result.success ? [{ ...result.data, id: snapshot.id }] : [];
    });
}

/** Returns the garments that are not deleted. */
export async function readGarments(firestore: Firestore, uid: string): Promise<StoredGarment[]> {
    const { docs } = await getUserReference(firestore, uid)
        .collection('garments')
        .where('deletedAt', '==', null)
        .select(...Object.keys(garmentFieldsSchema.shape))
        .get();
    return parseSnapshots(docs, garmentFieldsSchema);
}

/** Returns those of `photoIds` that have a record, by id. */
export async function readPhotos(
    firestore: Firestore,
    uid: string,
    photoIds: string[],
): Promise<Map<string, StoredPhoto>> {
    if (photoIds.length === 0) {
        return new Map();
    }
    const collection = getUserReference(firestore, uid).collection('garmentPhotos');
    const snapshots = await firestore.getAll(...photoIds.map((id) => collection.doc(id)), {
        fieldMask: Object.keys(photoFieldsSchema.shape),
    });
    return new Map(parseSnapshots(snapshots, photoFieldsSchema).map((photo) => [photo.id, photo]));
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
