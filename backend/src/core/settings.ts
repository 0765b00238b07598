const SETTING_DESCRIPTIONS = {
    SMTP_URL: 'the SMTP server, such as smtps://user:password@mail.example.com',
    MAIL_FROM: 'the sender of sign-in codes, such as "Lapel <hello@example.com>"',
    SIGN_IN_CODE_SECRET: 'a random key for hashing sign-in codes',
    WEATHER_API_URL: 'the address of an Open-Meteo server',
};
export type SettingName = keyof typeof SETTING_DESCRIPTIONS;

export function getOptionalSetting(name: SettingName): string | null {
    return process.env[name]?.trim() || null;
}

/**
 * Call it while handling a request, not at module load: a secret is absent during deployment and
 * in every function that does not list it in `runtime.secrets`.
 */
export function getSetting(name: SettingName): string {
    const value = getOptionalSetting(name);
    if (value === null) {
        throw new Error(`Missing setting ${name}: expected ${SETTING_DESCRIPTIONS[name]}`);
    }
    return value;
}
