import { stylingNoteSchema } from '@lapel/domain/contracts/outfits';
import { AppError } from '@lapel/domain/core/errors';
import { accountSchema } from '@lapel/domain/plans/plans';
import { usageSchema } from '@lapel/domain/plans/usage';
import { type Auth, getIdTokenResult } from 'firebase/auth';
import { collection, doc, type Firestore, getDoc, getDocs } from 'firebase/firestore/lite';

import type { AccountReader } from '../AccountReader';
import { runRequest } from './runRequest';

export function createFirestoreAccountReader(firestore: Firestore, auth: Auth): AccountReader {
    return {
        async read(uid) {
            const user = auth.currentUser;
            if (user === null) {
                throw new AppError('unauthenticated', `No session to read accounts/${uid}`);
            }
            const [account, usage, token] = await runRequest(() =>
                Promise.all([
                    getDoc(doc(firestore, 'accounts', uid)),
                    getDoc(doc(firestore, 'accounts', uid, 'usage', 'counters')),
                    getIdTokenResult(user),
                ]),
            );
            return {
                account: accountSchema.parse(account.data() ?? {}),
                usage: usage.exists() ? usageSchema.parse(usage.data()) : null,
                // The server stamped the ID token, at most an hour ago.
                serverTime: Number(token.claims.iat) * 1000,
            };
        },

        async readStylingNote(uid, outfitId) {
            const reference = doc(firestore, 'accounts', uid, 'stylingNotes', outfitId);
            const note = await runRequest(() => getDoc(reference));
            return note.exists() ? stylingNoteSchema.parse(note.data()).text : null;
        },

        async listStylingNotes(uid) {
            const reference = collection(firestore, 'accounts', uid, 'stylingNotes');
            const { docs } = await runRequest(() => getDocs(reference));
            return Object.fromEntries(
                docs.map((note) => [note.id, stylingNoteSchema.parse(note.data()).text]),
            );
        },
    };
}
