import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ID } from '../emulatorSettings';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const DEV_STRINGS = [
    PROJECT_ID,
    TEST_PASSWORD,
    ...Object.values(TEST_LOGINS).map((login) => login.email),
];

function isDevSource(sourcePath: string): boolean {
    return !sourcePath.includes('node_modules/') && /(^|\/)(dev|e2e|tools)\//.test(sourcePath);
}

/** Lists the dev modules in a bundle's source map and the test logins in its content. */
export function findDevCode(content: Buffer, sourcePaths: string[]): string[] {
    return [
        ...sourcePaths.filter(isDevSource),
        ...DEV_STRINGS.filter((text) => content.includes(text)),
    ];
}

export interface BundleReport {
    byteCount: number;
    devCode: string[];
}

/** `exportDirectory` is the output of `expo export --source-maps`. */
export function inspectBundle(exportDirectory: string, platform: string): BundleReport {
    const directory = join(exportDirectory, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => /\.(hbc|js)$/.test(name));
    if (fileName === undefined) {
        throw new Error(`${directory} has no bundle`);
    }
    const content = readFileSync(join(directory, fileName));
    const { sources } = JSON.parse(readFileSync(join(directory, `${fileName}.map`), 'utf8'));
    return { byteCount: content.length, devCode: findDevCode(content, sources) };
}
