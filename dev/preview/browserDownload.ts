import type { FileSharer } from '@lapel/app/src/services/FileSharer';

/** A download stands in for the share sheet. */
export const browserDownload: FileSharer = {
    createZipFile(fileName) {
        const chunks: Blob[] = [];
        return {
            append: (bytes) => void chunks.push(new Blob([bytes.slice()])),
            async share() {
                const link = document.createElement('a');
                link.href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
                link.download = fileName;
                link.click();
                URL.revokeObjectURL(link.href);
            },
        };
    },
    clear: async () => undefined,
};
