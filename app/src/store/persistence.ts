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
import type { RootState } from './rootReducer';

export const STORE_FORMAT_VERSION = 1;

/** Each key is a format version; its function converts the version before it. */
const MIGRATIONS: MigrationManifest = {};

/** The envelope only: documents were validated when written, and there can be thousands. */
const storedStateSchema = z
    .looseObject({
        _persist: z.looseObject({ version: z.number().max(STORE_FORMAT_VERSION) }),
        documents: z.looseObject({ collections: z.looseObject({}), cursor: z.number().nullable() }),
        outbox: z.looseObject({ pending: z.array(z.unknown()), rejected: z.array(z.unknown()) }),
    })
    .optional();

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
        transforms: [persistFields('device', ['language']), persistFields('session', ['owner'])],
        stateReconciler: autoMergeLevel2,
    };
    try {
        const storedState = (await getStoredState(config)) as PersistedState;
        const migratedState = await createMigrate(MIGRATIONS)(storedState, STORE_FORMAT_VERSION);
        storedStateSchema.parse(migratedState);
        return { ...config, getStoredState: async () => migratedState };
    } catch (error) {
        throw new AppError('storageFailed', `Cannot read the stored state: ${String(error)}`);
    }
}
