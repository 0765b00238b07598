import { checkSessionContract } from '@lapel/domain/contracts/account';
import {
    CODE_COOLDOWN_SECONDS,
    CODE_LIFETIME_MS,
    issueCodeContract,
    MAX_CODE_ATTEMPT_COUNT,
    verifyCodeContract,
} from '@lapel/domain/contracts/auth';
import { DAY_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';
import { LANGUAGES } from '@lapel/domain/core/language';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';

import { BACKEND_SECRETS } from '../../../../dev/scripts/backendSettings';
import { adminAuth, adminFirestore } from '../../../../dev/testing/emulator/emulatorAdmin';
import {
    callContract,
    createSignedInClient,
    createTestClient,
} from '../../../../dev/testing/emulator/emulatorClient';
import { readLatestCode, readLatestMail } from '../../../../dev/testing/emulator/emulatorMail';
import {
    createTestEmail,
    createTestUser,
    readDocuments,
    seedAccount,
} from '../../../../dev/testing/emulator/emulatorUsers';
import { hashCode, issueCode, verifyCode } from './authService';
import { DAILY_FAILURE_LIMIT, DAILY_ISSUE_LIMIT, saveCode } from './codeRepository';
import type { Mail } from './mailer';

process.env.SIGN_IN_CODE_SECRET = BACKEND_SECRETS.SIGN_IN_CODE_SECRET;

function getWrongCode(code: string): string {
    return code === '000000' ? '000001' : '000000';
}

describe('over SMTP', () => {
    async function signInByCode(email: string) {
        const client = createTestClient();
        await callContract(client, issueCodeContract, { email, language: 'en' });
        const code = await readLatestCode(email.trim().toLowerCase());
        const { output } = await callContract(client, verifyCodeContract, { email, code });
        const { user } = await signInWithCustomToken(client.auth, output.customToken);
        return { client, user, isPasswordReplaced: output.isPasswordReplaced };
    }

    it('creates a verified account for a new address', async () => {
        const email = createTestEmail();

        const { user } = await signInByCode(email);

        expect(user).toMatchObject({ email, emailVerified: true });
    });

    it('finds the same account whatever the case and spaces of the address', async () => {
        const { uid, email } = await createTestUser();

        const { user } = await signInByCode(` ${email.toUpperCase()} `);

        expect(user.uid).toBe(uid);
    });

    it('accepts a code with leading zeros, pasted with a space', async () => {
        const email = createTestEmail();
        await saveCode(adminFirestore, hashCode(email, '000042'), Date.now());

        const call = callContract(createTestClient(), verifyCodeContract, {
            email,
            code: '000 042',
        });

        await expect(call).resolves.toHaveProperty('output.customToken');
    });

    it('gives known and unknown addresses the same answer', async () => {
        const requestCode = (email: string) =>
            callContract(createTestClient(), issueCodeContract, { email, language: 'en' });

        expect(await requestCode((await createTestUser()).email)).toEqual(
            await requestCode(createTestEmail()),
        );
    });

    it('writes the mail in the requested language', async () => {
        const texts = new Set<string>();
        for (const language of LANGUAGES) {
            const email = createTestEmail();
            await callContract(createTestClient(), issueCodeContract, { email, language });
            texts.add((await readLatestMail(email)).subject.replace(/\d/g, ''));
        }

        expect(texts.size).toBe(LANGUAGES.length);
        expect(texts).toContain(' è il tuo codice Lapel');
    });

    it('keeps the password of a verified account', async () => {
        const user = await createTestUser();

        expect((await signInByCode(user.email)).isPasswordReplaced).toBe(false);
        await expect(createSignedInClient(user)).resolves.toBeDefined();
    });

    it('completes an interrupted deletion and starts a new account', async () => {
        const { uid, email } = await createTestUser();
        await seedAccount(uid, { deletedAt: Date.now() });

        const { user } = await signInByCode(email);

        expect(user.uid).not.toBe(uid);
        expect(await readDocuments(uid, 'profiles')).toEqual([]);
    });

    describe('when the owner signs in to an account that was never verified', () => {
        async function claimUnverifiedAccount() {
            const user = await createTestUser({ isEmailVerified: false });
            const earlierClient = await createSignedInClient(user);
            return { user, earlierClient, owner: await signInByCode(user.email) };
        }
        let claim: Awaited<ReturnType<typeof claimUnverifiedAccount>>;
        beforeAll(async () => {
            claim = await claimUnverifiedAccount();
        });

        it('verifies the address and offers a new password', () => {
            expect(claim.owner).toMatchObject({
                isPasswordReplaced: true,
                user: { uid: claim.user.uid, emailVerified: true },
            });
        });

        it('refuses the old password', async () => {
            await expect(createSignedInClient(claim.user)).rejects.toMatchObject({
                code: 'auth/wrong-password',
            });
        });

        it('refuses the old token in functions', async () => {
            await expect(
                callContract(claim.earlierClient, checkSessionContract, {}),
            ).rejects.toMatchObject({ reason: 'sessionRevoked' });
        });

        it('refuses the old token in Firestore', async () => {
            await expect(
                getDoc(doc(claim.earlierClient.firestore, 'users', claim.user.uid)),
            ).rejects.toMatchObject({ code: 'permission-denied' });
        });

        it("accepts the owner's token", async () => {
            await expect(
                callContract(claim.owner.client, checkSessionContract, {}),
            ).resolves.toBeDefined();
        });
    });
});

describe('limits', () => {
    function createFixture() {
        const email = createTestEmail();
        const clock = { now: Date.now() };
        const sendMail = jest.fn(async (_mail: Mail) => undefined);
        const dependencies = {
            firestore: adminFirestore,
            auth: adminAuth,
            getNow: () => clock.now,
            mailer: { sendMail },
        };
        const submitCode = (code: string) => verifyCode(dependencies, email, code);
        async function requestCode(): Promise<string> {
            await issueCode(dependencies, email, 'en');
            return sendMail.mock.lastCall![0].subject.slice(0, 6);
        }
        function issueAfterCooldown(): Promise<string> {
            clock.now += CODE_COOLDOWN_SECONDS * 1000;
            return requestCode();
        }
        async function exhaustAttempts(code: string): Promise<void> {
            for (let index = 0; index < MAX_CODE_ATTEMPT_COUNT; index++) {
                await expect(submitCode(getWrongCode(code))).rejects.toMatchObject({
                    details: {
                        reason: 'codeInvalid',
                        remainingCount: MAX_CODE_ATTEMPT_COUNT - index - 1,
                    },
                });
            }
        }
        return {
            email,
            clock,
            sendMail,
            requestCode,
            issueAfterCooldown,
            submitCode,
            exhaustAttempts,
        };
    }

    it('refuses the right code after five wrong ones', async () => {
        const { requestCode, submitCode, exhaustAttempts } = createFixture();
        const code = await requestCode();
        await exhaustAttempts(code);

        await expect(submitCode(code)).rejects.toMatchObject({ reason: 'codeExpired' });
    });

    it('refuses the right code after ten minutes', async () => {
        const { requestCode, submitCode, clock } = createFixture();
        const code = await requestCode();

        clock.now += CODE_LIFETIME_MS;

        await expect(submitCode(code)).rejects.toMatchObject({ reason: 'codeExpired' });
    });

    it('gives one token for a code that is sent twice in parallel', async () => {
        const { requestCode, submitCode } = createFixture();
        const code = await requestCode();

        const results = await Promise.allSettled([submitCode(code), submitCode(code)]);

        expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    it('refuses to resend during the cooldown', async () => {
        const { requestCode, clock } = createFixture();
        await requestCode();

        clock.now += 10_000;

        await expect(requestCode()).rejects.toMatchObject({
            details: { reason: 'codeCooldown', retryAfterSeconds: CODE_COOLDOWN_SECONDS - 10 },
        });
    });

    it('renews the failure budget after a day, not with a new code', async () => {
        const { issueAfterCooldown, exhaustAttempts, clock } = createFixture();
        for (let count = 0; count < DAILY_FAILURE_LIMIT; count += MAX_CODE_ATTEMPT_COUNT) {
            await exhaustAttempts(await issueAfterCooldown());
        }

        await expect(issueAfterCooldown()).rejects.toMatchObject({ reason: 'tooManyAttempts' });
        clock.now += DAY_MS;
        await expect(issueAfterCooldown()).resolves.toBeDefined();
    });

    it('limits the mails to one address in a day', async () => {
        const { issueAfterCooldown } = createFixture();
        for (let count = 0; count < DAILY_ISSUE_LIMIT; count++) {
            await issueAfterCooldown();
        }

        await expect(issueAfterCooldown()).rejects.toMatchObject({ reason: 'tooManyAttempts' });
    });

    it('reports a failed delivery and allows an immediate retry', async () => {
        const { requestCode, sendMail } = createFixture();
        sendMail.mockRejectedValueOnce(new AppError('mailUnavailable', 'Connection refused'));

        await expect(requestCode()).rejects.toMatchObject({ reason: 'mailUnavailable' });
        await expect(requestCode()).resolves.toBeDefined();
    });

    it('stores neither the address nor the code', async () => {
        const { email, requestCode } = createFixture();
        const code = await requestCode();

        const record = await adminFirestore
            .doc(`signInCodes/${hashCode(email, code).emailHash}`)
            .get();

        expect(Object.values(record.data()!)).not.toContain(code);
        expect(JSON.stringify(record.data())).not.toContain(email);
    });
});
