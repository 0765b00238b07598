import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FileStorage } from '@lapel/app/src/services/FileStorage';
import type { MediaStore } from '@lapel/app/src/services/MediaStore';
import { AppError } from '@lapel/domain/core/errors';
import type { Media } from '@lapel/domain/photos/garmentPhoto';
import { parseImageFileName } from '@lapel/domain/photos/imageFile';

export interface FakeMediaStore extends MediaStore {
    mediaByKey: Map<string, Media>;
    /** While true, every call fails as if the server could not be reached. */
    setIsFailing(isFailing: boolean): void;
}

/** Keeps images in memory, and also as files in `directory` where one is given. */
export function createFakeMediaStore(fileStorage: FileStorage, directory?: string): FakeMediaStore {
    const mediaByKey = new Map<string, Media>();
    let isFailing = false;

    function assertReachable(): void {
        if (isFailing) {
            throw new AppError('offline', 'The fake MediaStore is set to fail');
        }
    }

    return {
        mediaByKey,
        setIsFailing(value) {
            isFailing = value;
        },
        async put(localUri) {
            assertReachable();
            const { key, format } = parseImageFileName(localUri);
            const base64 = await fileStorage.readBase64(localUri);
            mediaByKey.set(key, { contentType: `image/${format}`, base64 });
            if (directory !== undefined) {
                writeFileSync(join(directory, key), base64, 'base64');
            }
            return key;
        },
        async get(key) {
            assertReachable();
            const media = mediaByKey.get(key);
            if (media === undefined) {
                throw new AppError('photoMissing', `No media has the key ${key}`);
            }
            return `data:${media.contentType};base64,${media.base64}`;
        },
        async remove(key) {
            assertReachable();
            mediaByKey.delete(key);
            if (directory !== undefined) {
                rmSync(join(directory, key), { force: true });
            }
        },
    };
}
