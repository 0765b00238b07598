import Storage from 'expo-sqlite/kv-store';

import { sqliteStorage } from './sqliteStorage';

jest.mock('expo-sqlite/kv-store', () => ({ setItem: jest.fn() }));

it('keeps the newer value when the older write is slower', async () => {
    let storedValue;
    jest.mocked(Storage.setItem).mockImplementation(async (_key, value) => {
        await new Promise((resolve) => setTimeout(resolve, value === 'older' ? 10 : 0));
        storedValue = value;
    });

    await Promise.all([
        sqliteStorage.setItem('key', 'older'),
        sqliteStorage.setItem('key', 'newer'),
    ]);

    expect(storedValue).toBe('newer');
});

it('writes again after a failed write', async () => {
    jest.mocked(Storage.setItem).mockRejectedValueOnce(new Error('disk full'));
    await expect(sqliteStorage.setItem('key', 'first')).rejects.toThrow('disk full');

    await expect(sqliteStorage.setItem('key', 'second')).resolves.toBeUndefined();
});
