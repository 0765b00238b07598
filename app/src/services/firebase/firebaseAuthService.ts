import { AppError } from '@lapel/domain/core/errors';
import {
    type Auth,
    createUserWithEmailAndPassword,
    onAuthStateChanged,
    signInWithCustomToken,
    signInWithEmailAndPassword,
    signOut,
    updatePassword,
    type User,
    type UserCredential,
} from 'firebase/auth';

import type { AuthService, AuthUser } from '../AuthService';
import { runRequest } from './runRequest';

function toAuthUser({ uid, email }: User): AuthUser {
    return { uid, email: email ?? '' };
}

async function runSignIn(request: () => Promise<UserCredential>): Promise<AuthUser> {
    return toAuthUser((await runRequest(request)).user);
}

export function createFirebaseAuthService(auth: Auth): AuthService {
    return {
        subscribe: (listener) =>
            onAuthStateChanged(auth, (user) => listener(user && toAuthUser(user))),
        signUp: (email, password) =>
            runSignIn(() => createUserWithEmailAndPassword(auth, email, password)),
        signIn: (email, password) =>
            runSignIn(() => signInWithEmailAndPassword(auth, email, password)),
        signInWithToken: (customToken) => runSignIn(() => signInWithCustomToken(auth, customToken)),
        async setPassword(password) {
            const user = auth.currentUser;
            if (user === null) {
                throw new AppError('unauthenticated', 'setPassword requires a signed-in user');
            }
            await runRequest(() => updatePassword(user, password));
        },
        signOut: () => signOut(auth),
    };
}
