import { AppError } from '@lapel/domain/core/errors';
import {
    createMigrate,
    createTransform,
    getStoredState,
    type MigrationManifest,
    type PersistConfig,
    type PersistedState,
    type Transform,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { z } from 'zod';

import type { KeyValueStorage } from '../services/KeyValueStorage';
import { restoreDocuments, type StoredDocuments, toStoredDocuments } from './documentSnapshot';
import type { RootState } from './rootReducer';

export const STORE_FORMAT_VERSION = 1;

/** Each key is a format version; its function converts the version before it. */
const MIGRATIONS: MigrationManifest = {};

/** The envelope only: documents were validated when written, and there can be thousands. */
const storedStateSchema = z.looseObject({
    _persist: z.object({ version: z.number().max(STORE_FORMAT_VERSION), rehydrated: z.boolean() }),
    session: z.looseObject({ owner: z.looseObject({ uid: z.string() }).nullable() }),
    documents: z.object({
        cursor: z.number().nullable(),
        snapshotCursor: z.number(),
        recentEntries: z.custom<StoredDocuments['recentEntries']>(Array.isArray),
    }),
    outbox: z.looseObject({ pending: z.array(z.unknown()), rejected: z.array(z.unknown()) }),
});

function persistFields<Key extends keyof RootState>(
    key: Key,
    fields: (keyof RootState[Key])[],
): Transform<RootState[Key], object, RootState> {
    return createTransform(
        (slice: RootState[Key]): object =>
            Object.fromEntries(fields.map((field) => [field, slice[field]])),
        null,
        { whitelist: [key] },
    );
}

async function readState(config: PersistConfig<RootState>): Promise<PersistedState> {
    const storedValue = await getStoredState(config);
    if (storedValue === undefined) {
        return undefined;
    }
    const storedState = storedStateSchema.parse(storedValue);
    const { version } = storedState._persist;
    const documents = await restoreDocuments(config.storage, storedState.documents, {
        uid: storedState.session.owner?.uid,
        version,
    });
    // A snapshot in an earlier format has to be written again.
    const snapshotCursor = version === STORE_FORMAT_VERSION ? documents.snapshotCursor : 0;
    const state = { ...storedState, documents: { ...documents, snapshotCursor } };
    return createMigrate(MIGRATIONS)(state, STORE_FORMAT_VERSION);
}

/**
 * Reads and migrates the stored state, and returns the configuration that rehydrates from it.
 * redux-persist would answer a failed read by overwriting the stored state, so the read happens
 * here, before any store exists, and a failure rejects with the storage untouched.
 */
export async function loadPersistConfig(
    storage: KeyValueStorage,
): Promise<PersistConfig<RootState>> {
    const config: PersistConfig<RootState> = {
        key: 'lapel',
        version: STORE_FORMAT_VERSION,
        storage,
        timeout: 0,
        blacklist: ['syncStatus'],
        transforms: [
            persistFields('device', ['language']),
            persistFields('session', ['owner']),
            createTransform(toStoredDocuments, null, { whitelist: ['documents'] }),
        ],
        stateReconciler: autoMergeLevel2,
    };
    try {
        const state = await readState(config);
        return { ...config, getStoredState: async () => state };
    } catch (error) {
        throw new AppError('storageFailed', `Cannot read the stored state: ${String(error)}`);
    }
}
