import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFirestoreMediaStore } from '@lapel/app/src/services/firebase/firestoreMediaStore';
import type { MediaStore } from '@lapel/app/src/services/MediaStore';

import { adminFirestore } from '../testing/emulator/emulatorAdmin';
import { createSignedInClient } from '../testing/emulator/emulatorClient';
import { createTestUser } from '../testing/emulator/emulatorUsers';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeMediaStore } from './fakeMediaStore';

const fileStorage = createFakeFileStorage();
const directory = mkdtempSync(join(tmpdir(), 'lapel-media-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function createFirestoreStore(photoConsent: boolean): Promise<MediaStore> {
    const user = await createTestUser({ profile: { photoConsent } });
    return createFirestoreMediaStore(await createSignedInClient(user), fileStorage);
}

async function createFile(fileName: string, base64 = 'AAEC'): Promise<string> {
    await fileStorage.saveFile(`data:;base64,${base64}`, fileName);
    return fileStorage.getUri(fileName);
}

describe.each([
    ['Firestore', () => createFirestoreStore(true)],
    ['fake', async () => createFakeMediaStore(fileStorage, directory)],
])('MediaStore: %s', (_name, createStore) => {
    let store: MediaStore;
    beforeAll(async () => {
        store = await createStore();
    });

    it.each(['jpeg', 'webp'])('returns a %s image as it was put', async (format) => {
        const key = await store.put(await createFile(`first.${format}`));

        expect(await store.get(key)).toBe(`data:image/${format};base64,AAEC`);
    });

    it('overwrites the same key on a retry', async () => {
        await store.put(await createFile('retried.jpeg'));

        expect(await store.put(await createFile('retried.jpeg', 'AwQF'))).toBe('retried');
        expect(await store.get('retried')).toMatch(/AwQF$/);
    });

    it('holds an image of the largest allowed size', async () => {
        const base64 = 'A'.repeat(950_000);

        const key = await store.put(await createFile('large.jpeg', base64));

        expect((await store.get(key)).endsWith(base64)).toBe(true);
    });

    it('reports a removed image as missing, and ignores a second removal', async () => {
        const key = await store.put(await createFile('removed.jpeg'));

        await store.remove(key);
        await store.remove(key);

        await expect(store.get(key)).rejects.toMatchObject({ reason: 'photoMissing' });
    });
});

it('is refused by the rules without photo consent', async () => {
    const store = await createFirestoreStore(false);

    await expect(store.put(await createFile('refused.jpeg'))).rejects.toMatchObject({
        reason: 'permissionDenied',
    });
});

it('deletes the descriptor of a photo with it, also without photo consent', async () => {
    const user = await createTestUser({ profile: { photoConsent: false } });
    const descriptor = adminFirestore.doc(`accounts/${user.uid}/descriptors/described`);
    await descriptor.set({ version: 1 });
    const store = createFirestoreMediaStore(await createSignedInClient(user), fileStorage);

    await store.remove('described');

    expect((await descriptor.get()).exists).toBe(false);
});
