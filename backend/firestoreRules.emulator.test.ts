import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { HOUR_MS } from '@lapel/domain/core/dates';
import { MAX_LOAD_GARMENT_COUNT, MAX_MEDIA_BASE64_LENGTH } from '@lapel/domain/core/limits';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS } from '@lapel/domain/sync/collections';
import { MAX_OPERATION_CHANGE_COUNT } from '@lapel/domain/sync/operation';
import {
    collection,
    deleteDoc,
    doc,
    type Firestore,
    getDoc,
    getDocs,
    query,
    runTransaction,
    setDoc,
    Timestamp,
    where,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { adminFirestore } from '../dev/testing/emulator/emulatorAdmin';
import { createSignedInClient, createTestClient } from '../dev/testing/emulator/emulatorClient';
import { SAMPLE_DOCUMENTS } from '../dev/testing/emulator/emulatorDocuments';
import { createTestUser, seedAccount } from '../dev/testing/emulator/emulatorUsers';

type Fields = Record<string, unknown>;
type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

const OPERATIONS: Operation[] = ['get', 'list', 'create', 'update', 'delete'];
const MEDIA = { contentType: 'image/jpeg', base64: 'AAAA' };

/** A client and the uid whose documents it addresses. */
interface Caller {
    firestore: Firestore;
    uid: string;
}

async function createOwner(photoConsent = true): Promise<Caller> {
    const user = await createTestUser({ profile: { photoConsent } });
    return { uid: user.uid, firestore: (await createSignedInClient(user)).firestore };
}

async function createOwnerWithAccount(fields: Fields): Promise<Caller> {
    const owner = await createOwner();
    await seedAccount(owner.uid, fields);
    return owner;
}

function isAllowed(request: Promise<unknown>): Promise<boolean> {
    return request.then(
        () => true,
        () => assertFails(request).then(() => false),
    );
}

function writeDocument({ firestore, uid }: Caller, path: string, fields: Fields): Promise<void> {
    return setDoc(doc(firestore, path.replace('{uid}', uid)), fields);
}

describe('access', () => {
    const syncedRows = COLLECTION_NAMES.map((name): [string, Fields, Operation[]] => [
        `users/{uid}/${name}/${SAMPLE_DOCUMENTS[name].id}`,
        { ...SAMPLE_DOCUMENTS[name], revision: 1 },
        ['get', 'list', 'create', 'update'],
    ]);
    /** A path, valid content for it, and what its owner may do. */
    const rows: [string, Fields, Operation[]][] = [
        ...syncedRows,
        ['users/{uid}', { revision: 1 }, ['get', 'create', 'update']],
        ['users/{uid}/operations/id', { expiresAt: new Date() }, ['get', 'create', 'update']],
        ['users/{uid}/media/key', MEDIA, ['get', 'create', 'update', 'delete']],
        ['users/{uid}/unknown/id', {}, []],
        ['accounts/{uid}', { plan: 'stylist' }, ['get']],
        ['accounts/{uid}/usage/counters', { outfitRequests: 0 }, ['get', 'list']],
        ['accounts/{uid}/descriptors/id', { colours: [] }, ['get', 'list', 'delete']],
        ['accounts/{uid}/stylingNotes/id', { text: 'Cuff the sleeves.' }, ['get', 'list']],
        ['accounts/{uid}/results/id', { json: '{}' }, []],
        ['accounts/{uid}/attempts/id', { count: 0 }, []],
        ['signInCodes/{uid}', { attemptCount: 0, expiresAt: new Date(0) }, []],
        ['receipts/{uid}', { uid: 'id' }, []],
    ];

    const CALLERS: Record<string, () => Promise<Caller>> = {
        'another user': async () => ({ ...(await createOwner()), uid: (await createOwner()).uid }),
        'a signed-out client': async () => ({
            ...(await createOwner()),
            firestore: createTestClient().firestore,
        }),
        'a deleted account': () => createOwnerWithAccount({ deletedAt: Date.now() }),
        'a revoked token': () =>
            createOwnerWithAccount({ sessionsValidAfter: Date.now() + HOUR_MS }),
    };

    async function listAllowedOperations(caller: Caller, pathTemplate: string, fields: Fields) {
        const path = pathTemplate.replace('{uid}', caller.uid);
        const reference = doc(caller.firestore, path);
        const storedReference = adminFirestore.doc(path);
        const results: Partial<Record<Operation, boolean>> = {};
        // Without its account document a deleted or revoked caller would be a plain owner.
        if (!(await storedReference.get()).exists || !path.startsWith('accounts/')) {
            await storedReference.delete();
            results.create = await isAllowed(setDoc(reference, fields));
        }
        await storedReference.set(fields, { merge: true });
        [results.get, results.list, results.update] = await Promise.all([
            isAllowed(getDoc(reference)),
            isAllowed(getDocs(reference.parent)),
            isAllowed(setDoc(reference, fields)),
        ]);
        results.delete = await isAllowed(deleteDoc(reference));
        return OPERATIONS.filter((operation) => results[operation]);
    }

    describe('of the owner', () => {
        let owner: Caller;
        beforeAll(async () => {
            owner = await createOwner();
        });

        it.each(rows)('to %s', async (path, fields, expected) => {
            expect(await listAllowedOperations(owner, path, fields)).toEqual(expected);
        });
    });

    describe.each(Object.entries(CALLERS))('of %s', (_name, createCaller) => {
        let caller: Caller;
        beforeAll(async () => {
            caller = await createCaller();
        });

        it.each(rows.map(([path, fields]) => [path, fields]))(
            'to %s is denied',
            async (path, fields) => {
                expect(await listAllowedOperations(caller, path, fields)).toEqual([]);
            },
        );
    });

    it('continues for a sign-in after the revocation', async () => {
        const owner = await createOwnerWithAccount({ sessionsValidAfter: Date.now() - HOUR_MS });

        await assertSucceeds(writeDocument(owner, 'users/{uid}', { revision: 2 }));
    });
});

// The limits come from the domain schemas, so a change on one side only fails here.
describe.each(COLLECTION_NAMES)('fields of %s', (name) => {
    const schema: z.ZodObject = COLLECTION_SCHEMAS[name];
    const sample: Fields = SAMPLE_DOCUMENTS[name];
    const keys = Object.keys(schema.shape);
    let owner: Caller;
    beforeAll(async () => {
        owner = await createOwner();
    });

    function writeFields(fields: Fields): Promise<void> {
        return writeDocument(owner, `users/{uid}/${name}/${sample.id}`, { revision: 1, ...fields });
    }

    async function listAcceptedKeys(candidateKeys: string[], getFields: (key: string) => Fields) {
        const acceptedKeys = [];
        for (const key of candidateKeys) {
            if (await isAllowed(writeFields(getFields(key)))) {
                acceptedKeys.push(key);
            }
        }
        return acceptedKeys;
    }

    function getMaxSize(key: string): number | undefined {
        const field = z.toJSONSchema(schema.shape[key]);
        const { maxLength, maxItems } = field.anyOf?.[0] ?? field;
        return maxLength ?? maxItems;
    }

    function resizeField(key: string, extraCount: number): Fields {
        const value = sample[key];
        const size = getMaxSize(key)! + extraCount;
        return {
            ...sample,
            [key]: Array.isArray(value) ? Array(size).fill(value[0]) : 'é'.repeat(size),
        };
    }

    const boundedKeys = keys.filter((key) => getMaxSize(key) !== undefined);

    it('accepts every key of the schema', async () => {
        await assertSucceeds(writeFields(schema.parse(sample)));
    });

    it('accepts null exactly where the schema does', async () => {
        const expected = keys.filter((key) => schema.shape[key].safeParse(null).success);

        expect(await listAcceptedKeys(keys, (key) => ({ ...sample, [key]: null }))).toEqual(
            expected,
        );
    });

    it("accepts each field at the schema's largest size", async () => {
        expect(await listAcceptedKeys(boundedKeys, (key) => resizeField(key, 0))).toEqual(
            boundedKeys,
        );
    });

    it('refuses each oversized field', async () => {
        expect(await listAcceptedKeys(boundedKeys, (key) => resizeField(key, 1))).toEqual([]);
    });

    it('refuses each wrongly typed field', async () => {
        const getFields = (key: string) => ({ ...sample, [key]: Timestamp.now() });

        expect(await listAcceptedKeys([...keys, 'revision'], getFields)).toEqual([]);
    });

    it('refuses each missing field', async () => {
        const omitKey = (key: string) =>
            Object.fromEntries(Object.entries(sample).filter(([otherKey]) => otherKey !== key));

        expect(await listAcceptedKeys(keys, omitKey)).toEqual([]);
    });

    it('refuses an unknown field', async () => {
        await assertFails(writeFields({ ...sample, plan: 'stylist' }));
    });

    it("refuses an id that is not the document's", async () => {
        await assertFails(writeFields({ ...sample, id: 'other' }));
    });
});

describe('other documents', () => {
    let owner: Caller;
    beforeAll(async () => {
        owner = await createOwner();
    });

    it.each<[string, string, Fields]>([
        ['a plan on the user', 'users/{uid}', { revision: 1, plan: 'stylist' }],
        ['a revision that is text', 'users/{uid}', { revision: '1' }],
        ['an expiry that is a number', 'users/{uid}/operations/id', { expiresAt: 1 }],
        [
            'media that is not an image',
            'users/{uid}/media/key',
            { ...MEDIA, contentType: 'text/html' },
        ],
        [
            'oversized media',
            'users/{uid}/media/key',
            { ...MEDIA, base64: 'A'.repeat(MAX_MEDIA_BASE64_LENGTH + 1) },
        ],
    ])('refuses %s', async (_name, path, fields) => {
        await assertFails(writeDocument(owner, path, fields));
    });

    it('accepts media of the largest size', async () => {
        const base64 = 'A'.repeat(MAX_MEDIA_BASE64_LENGTH);

        await assertSucceeds(writeDocument(owner, 'users/{uid}/media/key', { ...MEDIA, base64 }));
    });

    it('refuses an upload without photo consent', async () => {
        await assertFails(writeDocument(await createOwner(false), 'users/{uid}/media/key', MEDIA));
    });

    it('deletes media without photo consent', async () => {
        const { firestore, uid } = await createOwner(false);

        await assertSucceeds(deleteDoc(doc(firestore, 'users', uid, 'media', 'key')));
    });
});

it('accepts and pulls the largest operation', async () => {
    const { firestore, uid } = await createOwner();
    const user = doc(firestore, 'users', uid);
    const ids = Array.from({ length: MAX_OPERATION_CHANGE_COUNT - 1 }, (_, index) => `id-${index}`);
    const garmentIds = ids.slice(0, MAX_LOAD_GARMENT_COUNT);
    const load = { ...SAMPLE_DOCUMENTS.laundryLoads, garmentIds, revision: 2 };

    await runTransaction(firestore, async (transaction) => {
        transaction.set(user, { revision: 2 });
        transaction.set(doc(user, 'operations', 'wash'), { expiresAt: new Date() });
        transaction.set(doc(user, 'laundryLoads', load.id), load);
        for (const id of ids) {
            transaction.set(doc(user, 'garments', id), {
                ...SAMPLE_DOCUMENTS.garments,
                id,
                revision: 2,
            });
        }
    });

    const pulled = await getDocs(query(collection(user, 'garments'), where('revision', '>', 1)));
    expect(pulled.size).toBe(ids.length);
});
