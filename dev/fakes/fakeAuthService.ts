import type { AuthService, AuthUser } from '@lapel/app/src/services/AuthService';

export interface FakeAuthService extends AuthService {
    /** Changes the session as Firebase would, for example when a token expires. */
    setUser(user: AuthUser | null): void;
}

/** Accepts any credentials. The uid is the part of the address before the `@`. */
export function createFakeAuthService(initialUser: AuthUser | null): FakeAuthService {
    const listeners = new Set<(user: AuthUser | null) => void>();
    let currentUser = initialUser;

    function setUser(user: AuthUser | null): void {
        currentUser = user;
        listeners.forEach((listener) => listener(user));
    }

    async function signIn(email: string): Promise<AuthUser> {
        const user = { uid: email.replace(/@.*/, ''), email };
        setUser(user);
        return user;
    }

    return {
        setUser,
        subscribe(listener) {
            listeners.add(listener);
            listener(currentUser);
            return () => listeners.delete(listener);
        },
        signUp: signIn,
        signIn,
        /** The token is the address to sign in. */
        signInWithToken: signIn,
        setPassword: async () => undefined,
        signOut: async () => setUser(null),
    };
}
