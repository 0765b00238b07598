import { CODE_LIFETIME_MS } from '@lapel/domain/contracts/auth';
import { MINUTE_MS } from '@lapel/domain/core/dates';
import type { Language } from '@lapel/domain/core/language';

import type { Mail } from './mailer';

interface CodeMailText {
    subject: (code: string) => string;
    instruction: string;
    expiry: string;
    warning: string;
}

const MINUTE_COUNT = CODE_LIFETIME_MS / MINUTE_MS;

const CODE_MAIL_TEXTS: Record<Language, CodeMailText> = {
    en: {
        subject: (code) => `${code} is your Lapel code`,
        instruction: 'Enter this code in Lapel to sign in:',
        expiry: `It works once, within the next ${MINUTE_COUNT} minutes.`,
        warning:
            'Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.',
    },
    fr: {
        subject: (code) => `${code} est votre code Lapel`,
        instruction: 'Saisissez ce code dans Lapel pour vous connecter\u00a0:',
        expiry: `Il est valable une seule fois, pendant ${MINUTE_COUNT} minutes.`,
        warning: 'Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
    },
    es: {
        subject: (code) => `${code} es tu código de Lapel`,
        instruction: 'Introduce este código en Lapel para iniciar sesión:',
        expiry: `Solo sirve una vez y caduca en ${MINUTE_COUNT} minutos.`,
        warning: 'No lo compartas con nadie. Si no lo has pedido, puedes ignorar este correo.',
    },
    de: {
        subject: (code) => `${code} ist dein Lapel-Code`,
        instruction: 'Gib diesen Code in Lapel ein, um dich anzumelden:',
        expiry: `Er ist ${MINUTE_COUNT} Minuten lang gültig und funktioniert nur einmal.`,
        warning:
            'Gib ihn nicht weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
    },
    it: {
        subject: (code) => `${code} è il tuo codice Lapel`,
        instruction: 'Inserisci questo codice in Lapel per accedere:',
        expiry: `È valido una sola volta, per ${MINUTE_COUNT} minuti.`,
        warning:
            'Non condividerlo con nessuno. Se non l’hai richiesto, puoi ignorare questa e-mail.',
    },
};

export function createCodeMail(to: string, code: string, language: Language): Mail {
    const { subject, instruction, expiry, warning } = CODE_MAIL_TEXTS[language];
    return {
        to,
        subject: subject(code),
        text: [instruction, code, `${expiry} ${warning}`].join('\n\n'),
        html: `<div lang="${language}" style="max-width:440px;margin:auto;padding:24px;font:16px/1.5 sans-serif">
<h1 style="font-size:22px">Lapel</h1>
<p>${instruction}</p>
<p style="font-size:34px;font-weight:700;letter-spacing:6px">${code}</p>
<p>${expiry} ${warning}</p>
</div>`,
    };
}
