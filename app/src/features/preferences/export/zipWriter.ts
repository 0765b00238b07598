import { Zip, ZipDeflate } from 'fflate';

export interface ZipWriter {
    addFile(path: string, bytes: Uint8Array, options: { isCompressible: boolean }): void;
    finish(): void;
}

/** Hands each file to `appendBytes` as it is added, so that the archive is never in memory. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => void): ZipWriter {
    const zip = new Zip((error, bytes) => {
        if (error) {
            throw error;
        }
        appendBytes(bytes);
    });
    return {
        addFile(path, bytes, { isCompressible }) {
            // Level 0 in place of a stored entry, which Java's ZipInputStream refuses when streamed.
            const file = new ZipDeflate(path, { level: isCompressible ? 1 : 0 });
            zip.add(file);
            file.push(bytes, true);
        },
        finish: () => zip.end(),
    };
}
