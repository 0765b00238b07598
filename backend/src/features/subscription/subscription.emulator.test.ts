import { randomUUID } from 'node:crypto';

import {
    PRODUCT_IDS,
    PRODUCTS,
    verifyPurchaseContract,
} from '@lapel/domain/contracts/subscription';
import { DAY_MS } from '@lapel/domain/core/dates';
import { getActivePlan } from '@lapel/domain/plans/plans';
import { doc, getDoc } from 'firebase/firestore/lite';

import { encodeFakeReceipt, type FakePurchase } from '../../../../dev/fakes/fakeReceipt';
import {
    callContract,
    createSignedInClient,
} from '../../../../dev/testing/emulator/emulatorClient';
import { createTestUser } from '../../../../dev/testing/emulator/emulatorUsers';

function buildReceipt(overrides: Partial<FakePurchase> = {}): string {
    return encodeFakeReceipt({
        transactionId: randomUUID(),
        productId: 'premium_monthly',
        purchasedAt: Date.now(),
        expiresAt: Date.now() + DAY_MS,
        ...overrides,
    });
}

async function createBuyer() {
    const user = await createTestUser();
    const client = await createSignedInClient(user);
    return {
        verify: async (receipt: string) =>
            (await callContract(client, verifyPurchaseContract, { receipt })).output,
        readAccount: async () => (await getDoc(doc(client.firestore, 'accounts', user.uid))).data(),
    };
}

it.each(PRODUCT_IDS)('grants the plan of %s until it expires', async (productId) => {
    const { verify, readAccount } = await createBuyer();
    const expected = { plan: PRODUCTS[productId].plan, planExpiresAt: Date.now() + DAY_MS };

    const account = await verify(buildReceipt({ productId, expiresAt: expected.planExpiresAt }));

    expect(account).toMatchObject(expected);
    expect(await readAccount()).toMatchObject(expected);
});

it('restores a receipt to the account that bought it', async () => {
    const { verify } = await createBuyer();
    const receipt = buildReceipt();
    await verify(receipt);

    expect((await verify(receipt)).plan).toBe('premium');
});

it('refuses a receipt that another account has used', async () => {
    const [first, second] = await Promise.all([createBuyer(), createBuyer()]);
    const receipt = buildReceipt();
    await first.verify(receipt);

    await expect(second.verify(receipt)).rejects.toMatchObject({ reason: 'receiptInUse' });
    expect(await second.readAccount()).toBeUndefined();
});

it('refuses a receipt that the store does not confirm', async () => {
    const { verify } = await createBuyer();

    await expect(verify('stylist')).rejects.toMatchObject({ reason: 'receiptInvalid' });
});

it('keeps the later purchase when an earlier receipt is restored', async () => {
    const { verify } = await createBuyer();
    await verify(buildReceipt({ productId: 'stylist_yearly', purchasedAt: 2 }));

    expect((await verify(buildReceipt({ purchasedAt: 1 }))).plan).toBe('stylist');
});

it('grants nothing for an expired receipt', async () => {
    const { verify } = await createBuyer();

    const account = await verify(buildReceipt({ expiresAt: Date.now() - DAY_MS }));

    expect(getActivePlan(account, Date.now())).toBe('free');
});
