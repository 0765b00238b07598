import { applyChange } from '@lapel/domain/sync/change';
import { COLLECTION_NAMES, type CollectionName } from '@lapel/domain/sync/collections';
import { type Operation, OPERATION_RETENTION_MS } from '@lapel/domain/sync/operation';
import { FirebaseError } from 'firebase/app';
import {
    collection,
    doc,
    type DocumentReference,
    type DocumentSnapshot,
    type Firestore,
    getDoc,
    getDocs,
    limit,
    orderBy,
    query,
    runTransaction,
    startAfter,
    Timestamp,
    type Transaction,
    where,
} from 'firebase/firestore/lite';

import type { DocumentEntry, PushResult, StoredDocument, SyncServer } from '../SyncServer';
import { runRequest, toAppError } from './runRequest';

/** Keeps each request of a first sync inside the timeout on a slow network. */
const PAGE_SIZE = 500;

/** A transaction reads each of its documents in a request of its own. */
const PUSH_TIMEOUT_MS = 60_000;

function getRevision(userSnapshot: DocumentSnapshot): number {
    return userSnapshot.get('revision') ?? 0;
}

async function applyOperation(
    transaction: Transaction,
    userReference: DocumentReference,
    operation: Operation,
): Promise<PushResult> {
    const recordReference = doc(userReference, 'operations', operation.id);
    const [userSnapshot, recordSnapshot, targets] = await Promise.all([
        transaction.get(userReference),
        transaction.get(recordReference),
        Promise.all(
            operation.changes.map(async (change) => {
                const reference = doc(userReference, change.collection, change.id);
                const snapshot = await transaction.get(reference);
                return { change, reference, stored: snapshot.data() as StoredDocument | undefined };
            }),
        ),
    ]);
    const revision = recordSnapshot.exists() ? null : getRevision(userSnapshot) + 1;

    // An operation can change one document several times, so each change starts from the last.
    const entriesByPath = new Map<string, DocumentEntry>();
    for (const { change, reference, stored } of targets) {
        let current = entriesByPath.get(reference.path)?.document ?? stored;
        const changed = applyChange(current, change);
        if (revision !== null && changed !== undefined && changed !== current) {
            current = { ...changed, revision };
            transaction.set(reference, current);
        }
        if (current !== undefined) {
            entriesByPath.set(reference.path, { collection: change.collection, document: current });
        }
    }
    if (revision !== null) {
        const expiresAt = (operation.firstSentAt ?? operation.createdAt) + OPERATION_RETENTION_MS;
        transaction.set(userReference, { revision });
        transaction.set(recordReference, { expiresAt: Timestamp.fromMillis(expiresAt) });
    }
    return { revision, entries: [...entriesByPath.values()] };
}

/**
 * `runTransaction` fails an internal assertion on an `auth/` code and then never settles, so a
 * failed token refresh must reach it as an `AppError`. Its own codes pass, so that it can retry.
 */
function rethrowReadError(error: unknown): never {
    const isAuthError = error instanceof FirebaseError && error.code.startsWith('auth/');
    throw isAuthError ? toAppError(error) : error;
}

async function readChangedDocuments(
    userReference: DocumentReference,
    name: CollectionName,
    cursor: number,
): Promise<DocumentEntry[]> {
    const firstPage = query(
        collection(userReference, name),
        where('revision', '>', cursor),
        orderBy('revision'),
        limit(PAGE_SIZE),
    );
    const entries: DocumentEntry[] = [];
    let page = firstPage;
    for (;;) {
        const { docs } = await runRequest(() => getDocs(page));
        entries.push(
            ...docs.map((snapshot) => ({
                collection: name,
                document: snapshot.data() as StoredDocument,
            })),
        );
        if (docs.length < PAGE_SIZE) {
            return entries;
        }
        page = query(firstPage, startAfter(docs[PAGE_SIZE - 1]));
    }
}

export function createFirestoreSyncServer(firestore: Firestore): SyncServer {
    return {
        push: (uid, operation) =>
            runRequest(
                () =>
                    runTransaction(firestore, (transaction) =>
                        applyOperation(transaction, doc(firestore, 'users', uid), operation).catch(
                            rethrowReadError,
                        ),
                    ),
                PUSH_TIMEOUT_MS,
            ),

        async pull(uid, cursor) {
            const userReference = doc(firestore, 'users', uid);
            // Read first: a write that lands during the queries is then above the new cursor.
            const revision = getRevision(await runRequest(() => getDoc(userReference)));
            if (revision === cursor) {
                return { cursor, entries: [] };
            }
            const pages = await Promise.all(
                COLLECTION_NAMES.map((name) => readChangedDocuments(userReference, name, cursor)),
            );
            return { cursor: revision, entries: pages.flat() };
        },
    };
}
