import { timingSafeEqual } from 'node:crypto';

import {
    CODE_COOLDOWN_SECONDS,
    CODE_LIFETIME_MS,
    MAX_CODE_ATTEMPT_COUNT,
} from '@lapel/domain/contracts/auth';
import { DAY_MS } from '@lapel/domain/core/dates';
import { AppError, type ErrorReason } from '@lapel/domain/core/errors';
import {
    type DocumentReference,
    type DocumentSnapshot,
    type Firestore,
    Timestamp,
} from 'firebase-admin/firestore';

/** Limits for one address in any 24 hours. A new code does not renew them. */
export const DAILY_ISSUE_LIMIT = 20;
export const DAILY_FAILURE_LIMIT = 15;

/** The document at `signInCodes/{emailHash}`. It holds neither the address nor the code. */
interface CodeRecord {
    /** Null once the code is used. */
    codeHash: string | null;
    /** Wrong entries of the current code. */
    attemptCount: number;
    issueTimestamps: number[];
    failureTimestamps: number[];
}

export interface HashedCode {
    emailHash: string;
    codeHash: string;
}

function getCodeReference(firestore: Firestore, emailHash: string): DocumentReference {
    return firestore.collection('signInCodes').doc(emailHash);
}

function parseCodeRecord(snapshot: DocumentSnapshot, now: number): CodeRecord {
    const stored = snapshot.data() as CodeRecord | undefined;
    const isRecent = (timestamp: number): boolean => timestamp + DAY_MS > now;
    return {
        codeHash: stored?.codeHash ?? null,
        attemptCount: stored?.attemptCount ?? 0,
        issueTimestamps: stored?.issueTimestamps.filter(isRecent) ?? [],
        failureTimestamps: stored?.failureTimestamps.filter(isRecent) ?? [],
    };
}

function addExpiry(record: CodeRecord, now: number): CodeRecord & { expiresAt: Timestamp } {
    return { ...record, expiresAt: Timestamp.fromMillis(now + DAY_MS) };
}

function assertRetryAllowed(retryAt: number, now: number, reason: ErrorReason): void {
    if (now < retryAt) {
        const retryAfterSeconds = Math.ceil((retryAt - now) / 1000);
        throw new AppError(reason, `Retry after ${retryAfterSeconds} s`, { retryAfterSeconds });
    }
}

function assertBelowDailyLimit(timestamps: number[], limit: number, now: number): void {
    if (timestamps.length >= limit) {
        assertRetryAllowed(Math.min(...timestamps) + DAY_MS, now, 'tooManyAttempts');
    }
}

/** Replaces the address's code. Returns a function that restores the record as it was. */
export async function saveCode(
    firestore: Firestore,
    { emailHash, codeHash }: HashedCode,
    now: number,
): Promise<() => Promise<void>> {
    const reference = getCodeReference(firestore, emailHash);
    const previous = await firestore.runTransaction(async (transaction) => {
        const record = parseCodeRecord(await transaction.get(reference), now);
        assertBelowDailyLimit(record.failureTimestamps, DAILY_FAILURE_LIMIT, now);
        assertBelowDailyLimit(record.issueTimestamps, DAILY_ISSUE_LIMIT, now);
        const lastIssuedAt = record.issueTimestamps.at(-1);
        if (record.codeHash !== null && lastIssuedAt !== undefined) {
            assertRetryAllowed(lastIssuedAt + CODE_COOLDOWN_SECONDS * 1000, now, 'codeCooldown');
        }
        const issueTimestamps = [...record.issueTimestamps, now];
        transaction.set(
            reference,
            addExpiry({ ...record, codeHash, attemptCount: 0, issueTimestamps }, now),
        );
        return record;
    });
    return async () => {
        // Failures counted in the meantime must stay.
        const { failureTimestamps, ...restoredFields } = previous;
        await reference.update(restoredFields);
    };
}

/** Uses up the code, or counts a failure and throws. */
export async function consumeCode(
    firestore: Firestore,
    { emailHash, codeHash }: HashedCode,
    now: number,
): Promise<void> {
    const reference = getCodeReference(firestore, emailHash);
    const mismatchError = await firestore.runTransaction(async (transaction) => {
        const record = parseCodeRecord(await transaction.get(reference), now);
        assertBelowDailyLimit(record.failureTimestamps, DAILY_FAILURE_LIMIT, now);
        const expiresAt = (record.issueTimestamps.at(-1) ?? 0) + CODE_LIFETIME_MS;
        if (
            record.codeHash === null ||
            record.attemptCount >= MAX_CODE_ATTEMPT_COUNT ||
            now >= expiresAt
        ) {
            throw new AppError('codeExpired', 'The code is absent, used, exhausted or expired');
        }
        if (timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(codeHash))) {
            transaction.set(reference, addExpiry({ ...record, codeHash: null }, now));
            return null;
        }
        const attemptCount = record.attemptCount + 1;
        const failureTimestamps = [...record.failureTimestamps, now];
        transaction.set(reference, addExpiry({ ...record, attemptCount, failureTimestamps }, now));
        // Throwing here would roll the count back.
        return new AppError('codeInvalid', `Wrong code on attempt ${attemptCount}`, {
            remainingCount: MAX_CODE_ATTEMPT_COUNT - attemptCount,
        });
    });
    if (mismatchError !== null) {
        throw mismatchError;
    }
}
