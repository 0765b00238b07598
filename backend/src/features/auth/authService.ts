import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { CODE_LENGTH, type CodeSignIn } from '@lapel/domain/contracts/auth';
import { AppError } from '@lapel/domain/core/errors';
import type { Language } from '@lapel/domain/core/language';
import type { UserRecord } from 'firebase-admin/auth';

import { parseAccount } from '../../core/admission';
import { getSetting } from '../../core/settings';
import { ignoreAuthError } from '../../infrastructure/authErrors';
import { getAccountReference } from '../../infrastructure/firestorePaths';
import { type AccountDependencies, deleteAccount } from '../account/accountService';
import { createCodeMail } from './codeMail';
import { consumeCode, type HashedCode, saveCode } from './codeRepository';
import type { Mailer } from './mailer';

export interface AuthDependencies extends AccountDependencies {
    mailer: Mailer;
}

function generateCode(): string {
    return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function hashCode(email: string, code: string): HashedCode {
    const secret = getSetting('SIGN_IN_CODE_SECRET');
    const computeHmac = (text: string): string =>
        createHmac('sha256', secret).update(text).digest('hex');
    return { emailHash: computeHmac(email), codeHash: computeHmac(`${email} ${code}`) };
}

/** Never looks the address up, so that the answer cannot reveal whether it has an account. */
export async function issueCode(
    { firestore, mailer, getNow }: AuthDependencies,
    email: string,
    language: Language,
): Promise<void> {
    const code = generateCode();
    const restorePreviousCode = await saveCode(firestore, hashCode(email, code), getNow());
    try {
        await mailer.sendMail(createCodeMail(email, code, language));
    } catch (error) {
        await restorePreviousCode();
        throw error;
    }
}

/** Returns null if `email` has no account. An interrupted deletion is completed first. */
async function findActiveUser(
    dependencies: AuthDependencies,
    email: string,
): Promise<UserRecord | null> {
    const { auth, firestore } = dependencies;
    const user = await auth.getUserByEmail(email).catch(ignoreAuthError('auth/user-not-found'));
    if (user === null) {
        return null;
    }
    if (user.disabled) {
        throw new AppError('permissionDenied', `User ${user.uid} is disabled`);
    }
    if (parseAccount(await getAccountReference(firestore, user.uid).get()).deletedAt === null) {
        return user;
    }
    await deleteAccount(dependencies, user.uid);
    return null;
}

/**
 * Anyone can register an address with a password, so its proven owner replaces that password and
 * ends every session. `emailVerified` comes last: after a failure the next sign-in repeats this.
 */
async function claimAccount(
    { auth, firestore, getNow }: AuthDependencies,
    user: UserRecord,
): Promise<void> {
    const { uid, email } = user;
    await auth.updateUser(uid, { password: randomBytes(32).toString('base64url') });
    // `auth_time` has whole seconds. The next second separates the old sessions from the new one.
    const sessionsValidAfter = (Math.floor(getNow() / 1000) + 1) * 1000;
    await getAccountReference(firestore, uid).set({ sessionsValidAfter }, { merge: true });
    await sleep(Math.max(0, sessionsValidAfter - getNow()));
    await auth.revokeRefreshTokens(uid);
    await auth.updateUser(uid, { email, emailVerified: true });
}

export async function verifyCode(
    dependencies: AuthDependencies,
    email: string,
    code: string,
): Promise<CodeSignIn> {
    const { auth, firestore, getNow } = dependencies;
    await consumeCode(firestore, hashCode(email, code), getNow());
    const user =
        (await findActiveUser(dependencies, email)) ??
        (await auth.createUser({ email, emailVerified: true }));
    if (!user.emailVerified) {
        await claimAccount(dependencies, user);
    }
    return {
        customToken: await auth.createCustomToken(user.uid),
        isPasswordReplaced: !user.emailVerified,
    };
}
