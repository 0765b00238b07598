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
    // At the default 500 deletions a second, a large account would outlast the call's deadline.
    const writer = firestore.bulkWriter({ throttling: false });
    await Promise.all([
        firestore.recursiveDelete(getUserReference(firestore, uid), writer),
        ...serverCollections.map((collection) => firestore.recursiveDelete(collection, writer)),
        deletePurchases(firestore, uid),
    ]);
    await writer.close();

    await accountReference.set(tombstone);
    await auth.deleteUser(uid).catch(ignoreAuthError('auth/user-not-found'));
}
