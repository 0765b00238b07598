import { updateDocument } from '@lapel/domain/sync/change';
import { FirebaseError } from 'firebase/app';

import { createSignedInClient } from '../../../../dev/testing/emulator/emulatorClient';
import { createTestUser } from '../../../../dev/testing/emulator/emulatorUsers';
import { createFirestoreSyncServer } from './firestoreSyncServer';

it.each([
    ['auth/network-request-failed', 'offline'],
    ['auth/user-token-expired', 'sessionRevoked'],
])('rejects a push whose token refresh fails with %s as %s', async (code, reason) => {
    const user = await createTestUser();
    const { auth, firestore } = await createSignedInClient(user);
    jest.spyOn(auth.currentUser!, 'getIdToken').mockRejectedValue(new FirebaseError(code, code));

    const push = createFirestoreSyncServer(firestore).push(user.uid, {
        id: 'operation',
        createdAt: Date.now(),
        changes: [updateDocument('profiles', 'main', { dressiness: 2 })],
    });

    await expect(push).rejects.toMatchObject({ reason });
});
