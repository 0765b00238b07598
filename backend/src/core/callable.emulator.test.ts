import { defineContract } from '@lapel/domain/contracts/contract';
import { AppError } from '@lapel/domain/core/errors';
import { z } from 'zod';

import { adminFirestore } from '../../../dev/testing/emulator/emulatorAdmin';
import { runCallable } from '../../../dev/testing/emulator/emulatorCallable';
import {
    createTestUser,
    readUsage,
    seedAccount,
    type TestUserOptions,
} from '../../../dev/testing/emulator/emulatorUsers';
import { getAccountReference } from '../infrastructure/firestorePaths';
import { type CallableDefinition, type CallContext, createCallable } from './callable';
import { RESERVATION_LIFETIME_MS, reserveQuota } from './quota';

jest.mock('firebase-functions/logger');

const NOON = Date.parse('2027-03-10T12:00:00Z');
const TODAY = '2027-03-10';

const countedContract = defineContract({
    name: 'counted',
    input: z.object({}),
    output: z.string(),
    requiresSignIn: true,
    consents: ['aiConsent'],
    counter: 'outfitRequests',
});

async function createFixture(
    definition: Partial<CallableDefinition<object, string>> = {},
    { usage, ...userOptions }: TestUserOptions = {},
    contract = countedContract,
) {
    const { uid } = await createTestUser({
        profile: { aiConsent: true },
        usage: { date: TODAY, ...usage },
        ...userOptions,
    });
    const clock = { now: NOON };
    const handle = jest.fn(definition.handle ?? (() => 'answer'));
    const dependencies = { firestore: adminFirestore, getNow: () => clock.now };
    const callable = createCallable(dependencies, contract, { ...definition, handle });
    return {
        uid,
        clock,
        handle,
        call: (options = {}) => runCallable(callable, uid, {}, options),
        readCount: async () => (await readUsage(uid)).outfitRequests,
    };
}

function getNoteReference(uid: string) {
    return getAccountReference(adminFirestore, uid).collection('stylingNotes').doc('note');
}

function writeNote({ uid, writeOnCommit }: CallContext): string {
    writeOnCommit((transaction) => transaction.set(getNoteReference(uid), { text: 'note' }));
    return 'answer';
}

const LIMIT_REACHED = {
    details: { reason: 'limitReached', counter: 'outfitRequests', remainingCount: 0 },
};

describe('quota', () => {
    it('counts a successful call and returns the counters', async () => {
        const { call } = await createFixture();

        expect(await call()).toMatchObject({ output: 'answer', usage: { outfitRequests: 1 } });
    });

    it('refuses a call at the limit without running or counting it', async () => {
        const { call, handle, readCount } = await createFixture(
            {},
            { usage: { outfitRequests: 3 } },
        );

        await expect(call()).rejects.toMatchObject(LIMIT_REACHED);
        expect(handle).not.toHaveBeenCalled();
        expect(await readCount()).toBe(3);
    });

    it('lets one of five parallel calls take the last use', async () => {
        const { call, readCount } = await createFixture({}, { usage: { outfitRequests: 2 } });

        const outcomes = await Promise.all(
            Array.from({ length: 5 }, () =>
                call().then(
                    () => 'answered',
                    (error) => error.details.reason,
                ),
            ),
        );

        expect(outcomes.sort()).toEqual(['answered', ...Array(4).fill('limitReached')]);
        expect(await readCount()).toBe(3);
    });

    it('names the remaining count when the cost exceeds it', async () => {
        const { call } = await createFixture(
            { getCost: () => 3 },
            { usage: { outfitRequests: 2 } },
        );

        await expect(call()).rejects.toMatchObject({ details: { remainingCount: 1 } });
    });

    it('counts the whole cost of a call', async () => {
        const { call } = await createFixture({ getCost: () => 2 });

        expect((await call()).usage?.outfitRequests).toBe(2);
    });

    it('does not count an output that is not counted', async () => {
        const { call } = await createFixture(
            { isCounted: () => false },
            { usage: { outfitRequests: 2 } },
        );

        await call();

        expect((await call()).usage?.outfitRequests).toBe(2);
    });

    it('frees the reservation of a failed call', async () => {
        const { call, handle } = await createFixture({}, { usage: { outfitRequests: 2 } });
        handle.mockRejectedValueOnce(new AppError('photoMissing', 'No photo'));

        await expect(call()).rejects.toMatchObject({ details: { reason: 'photoMissing' } });

        expect((await call()).usage?.outfitRequests).toBe(3);
    });

    it('lets the reservation of a crashed call expire', async () => {
        const { uid, call, clock } = await createFixture({}, { usage: { outfitRequests: 2 } });
        const crashedCall = { uid, requestId: 'crashed', now: NOON, timeZone: 'UTC' };
        await reserveQuota(
            adminFirestore,
            { ...crashedCall, plan: 'free', counter: 'outfitRequests' },
            1,
        );
        await expect(call()).rejects.toMatchObject(LIMIT_REACHED);

        clock.now += RESERVATION_LIFETIME_MS;

        expect((await call()).usage?.outfitRequests).toBe(3);
    });

    it('stays at the limit when the phone moves to a zone where the date has advanced', async () => {
        const { call } = await createFixture({}, { usage: { outfitRequests: 3 } });

        await expect(call({ timeZone: 'Pacific/Kiritimati' })).rejects.toMatchObject(LIMIT_REACHED);
    });

    it('resets the daily count at local midnight', async () => {
        const { call, clock } = await createFixture({}, { usage: { outfitRequests: 3 } });

        clock.now = Date.parse('2027-03-11T00:00:00Z');

        expect((await call()).usage).toMatchObject({ date: '2027-03-11', outfitRequests: 1 });
    });

    it('leaves 0 uses, not a negative count, once a subscription expires', async () => {
        const { uid, call } = await createFixture({}, { usage: { outfitRequests: 30 } });
        await seedAccount(uid, { plan: 'stylist', planExpiresAt: NOON });

        await expect(call()).rejects.toMatchObject(LIMIT_REACHED);
    });

    it('gives the handler the Free plan once a subscription expires', async () => {
        const { uid, call } = await createFixture({ handle: (_input, { plan }) => plan });
        await seedAccount(uid, { plan: 'stylist', planExpiresAt: NOON });

        expect((await call()).output).toBe('free');
    });
});

