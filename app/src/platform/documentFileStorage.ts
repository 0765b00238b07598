import { AppError } from '@lapel/domain/core/errors';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../services/FileStorage';

/** In the document directory, because the system may purge the cache directory at any time. */
function getDirectory(): Directory {
    return new Directory(Paths.document, 'photos');
}

async function saveFile(sourceUri: string, fileName: string): Promise<number> {
    const directory = getDirectory();
    const file = new File(directory, fileName);
    try {
        directory.create({ idempotent: true, intermediates: true });
        if (sourceUri.startsWith('data:')) {
            file.create({ overwrite: true });
            file.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
        } else {
            await new File(sourceUri).move(file, { overwrite: true });
        }
        return file.size;
    } catch (error) {
        throw new AppError('storageFailed', `Cannot write ${fileName}: ${String(error)}`);
    }
}

export const documentFileStorage: FileStorage = {
    getUri: (fileName) => new File(getDirectory(), fileName).uri,
    saveFile,
    readBytes: async (sourceUri) => new File(sourceUri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    async listFileNames() {
        const directory = getDirectory();
        return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async removeFile(fileName) {
        const file = new File(getDirectory(), fileName);
        if (file.exists) {
            file.delete();
        }
    },
};
