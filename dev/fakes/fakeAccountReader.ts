import type { AccountReader } from '@lapel/app/src/services/AccountReader';
import { type Account, accountSchema } from '@lapel/domain/plans/plans';
import { getCurrentUsage, type Usage } from '@lapel/domain/plans/usage';

/** The app sees a change at its next read: on start, on reconnect or on `refreshAccount`. */
export interface FakeAccountReader extends AccountReader {
    setAccount(fields: Partial<Account>): void;
    setUsage(fields: Partial<Usage>): void;
    setServerTime(timestamp: number): void;
    setStylingNote(outfitId: string, text: string): void;
}

export function createFakeAccountReader(
    initialServerTime: number,
    timeZone: string,
): FakeAccountReader {
    let account = accountSchema.parse({});
    let usage: Usage | null = null;
    let serverTime = initialServerTime;
    const notesByOutfitId = new Map<string, string>();
    return {
        read: async () => ({ account, usage, serverTime }),
        readStylingNote: async (_uid, outfitId) => notesByOutfitId.get(outfitId) ?? null,
        listStylingNotes: async () => Object.fromEntries(notesByOutfitId),
        setStylingNote: (outfitId, text) => void notesByOutfitId.set(outfitId, text),
        setAccount(fields) {
            account = { ...account, ...fields };
        },
        setUsage(fields) {
            usage = { ...getCurrentUsage(usage, serverTime, timeZone), ...fields };
        },
        setServerTime(timestamp) {
            serverTime = timestamp;
        },
    };
}
