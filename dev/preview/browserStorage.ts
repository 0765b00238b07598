import type { KeyValueStorage } from '@lapel/app/src/services/KeyValueStorage';
import { del, get, set } from 'idb-keyval';

export const browserStorage: KeyValueStorage = {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
};
