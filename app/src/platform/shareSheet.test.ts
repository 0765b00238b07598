import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareChunks(fileName: string, chunks: number[][]): Promise<File> {
    const file = shareSheet.createZipFile(fileName);
    chunks.forEach((chunk) => file.append(Uint8Array.from(chunk)));
    await file.share();
    return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('share sheet', () => {
    it('shares a file that holds the latest chunks, in order', async () => {
        await shareChunks('lapel.zip', [[9, 9, 9, 9]]);

        const sharedFile = await shareChunks('lapel.zip', [[1, 2], [3]]);

        expect([...(await sharedFile.bytes())]).toEqual([1, 2, 3]);
    });

    it('deletes the file of an earlier export', async () => {
        const earlierFile = await shareChunks('earlier.zip', [[1]]);

        await shareChunks('later.zip', [[2]]);

        expect(earlierFile.exists).toBe(false);
    });

    it('deletes the shared file on clear', async () => {
        const sharedFile = await shareChunks('lapel.zip', [[1]]);

        await shareSheet.clear();

        expect(sharedFile.exists).toBe(false);
    });
});