describe('replay', () => {
    it('returns the stored result of the last use, uncounted', async () => {
        const { call, handle } = await createFixture({}, { usage: { outfitRequests: 2 } });
        handle.mockReturnValueOnce('first answer');
        await call({ requestId: 'retried' });

        expect(await call({ requestId: 'retried' })).toMatchObject({
            output: 'first answer',
            usage: { outfitRequests: 3 },
        });
    });

    it('gives a retry that overlaps the first attempt the same result, counted once', async () => {
        const { call, handle, readCount } = await createFixture();
        handle.mockImplementationOnce(async () => {
            await call({ requestId: 'retried' });
            return 'late answer';
        });

        expect((await call({ requestId: 'retried' })).output).toBe('answer');
        expect(await readCount()).toBe(1);
    });
});

describe('deadline', () => {
    it('neither counts nor writes a result that arrives after 21 s', async () => {
        const { uid, call, clock, handle, readCount } = await createFixture();
        handle.mockImplementation((_input, context) => {
            clock.now += 21_000;
            return writeNote(context);
        });

        await expect(call()).rejects.toMatchObject({ details: { reason: 'timeout' } });
        expect(await readCount()).toBe(0);
        expect((await getNoteReference(uid).get()).exists).toBe(false);
    });
});

describe.each([
    ['counted', countedContract],
    ['uncounted', { ...countedContract, counter: null }],
])('queued writes (%s call)', (_name, contract) => {
    it('are committed with the result', async () => {
        const { uid, call } = await createFixture(
            { handle: (_, context) => writeNote(context) },
            {},
            contract,
        );

        await call();

        expect((await getNoteReference(uid).get()).exists).toBe(true);
    });

    it('are dropped when the account is deleted during the call', async () => {
        const { uid, call, handle } = await createFixture({}, {}, contract);
        handle.mockImplementation(async (_input, context) => {
            await seedAccount(uid, { deletedAt: NOON });
            return writeNote(context);
        });

        await expect(call()).rejects.toMatchObject({ details: { reason: 'accountDeleted' } });
        expect((await getNoteReference(uid).get()).exists).toBe(false);
    });
});

describe('admission', () => {
    it('refuses attempts past the daily limit until the next day', async () => {
        const { call } = await createFixture({ dailyAttemptLimit: 1, isCounted: () => false });
        await call();

        await expect(call()).rejects.toMatchObject({
            details: { reason: 'tooManyAttempts', retryAfterSeconds: 12 * 3600 },
        });
    });

    it('treats a missing profile as missing consent', async () => {
        const { call } = await createFixture({}, { profile: null });

        await expect(call()).rejects.toMatchObject({ details: { reason: 'aiConsentRequired' } });
    });

    it.each([{ timeZone: 'Mars/Olympus' }, { requestId: 'a/b' }])('refuses %j', async (options) => {
        const { call } = await createFixture();

        await expect(call(options)).rejects.toMatchObject({ details: { reason: 'invalidInput' } });
    });
});

it('hides the message of an unexpected error from the client', async () => {
    const { call } = await createFixture({
        handle: () => Promise.reject(new Error('password=secret')),
    });

    await expect(call()).rejects.toMatchObject({
        message: 'internal',
        details: { reason: 'internal' },
    });
});
