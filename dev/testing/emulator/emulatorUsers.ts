import { randomUUID } from 'node:crypto';

import {
    getAccountReference,
    getUserReference,
} from '@lapel/backend/src/infrastructure/firestorePaths';
import type { Media } from '@lapel/domain/photos/garmentPhoto';
import type { Account, Plan } from '@lapel/domain/plans/plans';
import { getCurrentUsage, type Usage, usageSchema } from '@lapel/domain/plans/usage';
import type { Profile } from '@lapel/domain/profile/profile';
import {
    COLLECTION_NAMES,
    type CollectionName,
    type DocumentOf,
} from '@lapel/domain/sync/collections';
import type { DocumentReference } from 'firebase-admin/firestore';

import { TEST_PASSWORD } from '../../testLogins';
import { buildProfile } from '../factories/coreFactories';
import { TEST_TIME_ZONE } from '../testTimeZone';
import { adminAuth, adminFirestore } from './emulatorAdmin';

export type SyncedDocuments = { [Name in CollectionName]?: DocumentOf<Name>[] };

export interface TestUser {
    uid: string;
    email: string;
    password: string;
}

export interface TestUserOptions {
    email?: string;
    isEmailVerified?: boolean;
    /** Overrides an onboarded profile with both consents off. Null stores no profile. */
    profile?: Partial<Profile> | null;
    documents?: SyncedDocuments;
    plan?: Plan;
    usage?: Partial<Usage>;
}

export function createTestEmail(): string {
    return `user-${randomUUID()}@lapel.test`;
}

/** Writes `documents` as another phone would: under the user's next revision. */
export function seedDocuments(uid: string, documents: SyncedDocuments): Promise<void> {
    const userReference = getUserReference(adminFirestore, uid);
    return adminFirestore.runTransaction(async (transaction) => {
        const revision: number = ((await transaction.get(userReference)).get('revision') ?? 0) + 1;
        transaction.set(userReference, { revision });
        for (const name of COLLECTION_NAMES) {
            for (const document of documents[name] ?? []) {
                const reference = userReference.collection(name).doc(document.id);
                transaction.set(reference, { ...document, revision });
            }
        }
    });
}

/** Includes tombstones. */
export async function readDocuments<Name extends CollectionName>(
    uid: string,
    name: Name,
): Promise<DocumentOf<Name>[]> {
    const snapshot = await getUserReference(adminFirestore, uid).collection(name).get();
    return snapshot.docs.map((document) => {
        const { revision, ...fields } = document.data();
        return fields as DocumentOf<Name>;
    });
}

export async function seedMedia(uid: string, key: string, media: Media): Promise<void> {
    await getUserReference(adminFirestore, uid).collection('media').doc(key).set(media);
}

export async function seedAccount(uid: string, fields: Partial<Account>): Promise<void> {
    await getAccountReference(adminFirestore, uid).set(fields, { merge: true });
}

function getUsageReference(uid: string): DocumentReference {
    return getAccountReference(adminFirestore, uid).collection('usage').doc('counters');
}

function createEmptyUsage(): Usage {
    return getCurrentUsage(null, Date.now(), TEST_TIME_ZONE);
}

async function seedUsage(uid: string, fields: Partial<Usage>): Promise<void> {
    await getUsageReference(uid).set({ ...createEmptyUsage(), ...fields });
}

/** Returns zero counters where none are stored. */
export async function readUsage(uid: string): Promise<Usage> {
    return usageSchema.parse((await getUsageReference(uid).get()).data() ?? createEmptyUsage());
}

/** Each test creates its own user, so that tests share the emulators without clearing them. */
export async function createTestUser(options: TestUserOptions = {}): Promise<TestUser> {
    const { email = createTestEmail(), isEmailVerified = true, profile, plan, usage } = options;
    const password = TEST_PASSWORD;
    const { uid } = await adminAuth.createUser({ email, password, emailVerified: isEmailVerified });
    const profiles = profile === null ? [] : [buildProfile(profile)];
    await Promise.all([
        seedDocuments(uid, { profiles, ...options.documents }),
        plan && seedAccount(uid, { plan }),
        usage && seedUsage(uid, usage),
    ]);
    return { uid, email, password };
}
