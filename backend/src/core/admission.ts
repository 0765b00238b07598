import type { Consent } from '@lapel/domain/contracts/contract';
import { DAY_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';
import { type Account, accountSchema } from '@lapel/domain/plans/plans';
import { PROFILE_ID } from '@lapel/domain/profile/profile';
import {
    type DocumentSnapshot,
    FieldValue,
    type Firestore,
    Timestamp,
} from 'firebase-admin/firestore';

import { getAccountReference, getUserReference } from '../infrastructure/firestorePaths';

export interface AdmissionRequest {
    uid: string;
    /** When the user signed in. A refreshed token keeps this time. */
    authenticatedAt: number;
    now: number;
    functionName: string;
    consents: readonly Consent[];
    dailyAttemptLimit: number;
    isDeletedAccountAccepted: boolean;
}

export function parseAccount(snapshot: DocumentSnapshot | undefined): Account {
    return accountSchema.parse(snapshot?.data() ?? {});
}

export function assertAccountActive(account: Account): void {
    if (account.deletedAt !== null) {
        throw new AppError('accountDeleted', `The account was deleted at ${account.deletedAt}`);
    }
}

/** Checks the session, the consents and the daily attempt limit, then counts the attempt. */
export async function admitCall(firestore: Firestore, request: AdmissionRequest): Promise<Account> {
    const { uid, now, functionName, dailyAttemptLimit } = request;
    const dayIndex = Math.floor(now / DAY_MS);
    const nextDayAt = (dayIndex + 1) * DAY_MS;
    const accountReference = getAccountReference(firestore, uid);
    const attemptsReference = accountReference
        .collection('attempts')
        .doc(`${functionName}_${dayIndex}`);
    const [accountSnapshot, attempts, profile] = await firestore.getAll(
        accountReference,
        attemptsReference,
        getUserReference(firestore, uid).collection('profiles').doc(PROFILE_ID),
    );

    const account = parseAccount(accountSnapshot);
    if (!request.isDeletedAccountAccepted) {
        assertAccountActive(account);
    }
    if (request.authenticatedAt < (account.sessionsValidAfter ?? 0)) {
        throw new AppError('sessionRevoked', 'auth_time is before sessionsValidAfter');
    }
    const missingConsent = request.consents.find((consent) => profile?.get(consent) !== true);
    if (missingConsent !== undefined) {
        throw new AppError(`${missingConsent}Required`, `${missingConsent} is off`);
    }
    if ((attempts?.get('count') ?? 0) >= dailyAttemptLimit) {
        throw new AppError('tooManyAttempts', `dailyAttemptLimit ${dailyAttemptLimit} reached`, {
            retryAfterSeconds: Math.ceil((nextDayAt - now) / 1000),
        });
    }

    // The limit only bounds abuse, so parallel calls may overshoot it instead of taking a lock.
    await attemptsReference.set(
        { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(nextDayAt) },
        { merge: true },
    );
    return account;
}
