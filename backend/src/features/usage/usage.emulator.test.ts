import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';

import {
    callContract,
    createSignedInClient,
} from '../../../../dev/testing/emulator/emulatorClient';
import { createTestUser } from '../../../../dev/testing/emulator/emulatorUsers';

async function createRecorder(outfitRequests: number) {
    const client = await createSignedInClient(await createTestUser({ usage: { outfitRequests } }));
    return async (requestId: string) =>
        (await callContract(client, recordOfflineRequestContract, {}, { requestId })).usage
            ?.outfitRequests;
}

it('counts an offline request once, however often it is reported', async () => {
    const recordRequest = await createRecorder(0);

    expect([await recordRequest('first'), await recordRequest('first')]).toEqual([1, 1]);
});

it('counts offline requests up to the limit and accepts the rest', async () => {
    const recordRequest = await createRecorder(2);

    expect([await recordRequest('first'), await recordRequest('second')]).toEqual([3, 3]);
});

it('leaves a count that a downgrade has put above the limit', async () => {
    const recordRequest = await createRecorder(30);

    expect(await recordRequest('first')).toBe(30);
});
