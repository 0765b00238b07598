import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** The root of the documents that the user writes. */
export function getUserReference(firestore: Firestore, uid: string): DocumentReference {
    return firestore.collection('users').doc(uid);
}

/** The root of the documents that only the server writes. */
export function getAccountReference(firestore: Firestore, uid: string): DocumentReference {
    return firestore.collection('accounts').doc(uid);
}
