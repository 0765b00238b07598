import type { FileStorage } from '@lapel/app/src/services/FileStorage';
import { createStore, del, get, keys, set } from 'idb-keyval';

const files = createStore('lapel-files', 'files');

async function readBytes(sourceUri: string): Promise<Uint8Array> {
    return new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
}

async function readBase64(fileName: string): Promise<string> {
    const bytes = await get<Uint8Array>(fileName, files);
    if (bytes === undefined) {
        throw new Error(`No file is named ${fileName}`);
    }
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** IndexedDB has no URIs, so a file's URI is its name, which `BrowserTileImage` looks up. */
export const browserFileStorage: FileStorage = {
    getUri: (fileName) => fileName,
    async saveFile(sourceUri, fileName) {
        const bytes = await readBytes(sourceUri);
        await set(fileName, bytes, files);
        return bytes.length;
    },
    readBytes,
    readBase64,
    listFileNames: () => keys<string>(files),
    removeFile: (fileName) => del(fileName, files),
};
