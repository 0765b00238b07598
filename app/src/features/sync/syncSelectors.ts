import { createProfile, type Profile, PROFILE_ID } from '@lapel/domain/profile/profile';
import { type AnyDocument, applyChange, type Change } from '@lapel/domain/sync/change';
import {
    COLLECTION_NAMES,
    type CollectionName,
    type DocumentOf,
} from '@lapel/domain/sync/collections';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../../store/rootReducer';
import { copyDictionary } from './documentsSlice';

type DocumentsById<Document> = Readonly<Record<string, Document | undefined>>;

const lastResults = new WeakMap<Change, { input?: AnyDocument; output?: AnyDocument }>();

/** Keeps a pending document's identity stable, so that one edit re-renders one tile. */
function applyChangeMemoized(
    input: AnyDocument | undefined,
    change: Change,
): AnyDocument | undefined {
    let result = lastResults.get(change);
    if (result === undefined || result.input !== input) {
        result = { input, output: applyChange(input, change) };
        lastResults.set(change, result);
    }
    return result.output;
}

function applyChanges(
    confirmed: DocumentsById<AnyDocument>,
    changes: Change[],
): DocumentsById<AnyDocument> {
    if (changes.length === 0) {
        return confirmed;
    }
    const documentsById = copyDictionary(confirmed);
    for (const change of changes) {
        const changed = applyChangeMemoized(documentsById[change.id], change);
        if (changed !== undefined) {
            documentsById[change.id] = changed;
        }
    }
    return documentsById;
}

interface CollectionSelectors {
    selectById(state: RootState): DocumentsById<AnyDocument>;
    selectLive(state: RootState): AnyDocument[];
}

function createCollectionSelectors(name: CollectionName): CollectionSelectors {
    const selectChanges = createSelector(
        (state: RootState) => state.outbox.pending,
        (pending) =>
            pending.flatMap(({ changes }) =>
                changes.filter(({ collection }) => collection === name),
            ),
        { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
    );
    const selectById = createSelector(
        [(state: RootState) => state.documents.collections[name], selectChanges],
        applyChanges,
    );
    const selectLive = createSelector(selectById, (documentsById) =>
        Object.values(documentsById).filter(
            (entry): entry is AnyDocument => entry?.deletedAt === null,
        ),
    );
    return { selectById, selectLive };
}

const SELECTORS = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createCollectionSelectors(name)]),
) as Record<CollectionName, CollectionSelectors>;

/** A collection with the outbox applied, tombstones included. */
export function selectDocumentsById<Name extends CollectionName>(
    state: RootState,
    name: Name,
): DocumentsById<DocumentOf<Name>> {
    return SELECTORS[name].selectById(state) as DocumentsById<DocumentOf<Name>>;
}

/** A collection's live documents with the outbox applied, in no particular order. */
export function selectDocuments<Name extends CollectionName>(
    state: RootState,
    name: Name,
): readonly DocumentOf<Name>[] {
    return SELECTORS[name].selectLive(state) as DocumentOf<Name>[];
}

/** Returns undefined for an unknown id and for a tombstone. */
export function selectDocument<Name extends CollectionName>(
    state: RootState,
    name: Name,
    id: string,
): DocumentOf<Name> | undefined {
    const entry = selectDocumentsById(state, name)[id];
    return entry?.deletedAt === null ? entry : undefined;
}

export function selectStoredProfile(state: RootState): Profile | undefined {
    return selectDocument(state, 'profiles', PROFILE_ID);
}

const DEFAULT_PROFILE = createProfile('en', 0);

/** The defaults, with both consents off, stand in until onboarding has created the profile. */
export function selectProfile(state: RootState): Profile {
    return selectStoredProfile(state) ?? DEFAULT_PROFILE;
}

/** Counts the user's actions that exist only on this phone. */
export function selectUnsyncedOperationCount(state: RootState): number {
    return state.outbox.pending.length + state.outbox.rejected.length;
}
