import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const SUPPORT_FILE_PATTERN = /^index\.ts$|\.test\.ts$/;

/** Each TypeScript file in `directory` is a command named after it. */
export function listCommands(directory: string): string[] {
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.ts') && !SUPPORT_FILE_PATTERN.test(fileName))
        .map((fileName) => basename(fileName, '.ts'));
}
