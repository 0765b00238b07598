import type { DocumentFields } from '../core/primitives';
import type { CollectionName, DocumentOf } from './collections';

export type Fields = Record<string, unknown>;
export type AnyDocument = DocumentFields & Fields;

/** Writes the document unless a live one exists. A tombstone is replaced. */
interface CreateChange {
    kind: 'create';
    collection: CollectionName;
    id: string;
    fields: AnyDocument;
}

/** Writes `fields` if the document exists and has every value in `expected`. */
interface UpdateChange {
    kind: 'update';
    collection: CollectionName;
    id: string;
    fields: Fields;
    expected: Fields;
}

export type Change = CreateChange | UpdateChange;

/** Preconditions are compared with `===`, so only fields with primitive values qualify. */
type Precondition<Document> = {
    [
        Key in keyof Document as Document[Key] extends string | number | boolean | null
            ? Key
            : never
    ]?: Document[Key];
};

export function createDocument<Name extends CollectionName>(
    collection: Name,
    document: DocumentOf<Name>,
): Change {
    return { kind: 'create', collection, id: document.id, fields: document };
}

export function updateDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<DocumentOf<Name>>,
    expected: Precondition<DocumentOf<Name>> = {},
): Change {
    return { kind: 'update', collection, id, fields, expected };
}

export function deleteDocument(collection: CollectionName, id: string, deletedAt: number): Change {
    return { kind: 'update', collection, id, fields: { deletedAt }, expected: { deletedAt: null } };
}

/** Returns the changed document, or `document` itself where the change is skipped. */
export function applyChange(
    document: AnyDocument | undefined,
    change: Change,
): AnyDocument | undefined {
    if (change.kind === 'create') {
        return document?.deletedAt === null ? document : change.fields;
    }
    if (document === undefined) {
        return undefined;
    }
    const isExpected = Object.entries(change.expected).every(
        ([key, value]) => document[key] === value,
    );
    return isExpected ? { ...document, ...change.fields } : document;
}

function pickFields(document: AnyDocument, keys: string[]): Fields {
    return Object.fromEntries(keys.map((key) => [key, document[key]]));
}

/** Returns the change that undoes `change` on `document`, or null where `change` is skipped. */
export function invertChange(
    document: AnyDocument | undefined,
    change: Change,
    now: number,
): Change | null {
    const changedDocument = applyChange(document, change);
    if (changedDocument === undefined || changedDocument === document) {
        return null;
    }
    if (change.kind === 'create' || document === undefined) {
        return deleteDocument(change.collection, change.id, now);
    }
    return {
        ...change,
        fields: pickFields(document, Object.keys(change.fields)),
        expected: pickFields(changedDocument, Object.keys(change.expected)),
    };
}
