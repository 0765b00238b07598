import type { Account } from '@lapel/domain/plans/plans';
import type { Usage } from '@lapel/domain/plans/usage';

export interface AccountSnapshot {
    account: Account;
    /** Null until the first counted call. */
    usage: Usage | null;
    /** A time that the server has reached. Unlike the phone's clock, the user cannot advance it. */
    serverTime: number;
}

/** Reads what only the server writes. Rejects with an `AppError`. */
export interface AccountReader {
    read(uid: string): Promise<AccountSnapshot>;
    readStylingNote(uid: string, outfitId: string): Promise<string | null>;
    /** Resolves with the text of every note, by outfit id. */
    listStylingNotes(uid: string): Promise<Record<string, string>>;
}
