/** The signed-in user's images on the server. */
export interface MediaStore {
    /** Resolves with the key: the file's name without its extension, so that a retry overwrites. */
    put(localUri: string): Promise<string>;
    /** Resolves with a URL of the image, or rejects with `photoMissing`. */
    get(key: string): Promise<string>;
    /** Also deletes the descriptor that the server derived. Does nothing if the key is absent. */
    remove(key: string): Promise<void>;
}
