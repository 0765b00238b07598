import type { FileSharer } from '@lapel/app/src/services/FileSharer';

export interface FakeFileSharer extends FileSharer {
    sharedFiles: Map<string, Uint8Array>;
}

export function createFakeFileSharer(): FakeFileSharer {
    const sharedFiles = new Map<string, Uint8Array>();
    return {
        sharedFiles,
        createZipFile(fileName) {
            const chunks: Uint8Array[] = [];
            return {
                append: (bytes) => void chunks.push(bytes),
                share: async () => void sharedFiles.set(fileName, Buffer.concat(chunks)),
            };
        },
        clear: async () => sharedFiles.clear(),
    };
}
