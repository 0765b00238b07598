import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile(): File {
    return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('share sheet', () => {
    it('shares a file that holds the latest JSON', async () => {
        await shareSheet.shareJson('lapel.json', '{"version":1}');
        await shareSheet.shareJson('lapel.json', '{"version":2}');

        expect(await getSharedFile().text()).toBe('{"version":2}');
    });

    it('deletes the shared file on clear', async () => {
        await shareSheet.shareJson('lapel.json', '{}');

        await shareSheet.clear();

        expect(getSharedFile().exists).toBe(false);
    });
});
