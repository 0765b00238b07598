import { AppError } from '@lapel/domain/core/errors';
import { createTransport } from 'nodemailer';

import { getSetting } from '../core/settings';
import type { Mailer } from '../features/auth/mailer';

/** Short enough that an unresponsive server is reported before the callable's deadline. */
const SMTP_TIMEOUT_MS = 7000;

/** nodemailer ignores every other option when it is given a URL, so they go in the query. */
function getConnectionUrl(): string {
    const url = getSetting('SMTP_URL');
    const query = ['connectionTimeout', 'greetingTimeout', 'socketTimeout']
        .filter((option) => !url.includes(`${option}=`))
        .map((option) => `${option}=${SMTP_TIMEOUT_MS}`)
        .join('&');
    return `${url}${url.includes('?') ? '&' : '?'}${query}`;
}

export const smtpMailer: Mailer = {
    async sendMail(mail) {
        const from = getSetting('MAIL_FROM');
        const transport = createTransport(getConnectionUrl());
        try {
            await transport.sendMail({ ...mail, from });
        } catch (error) {
            throw new AppError('mailUnavailable', `SMTP delivery failed: ${String(error)}`);
        }
    },
};
