import { FirebaseAuthError } from 'firebase-admin/auth';

/** Returns a rejection handler that turns the Authentication error `code` into null. */
export function ignoreAuthError(code: string): (error: unknown) => null {
    return (error) => {
        if (error instanceof FirebaseAuthError && error.code === code) {
            return null;
        }
        throw error;
    };
}
