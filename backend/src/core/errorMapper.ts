import { AppError, type ErrorReason } from '@lapel/domain/core/errors';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
    timeout: 'deadline-exceeded',
    unauthenticated: 'unauthenticated',
    sessionRevoked: 'unauthenticated',
    accountDeleted: 'permission-denied',
    permissionDenied: 'permission-denied',
    invalidInput: 'invalid-argument',
    tooManyAttempts: 'resource-exhausted',
    limitReached: 'resource-exhausted',
    codeCooldown: 'resource-exhausted',
    photoMissing: 'not-found',
    mailUnavailable: 'unavailable',
    storeUnavailable: 'unavailable',
    weatherUnavailable: 'unavailable',
    internal: 'internal',
};

/** The client receives `details` only. Messages can name internals, so they go to the log. */
export function toHttpsError(error: unknown, functionName: string): HttpsError {
    if (!(error instanceof AppError)) {
        logger.error(`${functionName} failed`, error);
        return new HttpsError('internal', 'internal', { reason: 'internal' });
    }
    const code = ERROR_CODES[error.reason] ?? 'failed-precondition';
    const isServerFault = ['internal', 'unavailable', 'deadline-exceeded'].includes(code);
    const log = isServerFault ? logger.warn : logger.info;
    log(`${functionName} refused with ${error.reason}: ${error.message}`);
    return new HttpsError(code, error.reason, error.details);
}
