import Storage from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from '../services/KeyValueStorage';

/** AsyncStorage cannot read a value over 2 MB on Android; SQLite can. */
export const sqliteStorage: KeyValueStorage = {
    getItem: (key) => Storage.getItem(key),
    setItem: (key, value) => Storage.setItem(key, value),
    removeItem: (key) => Storage.removeItem(key),
};
