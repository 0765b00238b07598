export interface AuthUser {
    uid: string;
    email: string;
}

/** Every method rejects with an `AppError`. */
export interface AuthService {
    /** Calls `listener` once the stored session is known, and on each change. */
    subscribe(listener: (user: AuthUser | null) => void): () => void;
    signUp(email: string, password: string): Promise<AuthUser>;
    signIn(email: string, password: string): Promise<AuthUser>;
    signInWithToken(customToken: string): Promise<AuthUser>;
    setPassword(password: string): Promise<void>;
    signOut(): Promise<void>;
}
