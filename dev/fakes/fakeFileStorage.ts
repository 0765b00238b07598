import type { FileStorage } from '@lapel/app/src/services/FileStorage';

export interface FakeFileStorage extends FileStorage {
    /** Returns the URI of a new file outside the storage, like one from the camera. */
    createTemporaryFile(bytes: Uint8Array): string;
}

const DIRECTORY_URI = 'file:///documents/';

export function createFakeFileStorage(): FakeFileStorage {
    const filesByUri = new Map<string, Uint8Array>();
    let temporaryFileCount = 0;
    const getUri = (fileName: string): string => DIRECTORY_URI + fileName;

    async function readBytes(uri: string): Promise<Uint8Array> {
        const bytes = uri.startsWith('data:')
            ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
            : filesByUri.get(uri);
        if (bytes === undefined) {
            throw new Error(`No file has the URI ${uri}`);
        }
        return bytes;
    }

    return {
        getUri,
        readBytes,
        createTemporaryFile(bytes) {
            temporaryFileCount += 1;
            const uri = `file:///cache/${temporaryFileCount}`;
            filesByUri.set(uri, bytes);
            return uri;
        },
        async saveFile(sourceUri, fileName) {
            const bytes = await readBytes(sourceUri);
            filesByUri.delete(sourceUri);
            filesByUri.set(getUri(fileName), bytes);
            return bytes.length;
        },
        readBase64: async (uri) => Buffer.from(await readBytes(uri)).toString('base64'),
        listFileNames: async () =>
            [...filesByUri.keys()]
                .filter((uri) => uri.startsWith(DIRECTORY_URI))
                .map((uri) => uri.slice(DIRECTORY_URI.length)),
        async removeFile(fileName) {
            filesByUri.delete(getUri(fileName));
        },
    };
}
