import type { FileSharer } from '@lapel/app/src/services/FileSharer';

/** A download stands in for the share sheet. */
export const browserDownload: FileSharer = {
    async shareJson(fileName, json) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },
    clear: async () => undefined,
};
