import { syncNow } from '@lapel/app/src/features/sync/syncThunks';
import { type AppStore, createStore } from '@lapel/app/src/store/createStore';
import { createDocument } from '@lapel/domain/sync/change';
import {
    COLLECTION_NAMES,
    type CollectionName,
    type DocumentOf,
} from '@lapel/domain/sync/collections';

import { buildProfile, createTestId } from './factories/coreFactories';
import { createTestServices, TEST_USER, type TestServices } from './testServices';

export type TestDocuments = { [Name in CollectionName]?: readonly DocumentOf<Name>[] };

export interface TestStoreOptions extends TestDocuments {
    /** Pass an earlier store's services to simulate a restart. */
    services?: TestServices;
}

const openStores: AppStore[] = [];

afterEach(() => {
    openStores.splice(0).forEach((store) => store.dispose());
});

/**
 * Puts the given documents on the fake server, with an onboarded profile unless `profiles` is
 * given, and returns a real store that has tried to pull them.
 */
export async function createTestStore({
    services = createTestServices(),
    profiles = [buildProfile()],
    ...otherDocuments
}: TestStoreOptions = {}): Promise<{ store: AppStore; services: TestServices }> {
    const documents: TestDocuments = { profiles, ...otherDocuments };
    const changes = COLLECTION_NAMES.flatMap((name) =>
        (documents[name] ?? []).map((entry) => createDocument(name, entry)),
    );
    const seedOperation = {
        id: createTestId('operation'),
        createdAt: 0,
        firstSentAt: null,
        changes,
    };
    // A test may have made the server fail on purpose.
    await Promise.allSettled([services.syncServer.push(TEST_USER.uid, seedOperation)]);
    const store = await createStore(services);
    openStores.push(store);
    await Promise.allSettled([store.dispatch(syncNow())]);
    return { store, services };
}
