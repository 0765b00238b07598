import { AppError } from '@lapel/domain/core/errors';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../services/FileSharer';

function getShareDirectory(): Directory {
    return new Directory(Paths.cache, 'shared');
}

function deleteShareDirectory(): void {
    const directory = getShareDirectory();
    if (directory.exists) {
        directory.delete();
    }
}

/** Uses a handle, because on iOS `File.write` with `append` cannot report a full disk. */
function appendBytes(file: File, bytes: Uint8Array): void {
    const handle = file.open(FileMode.Append);
    try {
        handle.writeBytes(bytes);
    } catch (error) {
        throw new AppError('storageFailed', `Cannot write ${file.name}: ${String(error)}`);
    } finally {
        handle.close();
    }
}

export const shareSheet: FileSharer = {
    // The file outlives the sheet, because on Android the receiving app can read it later.
    createZipFile(fileName) {
        deleteShareDirectory();
        const file = new File(getShareDirectory(), fileName);
        file.create({ intermediates: true });
        return {
            append: (bytes) => appendBytes(file, bytes),
            share: () =>
                shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
        };
    },

    clear: async () => deleteShareDirectory(),
};
