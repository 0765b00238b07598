/** Image files that outlive a restart. Callers keep file names, since iOS moves the directory. */
export interface FileStorage {
    /** Valid until the app closes. It ends with `fileName`. */
    getUri(fileName: string): string;
    /** Moves a temporary file, or decodes a `data:` URL, into storage. Resolves with its size. */
    saveFile(sourceUri: string, fileName: string): Promise<number>;
    /** Reads a temporary file from the camera or the picker. */
    readBytes(sourceUri: string): Promise<Uint8Array>;
    /** Reads a stored file by the result of `getUri`. */
    readBase64(uri: string): Promise<string>;
    listFileNames(): Promise<string[]>;
    /** Does nothing if the file is absent. */
    removeFile(fileName: string): Promise<void>;
}
