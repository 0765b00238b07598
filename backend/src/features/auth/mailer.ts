export interface Mail {
    to: string;
    subject: string;
    text: string;
    html: string;
}

export interface Mailer {
    /** Rejects with `mailUnavailable` unless the mail server accepts `mail`. */
    sendMail(mail: Mail): Promise<void>;
}
