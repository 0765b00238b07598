/** Hands a file to another app through the share sheet. */
export interface FileSharer {
    shareJson(fileName: string, json: string): Promise<void>;
    /** Deletes the copies that sharing left on the phone. */
    clear(): Promise<void>;
}
