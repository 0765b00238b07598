import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, SMTP_PORT } from '../emulatorSettings';
import { getMailPath } from '../paths';

export interface ReceivedMail {
    to: string;
    subject: string;
    text: string;
}

async function storeMail(stream: Readable, to: string): Promise<ReceivedMail> {
    const { subject = '', text = '' } = await simpleParser(stream);
    const mail = { to, subject, text };
    await mkdir(dirname(getMailPath(to)), { recursive: true });
    await writeFile(getMailPath(to), JSON.stringify(mail));
    return mail;
}

/** Stores each mail before accepting it, so that it can be read once `issueCode` returns. */
export async function startSmtpListener(
    onMail?: (mail: ReceivedMail) => void,
): Promise<SMTPServer> {
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, { envelope }, callback) {
            storeMail(stream, envelope.rcptTo[0]?.address ?? '').then((mail) => {
                onMail?.(mail);
                callback();
            }, callback);
        },
    });
    server.on('error', (error) => console.error(`[mail] ${error.message}`));
    await new Promise<void>((resolve) => server.listen(SMTP_PORT, LOOPBACK_HOST, resolve));
    return server;
}
