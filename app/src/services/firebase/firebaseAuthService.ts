import { AppError } from '@lapel/domain/core/errors';
import {
    createUserWithEmailAndPassword,
    onAuthStateChanged,
    signInWithCustomToken,
    signInWithEmailAndPassword,
    signOut,
    updatePassword,
    type Auth,
} from 'firebase/auth';

import type { AuthService } from '../AuthService';
import { runRequest } from './runRequest';

export function createFirebaseAuthService(auth: Auth): AuthService {
    return {
        subscribe: (listener) =>
            onAuthStateChanged(auth, (user) =>
                listener(user && { uid: user.uid, email: user.email ?? '' }),
            ),
        async signUp(email, password) {
            await runRequest(() => createUserWithEmailAndPassword(auth, email, password));
        },
        async signIn(email, password) {
            await runRequest(() => signInWithEmailAndPassword(auth, email, password));
        },
        async signInWithToken(customToken) {
            await runRequest(() => signInWithCustomToken(auth, customToken));
        },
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
