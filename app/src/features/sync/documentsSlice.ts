import { COLLECTION_NAMES, type CollectionName } from '@lapel/domain/sync/collections';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type {
    DocumentEntry,
    PullResult,
    PushResult,
    StoredDocument,
} from '../../services/SyncServer';

type DocumentsById = Record<string, StoredDocument>;

export interface DocumentsState {
    /** What the server has confirmed. Screens read it through the outbox: see `syncSelectors`. */
    collections: Record<CollectionName, DocumentsById>;
    /** Every revision up to this one has been read. Null before the first pull. */
    cursor: number | null;
    /** The phone's stored snapshot has every revision up to this one: see `documentSnapshot`. */
    snapshotCursor: number;
}

export const EMPTY_COLLECTIONS = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, {}]),
) as DocumentsState['collections'];

const initialState: DocumentsState = {
    collections: EMPTY_COLLECTIONS,
    cursor: null,
    snapshotCursor: 0,
};

export const documentsPulled = createAction<PullResult>('sync/documentsPulled');
export const operationPushed = createAction<PushResult & { operationId: string }>(
    'sync/operationPushed',
);
export const snapshotStored = createAction<number>('sync/snapshotStored');

/** Without a prototype the copy is a hash table. A spread builds a hidden class for each id. */
export function copyDictionary<Value>(
    valuesById: Readonly<Record<string, Value>>,
): Record<string, Value> {
    return Object.assign(Object.create(null), valuesById);
}

/** Keeps the higher revision of each document, and copies each changed collection once. */
export function mergeEntries(
    collections: DocumentsState['collections'],
    entries: DocumentEntry[],
): DocumentsState['collections'] {
    const changedCollections: Partial<DocumentsState['collections']> = {};
    for (const { collection, document: entryDocument } of entries) {
        const stored = (changedCollections[collection] ?? collections[collection])[
            entryDocument.id
        ];
        if (stored === undefined || stored.revision < entryDocument.revision) {
            const documentsById = (changedCollections[collection] ??= copyDictionary(
                collections[collection],
            ));
            documentsById[entryDocument.id] = entryDocument;
        }
    }
    return { ...collections, ...changedCollections };
}

/** Not a `createSlice` reducer: Immer would traverse and freeze thousands of documents. */
export function documentsReducer(
    state: DocumentsState = initialState,
    action: UnknownAction,
): DocumentsState {
    if (documentsPulled.match(action) && action.payload.cursor !== state.cursor) {
        const { entries, cursor } = action.payload;
        return { ...state, collections: mergeEntries(state.collections, entries), cursor };
    }
    if (operationPushed.match(action)) {
        const { entries, revision } = action.payload;
        // With no other phone's revision in between, the next pull has nothing to query.
        const isNextRevision = state.cursor !== null && revision === state.cursor + 1;
        return {
            ...state,
            collections: mergeEntries(state.collections, entries),
            cursor: isNextRevision ? revision : state.cursor,
        };
    }
    return snapshotStored.match(action) ? { ...state, snapshotCursor: action.payload } : state;
}
