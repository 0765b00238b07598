/** A file that is written in chunks, so that it need not fit in memory. */
export interface SharedFile {
    /** Throws `storageFailed` if the phone's storage is full. */
    append(bytes: Uint8Array): void;
    /** Hands the file to another app through the share sheet. */
    share(): Promise<void>;
}

export interface FileSharer {
    /** Replaces the previous file. */
    createZipFile(fileName: string): SharedFile;
    /** Deletes the copy that sharing left on the phone. */
    clear(): Promise<void>;
}
