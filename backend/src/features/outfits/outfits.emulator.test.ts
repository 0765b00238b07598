import { rateOutfitContract, suggestOutfitsContract } from '@lapel/domain/contracts/outfits';
import type { Garment } from '@lapel/domain/garments/garment';
import { toStylistGarments } from '@lapel/domain/stylist/stylistGarment';

import { adminFirestore } from '../../../../dev/testing/emulator/emulatorAdmin';
import {
    callContract,
    createSignedInClient,
} from '../../../../dev/testing/emulator/emulatorClient';
import {
    createTestUser,
    seedAccount,
    type TestUserOptions,
} from '../../../../dev/testing/emulator/emulatorUsers';
import {
    buildPiece,
    buildRequest,
    buildStylistContext,
} from '../../../../dev/testing/factories/stylistFactories';
import { getAccountReference } from '../../infrastructure/firestorePaths';

const wardrobe = [
    buildPiece('shirt', 'white'),
    buildPiece('jeans', 'denim'),
    buildPiece('loafers', 'brown'),
];
const itemIds = wardrobe.map(({ id }) => id);

function buildInput(garments: Garment[]) {
    return {
        garments: toStylistGarments(garments),
        context: buildStylistContext(),
        request: buildRequest({ occasion: 'dinner' }),
    };
}

async function signIn(options: TestUserOptions = {}) {
    const user = await createTestUser({ profile: { aiConsent: true }, ...options });
    const client = await createSignedInClient(user);
    const notes = getAccountReference(adminFirestore, user.uid).collection('stylingNotes');
    return {
        uid: user.uid,
        suggest: (garments = wardrobe) =>
            callContract(
                client,
                suggestOutfitsContract,
                { ...buildInput(garments), text: 'dinner' },
                { requestId: 'request' },
            ),
        rate: () => callContract(client, rateOutfitContract, { ...buildInput(wardrobe), itemIds }),
        readNotes: async () => (await notes.get()).docs.map((note) => [note.id, note.get('text')]),
    };
}

it('counts a suggestion of clean pieces and derives its id from the request', async () => {
    const dirtyJacket = buildPiece('jacket', 'black', { laundryState: 'dirty' });

    const { output, usage } = await (await signIn()).suggest([...wardrobe, dirtyJacket]);

    expect(output).toMatchObject({ outfits: [{ id: 'request-0', itemIds }] });
    expect(usage?.outfitRequests).toBe(1);
});

it('does not count a request that finds no outfit', async () => {
    const { output, usage } = await (await signIn()).suggest(wardrobe.slice(0, 1));

    expect([output.kind, usage?.outfitRequests]).toEqual(['noOutfit', 0]);
});

it('returns a retried request unchanged and uncounted, also at the limit', async () => {
    const { suggest } = await signIn({ usage: { outfitRequests: 2 } });

    const response = await suggest();

    expect(await suggest()).toEqual(response);
});

it('refuses a request beyond the daily limit', async () => {
    const { suggest } = await signIn({ usage: { outfitRequests: 3 } });

    await expect(suggest()).rejects.toMatchObject({ reason: 'limitReached' });
});

it('returns and stores a styling note on the Stylist plan', async () => {
    const { suggest, readNotes } = await signIn({ plan: 'stylist' });

    const { output } = await suggest();

    const note = output.kind === 'outfits' ? output.outfits[0]?.stylingNote : null;
    expect(note).toContain('the shirt');
    expect(await readNotes()).toEqual([['request-0', note]]);
});

it('writes no styling note on Premium', async () => {
    const { suggest, readNotes } = await signIn({ plan: 'premium' });

    expect((await suggest()).output).toMatchObject({ outfits: [{ stylingNote: null }] });
    expect(await readNotes()).toEqual([]);
});

it('writes no styling note once a Stylist plan has expired', async () => {
    const { uid, suggest, readNotes } = await signIn({ plan: 'stylist' });
    await seedAccount(uid, { planExpiresAt: 1 });

    expect((await suggest()).output).toMatchObject({ outfits: [{ stylingNote: null }] });
    expect(await readNotes()).toEqual([]);
});

it('rates an outfit when no request is left', async () => {
    const { rate } = await signIn({ usage: { outfitRequests: 3 } });

    expect((await rate()).output).toMatchObject({ itemIds, rating: expect.any(Number) });
});

it('refuses both calls without AI consent', async () => {
    const { suggest, rate } = await signIn({ profile: { aiConsent: false } });

    await expect(suggest()).rejects.toMatchObject({ reason: 'aiConsentRequired' });
    await expect(rate()).rejects.toMatchObject({ reason: 'aiConsentRequired' });
});
