import Storage from 'expo-sqlite/kv-store';
import pLimit from 'p-limit';

import type { KeyValueStorage } from '../services/KeyValueStorage';

/** expo-sqlite runs calls on several threads, so an older write could replace a newer one. */
const runInOrder = pLimit(1);

/** AsyncStorage cannot read a value over 2 MB on Android; SQLite can. */
export const sqliteStorage: KeyValueStorage = {
    getItem: (key) => runInOrder(() => Storage.getItem(key)),
    setItem: (key, value) => runInOrder(() => Storage.setItem(key, value)),
    removeItem: (key) => runInOrder(() => Storage.removeItem(key)),
};
