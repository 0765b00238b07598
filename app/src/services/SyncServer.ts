import type { AnyDocument } from '@lapel/domain/sync/change';
import type { CollectionName } from '@lapel/domain/sync/collections';
import type { Operation } from '@lapel/domain/sync/operation';

export type StoredDocument = AnyDocument & { revision: number };

export interface DocumentEntry {
    collection: CollectionName;
    document: StoredDocument;
}

export interface PushResult {
    /** The revision that the operation created, or null if an earlier attempt had applied it. */
    revision: number | null;
    /** The server's version of each document that the operation names. */
    entries: DocumentEntry[];
}

export interface PullResult {
    cursor: number;
    entries: DocumentEntry[];
}

/** The server side of sync. Both methods reject with an `AppError`. */
export interface SyncServer {
    push(uid: string, operation: Operation): Promise<PushResult>;
    /** Returns the documents whose revision is above `cursor`. */
    pull(uid: string, cursor: number): Promise<PullResult>;
}
