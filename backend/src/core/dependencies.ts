import type { Firestore } from 'firebase-admin/firestore';

/** What every callable needs. A feature extends it with its own adapters. */
export interface CoreDependencies {
    firestore: Firestore;
    /** Returns milliseconds since the Unix epoch. */
    getNow: () => number;
}
