import type { FileSharer } from '@lapel/app/src/services/FileSharer';

export interface FakeFileSharer extends FileSharer {
    sharedFiles: Map<string, string>;
}

export function createFakeFileSharer(): FakeFileSharer {
    const sharedFiles = new Map<string, string>();
    return {
        sharedFiles,
        shareJson: async (fileName, json) => void sharedFiles.set(fileName, json),
        clear: async () => sharedFiles.clear(),
    };
}
