import { COLLECTION_NAMES, type CollectionName } from '@lapel/domain/sync/collections';
import { createAction, createSlice, original } from '@reduxjs/toolkit';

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
}

const initialState: DocumentsState = {
    collections: Object.fromEntries(
        COLLECTION_NAMES.map((name) => [name, {}]),
    ) as DocumentsState['collections'],
    cursor: null,
};

export const documentsPulled = createAction<PullResult>('sync/documentsPulled');
export const operationPushed = createAction<PushResult & { operationId: string }>(
    'sync/operationPushed',
);

/** Copies each changed collection once; drafting thousands of documents in Immer is slow. */
function mergeEntries(
    collections: DocumentsState['collections'],
    entries: DocumentEntry[],
): DocumentsState['collections'] {
    const changedCollections: Partial<DocumentsState['collections']> = {};
    for (const { collection, document: entryDocument } of entries) {
        const stored = (changedCollections[collection] ?? collections[collection])[
            entryDocument.id
        ];
        if (stored === undefined || stored.revision < entryDocument.revision) {
            const documentsById = (changedCollections[collection] ??= {
                ...collections[collection],
            });
            documentsById[entryDocument.id] = entryDocument;
        }
    }
    return { ...collections, ...changedCollections };
}

export const documentsSlice = createSlice({
    name: 'documents',
    initialState,
    reducers: {},
    extraReducers(builder) {
        builder
            .addCase(documentsPulled, (draft, { payload }) => {
                const state = original(draft) ?? draft;
                return payload.cursor === state.cursor
                    ? state
                    : {
                          collections: mergeEntries(state.collections, payload.entries),
                          cursor: payload.cursor,
                      };
            })
            .addCase(operationPushed, (draft, { payload }) => {
                const { collections, cursor } = original(draft) ?? draft;
                // With no other phone's revision in between, the next pull has nothing to query.
                const isNextRevision = cursor !== null && payload.revision === cursor + 1;
                return {
                    collections: mergeEntries(collections, payload.entries),
                    cursor: isNextRevision ? payload.revision : cursor,
                };
            });
    },
});
