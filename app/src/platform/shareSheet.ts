import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../services/FileSharer';

function getShareDirectory(): Directory {
    return new Directory(Paths.cache, 'shared');
}

export const shareSheet: FileSharer = {
    // The file outlives the sheet, because on Android the receiving app can read it later.
    async shareJson(fileName, json) {
        const file = new File(getShareDirectory(), fileName);
        file.create({ intermediates: true, overwrite: true });
        file.write(json);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async clear() {
        const directory = getShareDirectory();
        if (directory.exists) {
            directory.delete();
        }
    },
};
