import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

import { smtpMailer } from './smtpMailer';

const MAIL = { to: 'ana@example.com', subject: 'Code', text: '123456', html: '<p>123456</p>' };

const refusingServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unavailable')),
});

beforeAll(() => new Promise<void>((resolve) => refusingServer.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise<void>((resolve) => refusingServer.close(resolve)));
beforeEach(() => {
    process.env.SMTP_URL = `smtp://127.0.0.1:${(refusingServer.server.address() as AddressInfo).port}`;
    process.env.MAIL_FROM = 'hello@example.com';
});

it('reports a refusal by the server as mailUnavailable', async () => {
    await expect(smtpMailer.sendMail(MAIL)).rejects.toMatchObject({
        reason: 'mailUnavailable',
        message: expect.stringContaining('Mailbox unavailable'),
    });
});

it.each(['SMTP_URL', 'MAIL_FROM'])('names the setting %s when it is blank', async (name) => {
    process.env[name] = ' ';

    await expect(smtpMailer.sendMail(MAIL)).rejects.toThrow(`Missing setting ${name}`);
});
