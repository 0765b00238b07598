import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const STOP_TIMEOUT_MS = 60_000;

const TOOL_ENVIRONMENT = {
    METADATA_SERVER_DETECTION: 'none',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    NO_UPDATE_NOTIFIER: '1',
    BROWSER: 'none',
};

export interface ChildOptions {
    directory: string;
    environment?: Record<string, string>;
    /** Receives standard output and standard error. Without it the child shares the terminal. */
    onLine?: (line: string) => void;
}

export interface Child {
    exitCode: Promise<number>;
    /** Interrupts the child and waits for it to exit. */
    stop: () => Promise<void>;
}

/**
 * The child gets its own process group, so that Ctrl-C reaches it once, through `stop`. A second
 * SIGINT would make the Firebase CLI exit without exporting its data.
 */
export function startChild(command: string, args: string[], options: ChildOptions): Child {
    const { directory, environment, onLine } = options;
    const output = onLine === undefined ? 'inherit' : 'pipe';
    const child = spawn(command, args, {
        cwd: directory,
        env: { ...process.env, ...TOOL_ENVIRONMENT, ...environment },
        stdio: ['ignore', output, output],
        detached: true,
    });
    for (const input of [child.stdout, child.stderr]) {
        if (input !== null && onLine !== undefined) {
            createInterface({ input }).on('line', onLine);
        }
    }
    const exitCode = new Promise<number>((resolve, reject) => {
        child.once('error', reject);
        child.once('exit', (code) => resolve(code ?? 1));
    });

    function signalGroup(signal: NodeJS.Signals): void {
        try {
            if (child.pid !== undefined) {
                process.kill(-child.pid, signal);
            }
        } catch {
            // Every process of the group has exited.
        }
    }

    // The Firebase CLI leaves a process behind if it exits while reloading the backend.
    child.once('exit', () => signalGroup('SIGKILL'));

    return {
        exitCode,
        async stop() {
            if (child.exitCode !== null || child.signalCode !== null) {
                return;
            }
            signalGroup('SIGINT');
            const timer = setTimeout(() => signalGroup('SIGKILL'), STOP_TIMEOUT_MS);
            await exitCode.finally(() => clearTimeout(timer));
        },
    };
}
