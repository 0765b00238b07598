import { issueCodeContract } from '@lapel/domain/contracts/auth';
import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { DAY_MS } from '@lapel/domain/core/dates';

import { adminFirestore } from '../dev/testing/emulator/emulatorAdmin';
import { callContract, createSignedInClient } from '../dev/testing/emulator/emulatorClient';
import { createTestUser } from '../dev/testing/emulator/emulatorUsers';
import { fieldOverrides } from '../firestore.indexes.json';

async function listExpiries(collectionPath: string): Promise<number[]> {
    const { docs } = await adminFirestore.collection(collectionPath).get();
    return docs.map((snapshot) => snapshot.get('expiresAt').toMillis());
}

it('declares a TTL policy for the records that expire, and for no others', () => {
    const policies = fieldOverrides.filter(({ ttl }) => ttl);

    expect(
        policies.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`),
    ).toEqual([
        'attempts.expiresAt',
        'operations.expiresAt',
        'results.expiresAt',
        'signInCodes.expiresAt',
    ]);
});

it("keeps a call's result for a day", async () => {
    const user = await createTestUser();
    const calledAt = Date.now();

    await callContract(await createSignedInClient(user), recordOfflineRequestContract, {});

    const [expiresAt] = await listExpiries(`accounts/${user.uid}/results`);
    expect(expiresAt).toBeGreaterThanOrEqual(calledAt + DAY_MS);
    expect(expiresAt).toBeLessThanOrEqual(Date.now() + DAY_MS);
});

it('keeps a sign-in code for a day', async () => {
    const user = await createTestUser();
    const input = { email: user.email, language: 'en' } as const;
    const calledAt = Date.now();

    await callContract(await createSignedInClient(user), issueCodeContract, input);

    // The id is a keyed hash of the address, so the record is recognised by its time.
    const issueTimes = (await listExpiries('signInCodes')).map((expiresAt) => expiresAt - DAY_MS);
    expect(issueTimes.some((time) => time >= calledAt && time <= Date.now())).toBe(true);
});
