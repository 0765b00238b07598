import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

/** A problem that the developer can fix. It is printed as one line, without a stack. */
export class SetupError extends Error {}

function findExecutable(name: string): string | undefined {
    const paths = (process.env.PATH ?? '').split(delimiter).map((entry) => join(entry, name));
    return paths.find((path) => {
        try {
            accessSync(path, constants.X_OK);
            return true;
        } catch {
            return false;
        }
    });
}

export function assertEmulatorPrerequisites(): void {
    if (findExecutable('firebase') === undefined) {
        throw new SetupError('firebase is not on PATH. Run: npm install -g firebase-tools@14');
    }
    if (findExecutable('java') === undefined) {
        throw new SetupError('java is not on PATH. The Firestore emulator needs Java 17 or later.');
    }
}

/** Prefers the headless shell, which draws no browser window and so opens a page much faster. */
export function getChromiumPath(): string {
    const path =
        process.env.CHROMIUM_PATH ??
        findExecutable('chromium-headless-shell') ??
        findExecutable('chromium') ??
        findExecutable('chromium-browser') ??
        findExecutable('google-chrome');
    if (path === undefined) {
        throw new SetupError('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    return path;
}

function isPortFree(port: number, host: string): Promise<boolean> {
    return new Promise((resolve) => {
        const server = createServer();
        server.once('error', () => resolve(false));
        server.listen(port, host, () => server.close(() => resolve(true)));
    });
}

export async function assertPortsFree(ports: Record<string, number>, host: string): Promise<void> {
    for (const [name, port] of Object.entries(ports)) {
        if (!(await isPortFree(port, host))) {
            throw new SetupError(
                `Port ${port} (${name}) is in use. Stop that process, or shift every port with EXPO_PUBLIC_PORT_OFFSET.`,
            );
        }
    }
}
