import { CLIENT_TIMEOUT_MS } from '@lapel/domain/contracts/contract';
import { AppError, errorDetailsSchema, type ErrorReason } from '@lapel/domain/core/errors';
import { FirebaseError } from 'firebase/app';

const REASONS_BY_CODE: Record<string, ErrorReason> = {
    // Firestore Lite and Functions report a failed fetch as `unknown` and `internal`.
    unknown: 'offline',
    unavailable: 'offline',
    'functions/internal': 'offline',
    'functions/unavailable': 'offline',
    'auth/network-request-failed': 'offline',
    'deadline-exceeded': 'timeout',
    'functions/deadline-exceeded': 'timeout',
    unauthenticated: 'unauthenticated',
    'functions/unauthenticated': 'unauthenticated',
    'permission-denied': 'permissionDenied',
    'invalid-argument': 'invalidInput',
    'auth/invalid-email': 'invalidInput',
    'auth/invalid-credential': 'invalidCredentials',
    'auth/user-not-found': 'invalidCredentials',
    'auth/wrong-password': 'invalidCredentials',
    'auth/user-disabled': 'invalidCredentials',
    'auth/email-already-in-use': 'emailInUse',
    'auth/weak-password': 'weakPassword',
    'auth/too-many-requests': 'tooManyAttempts',
    'auth/user-token-expired': 'sessionRevoked',
    'auth/requires-recent-login': 'sessionRevoked',
};

export function toAppError(error: unknown): unknown {
    if (!(error instanceof FirebaseError)) {
        return error;
    }
    const details = errorDetailsSchema.safeParse('details' in error && error.details).data;
    const reason = details?.reason ?? REASONS_BY_CODE[error.code] ?? 'internal';
    return new AppError(reason, `${error.code}: ${error.message}`, details);
}

/** Runs a Firebase request under a timeout, and rethrows its failure as an `AppError`. */
export async function runRequest<Result>(
    request: () => Promise<Result>,
    timeoutMs: number = CLIENT_TIMEOUT_MS,
): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
        timer = setTimeout(
            () => reject(new AppError('timeout', `No response within ${timeoutMs} ms`)),
            timeoutMs,
        );
    });
    try {
        return await Promise.race([request(), timeout]);
    } catch (error) {
        throw toAppError(error);
    } finally {
        clearTimeout(timer);
    }
}
