import { readFile } from 'node:fs/promises';

import { CODE_LENGTH } from '@lapel/domain/contracts/auth';

import { getMailPath } from '../../paths';
import type { ReceivedMail } from '../../scripts/smtpListener';

/** The mail is there as soon as `issueCode` has returned. */
export async function readLatestMail(email: string): Promise<ReceivedMail> {
    return JSON.parse(await readFile(getMailPath(email), 'utf8'));
}

export async function readLatestCode(email: string): Promise<string> {
    const { text } = await readLatestMail(email);
    const code = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(text)?.[0];
    if (code === undefined) {
        throw new Error(`The latest mail to ${email} has no code`);
    }
    return code;
}
