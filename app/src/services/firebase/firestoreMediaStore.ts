import { AppError } from '@lapel/domain/core/errors';
import { type Media, mediaSchema } from '@lapel/domain/photos/garmentPhoto';
import { parseImageFileName } from '@lapel/domain/photos/imageFile';
import { doc, type DocumentReference, getDoc, setDoc, writeBatch } from 'firebase/firestore/lite';

import type { FileStorage } from '../FileStorage';
import type { MediaStore } from '../MediaStore';
import type { FirebaseClients } from './createFirebaseServices';
import { runRequest } from './runRequest';

/** Keeps each image as base64 in the document `users/{uid}/media/{key}`. */
export function createFirestoreMediaStore(
    { auth, firestore }: FirebaseClients,
    fileStorage: FileStorage,
): MediaStore {
    function getUid(): string {
        if (auth.currentUser === null) {
            throw new AppError('unauthenticated', 'No user is signed in for a media request');
        }
        return auth.currentUser.uid;
    }

    function getReference(key: string): DocumentReference {
        return doc(firestore, 'users', getUid(), 'media', key);
    }

    return {
        async put(localUri) {
            const { key, format } = parseImageFileName(localUri);
            const reference = getReference(key);
            const media: Media = {
                contentType: `image/${format}`,
                base64: await fileStorage.readBase64(localUri),
            };
            await runRequest(() => setDoc(reference, media));
            return key;
        },
        async get(key) {
            const snapshot = await runRequest(() => getDoc(getReference(key)));
            if (!snapshot.exists()) {
                throw new AppError('photoMissing', `No media has the key ${key}`);
            }
            const { contentType, base64 } = mediaSchema.parse(snapshot.data());
            return `data:${contentType};base64,${base64}`;
        },
        remove: (key) =>
            runRequest(() =>
                writeBatch(firestore)
                    .delete(getReference(key))
                    .delete(doc(firestore, 'accounts', getUid(), 'descriptors', key))
                    .commit(),
            ),
    };
}
