import type { DocumentEntry, SyncServer } from '@lapel/app/src/services/SyncServer';
import { applyChange } from '@lapel/domain/sync/change';

interface UserRecords {
    revision: number;
    operationIds: Set<string>;
    entriesByPath: Map<string, DocumentEntry>;
}

/** An in-memory server for screen tests. The real one is tested against the emulator. */
export function createFakeSyncServer(): SyncServer {
    const recordsByUid = new Map<string, UserRecords>();

    function getRecords(uid: string): UserRecords {
        const records = recordsByUid.get(uid) ?? {
            revision: 0,
            operationIds: new Set(),
            entriesByPath: new Map(),
        };
        recordsByUid.set(uid, records);
        return records;
    }

    return {
        async push(uid, operation) {
            const records = getRecords(uid);
            const revision = records.operationIds.has(operation.id) ? null : ++records.revision;
            records.operationIds.add(operation.id);
            const paths = operation.changes.map((change) => {
                const path = `${change.collection}/${change.id}`;
                const changed = applyChange(records.entriesByPath.get(path)?.document, change);
                if (revision !== null && changed !== undefined) {
                    records.entriesByPath.set(path, {
                        collection: change.collection,
                        document: { ...changed, revision },
                    });
                }
                return path;
            });
            return {
                revision,
                entries: [...new Set(paths)].flatMap(
                    (path) => records.entriesByPath.get(path) ?? [],
                ),
            };
        },
        async pull(uid, cursor) {
            const { revision, entriesByPath } = getRecords(uid);
            return {
                cursor: revision,
                entries: [...entriesByPath.values()].filter(
                    (entry) => entry.document.revision > cursor,
                ),
            };
        },
    };
}
