import type { Auth } from 'firebase-admin/auth';

import type { CoreDependencies } from '../../core/dependencies';
import { ignoreAuthError } from '../../infrastructure/authErrors';
import { getAccountReference, getUserReference } from '../../infrastructure/firestorePaths';
import { deletePurchases } from '../subscription/purchaseRepository';

export interface AccountDependencies extends CoreDependencies {
    auth: Auth;
}

/**
 * Every step can be repeated. `deletedAt` comes first, so that no phone recreates data. The auth
 * record goes last, so that the user can still call again after a failure.
 */
export async function deleteAccount(
    { firestore, auth, getNow }: AccountDependencies,
    uid: string,
): Promise<void> {
    const accountReference = getAccountReference(firestore, uid);
    const tombstone = { deletedAt: getNow() };
    await accountReference.set(tombstone, { merge: true });

    const serverCollections = await accountReference.listCollections();
    await Promise.all([
        firestore.recursiveDelete(getUserReference(firestore, uid)),
        ...serverCollections.map((collection) => firestore.recursiveDelete(collection)),
        deletePurchases(firestore, uid),
    ]);

    await accountReference.set(tombstone);
    await auth.deleteUser(uid).catch(ignoreAuthError('auth/user-not-found'));
}
