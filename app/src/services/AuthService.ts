export interface AuthUser {
    uid: string;
    email: string;
}

/** Every method rejects with an `AppError`. */
export interface AuthService {
    /** Calls `listener` once the stored session is known, and on each change. */
    subscribe(listener: (user: AuthUser | null) => void): () => void;
    signUp(email: string, password: string): Promise<void>;
    signIn(email: string, password: string): Promise<void>;
    signInWithToken(customToken: string): Promise<void>;
    setPassword(password: string): Promise<void>;
    signOut(): Promise<void>;
}
