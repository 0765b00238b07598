import { SetupError } from './prerequisites';

export type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

const INTERRUPTED_EXIT_CODE = 130;

/** Runs `main`, then its cleanups in reverse order, also after an error or Ctrl-C. */
export async function runScript(main: (addCleanup: AddCleanup) => Promise<number>): Promise<void> {
    const cleanups: Cleanup[] = [];
    const interruption = new Promise<number>((resolve) => {
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
            process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
        }
    });
    const reportError = (error: unknown): number => {
        console.error(error instanceof SetupError ? error.message : error);
        return 1;
    };

    const completion = main((cleanup) => cleanups.push(cleanup));
    const exitCode = await Promise.race([completion, interruption]).catch(reportError);
    // An interrupted `main` can still add cleanups, so take them one at a time.
    for (let cleanup = cleanups.pop(); cleanup !== undefined; cleanup = cleanups.pop()) {
        await Promise.resolve().then(cleanup).catch(reportError);
    }
    process.exit(exitCode);
}
