/**
 * redux-persist rewrites its whole value after each action, and the documents take megabytes. So
 * they are stored in a snapshot that is rarely rewritten, and redux-persist's value holds only those
 * above the snapshot's cursor. A document is only ever replaced by a higher revision, so the two
 * values merge correctly whichever was written last.
 */
import { COLLECTION_NAMES } from '@lapel/domain/sync/collections';
import { createSelector } from '@reduxjs/toolkit';

import {
    type DocumentsState,
    EMPTY_COLLECTIONS,
    mergeEntries,
    snapshotStored,
} from '../features/sync/documentsSlice';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { DocumentEntry } from '../services/SyncServer';
import type { AppThunk } from './types';

const SNAPSHOT_KEY = 'lapel:documents';
export const MAX_RECENT_ENTRY_COUNT = 200;

/** Whose documents a snapshot holds, and in which format. */
interface SnapshotIdentity {
    uid: string | undefined;
    version: number;
}

interface Snapshot extends SnapshotIdentity {
    cursor: number;
    collections: DocumentsState['collections'];
}

export interface StoredDocuments extends Omit<DocumentsState, 'collections'> {
    recentEntries: DocumentEntry[];
}

const listRecentEntries = createSelector(
    [
        ({ collections }: DocumentsState) => collections,
        ({ snapshotCursor }: DocumentsState) => snapshotCursor,
    ],
    (collections, snapshotCursor): DocumentEntry[] =>
        COLLECTION_NAMES.flatMap((collection) =>
            Object.values(collections[collection])
                .filter(({ revision }) => revision > snapshotCursor)
                .map((document) => ({ collection, document })),
        ),
);

export function toStoredDocuments(documents: DocumentsState): StoredDocuments {
    const { cursor, snapshotCursor } = documents;
    return { cursor, snapshotCursor, recentEntries: listRecentEntries(documents) };
}

/** Without the expected snapshot the cursor is reset, and the next pull reads everything again. */
export async function restoreDocuments(
    storage: KeyValueStorage,
    { cursor, snapshotCursor, recentEntries }: StoredDocuments,
    { uid, version }: SnapshotIdentity,
): Promise<DocumentsState> {
    const text = snapshotCursor > 0 ? await storage.getItem(SNAPSHOT_KEY) : null;
    const snapshot: Snapshot | null = text === null ? null : JSON.parse(text);
    if (
        snapshot === null ||
        snapshot.uid !== uid ||
        snapshot.version !== version ||
        snapshot.cursor < snapshotCursor
    ) {
        const collections = mergeEntries(EMPTY_COLLECTIONS, recentEntries);
        return { collections, cursor: snapshotCursor > 0 ? null : cursor, snapshotCursor: 0 };
    }
    const collections = { ...EMPTY_COLLECTIONS, ...snapshot.collections };
    return { collections: mergeEntries(collections, recentEntries), cursor, snapshotCursor };
}

/** Rewrites the snapshot once enough has changed, and deletes it after a sign-out. */
export function updateSnapshot(version: number): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { keyValueStorage } }) => {
        const { documents, session } = getState();
        const { collections, cursor, snapshotCursor } = documents;
        if (cursor === null) {
            await keyValueStorage.removeItem(SNAPSHOT_KEY);
        } else if (
            cursor > snapshotCursor &&
            listRecentEntries(documents).length > MAX_RECENT_ENTRY_COUNT
        ) {
            const snapshot: Snapshot = { uid: session.owner?.uid, version, cursor, collections };
            await keyValueStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
            dispatch(snapshotStored(cursor));
        }
    };
}
