import { z } from 'zod';

const ERROR_REASONS = [
    // Transport and session
    'offline',
    'timeout',
    'unauthenticated',
    'sessionRevoked',
    'sessionEnded',
    'accountDeleted',
    'permissionDenied',
    'invalidInput',
    'tooManyAttempts',
    'internal',
    // Consent and plan
    'aiConsentRequired',
    'photoConsentRequired',
    'limitReached',
    'storeUnavailable',
    'purchaseRefused',
    'receiptInvalid',
    'receiptInUse',
    // Sign-in
    'invalidCredentials',
    'emailInUse',
    'weakPassword',
    'codeInvalid',
    'codeExpired',
    'codeCooldown',
    'mailUnavailable',
    // Wardrobe and photos
    'wardrobeFull',
    'photoMissing',
    'photoTruncated',
    'photoUnsupported',
    'photoTooLarge',
    // Other services
    'weatherUnavailable',
    'storageFailed',
    'operationExpired',
] as const;

/** The `details` of a refused callable, and of every `AppError`. */
export const errorDetailsSchema = z.object({
    reason: z.enum(ERROR_REASONS),
    /** `limitReached`: the exhausted counter. */
    counter: z.enum(['outfitRequests', 'laundryScans', 'lifetimeGarmentPhotosAnalysed']).optional(),
    /** `limitReached`: uses left. `codeInvalid`: attempts left. */
    remainingCount: z.number().int().optional(),
    /** `codeCooldown`, `tooManyAttempts`: delay before a retry can succeed. */
    retryAfterSeconds: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
export type ErrorReason = ErrorDetails['reason'];

/** An expected failure. Callers branch on `reason`; `message` is for logs only. */
export class AppError extends Error {
    readonly reason: ErrorReason;
    readonly details: ErrorDetails;

    constructor(reason: ErrorReason, message: string, details?: Omit<ErrorDetails, 'reason'>) {
        super(message);
        this.name = 'AppError';
        this.reason = reason;
        this.details = { ...details, reason };
    }
}

export function getErrorReason(error: unknown): ErrorReason {
    return error instanceof AppError ? error.reason : 'internal';
}

const REFUSAL_REASONS: readonly ErrorReason[] = [
    'limitReached',
    'aiConsentRequired',
    'photoConsentRequired',
];

/** Whether a higher plan or a consent would lift `error`. */
export function isRefusal(error: unknown): boolean {
    return REFUSAL_REASONS.includes(getErrorReason(error));
}

/** A `catch` handler for background work: drops an expected failure and rethrows any other. */
export function ignoreAppError(error: unknown): void {
    if (!(error instanceof AppError)) {
        throw error;
    }
}
