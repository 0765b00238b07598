import { execFile } from 'node:child_process';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { issueCodeContract } from '@lapel/domain/contracts/auth';
import { verifyPurchaseContract } from '@lapel/domain/contracts/subscription';
import { connectFunctionsEmulator } from 'firebase/functions';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { encodeFakeReceipt } from '../../dev/fakes/fakeReceipt';
import { RUN_DIRECTORY } from '../../dev/paths';
import { writeBackendSettings } from '../../dev/scripts/backendSettings';
import { SUPPORT_PORTS } from '../../dev/scripts/emulators';
import { startFirebaseCli } from '../../dev/scripts/firebaseCli';
import type { Cleanup } from '../../dev/scripts/runScript';
import { callContract, createSignedInClient } from '../../dev/testing/emulator/emulatorClient';
import { createTestEmail, createTestUser } from '../../dev/testing/emulator/emulatorUsers';
import { waitUntil } from '../../dev/testing/waitUntil';
import { MODEL_FILES } from '../src/features/vision/inference/modelFiles';

const runFile = promisify(execFile);

const PROJECT_DIRECTORY = join(RUN_DIRECTORY, 'production');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'functions');

const cleanups: Cleanup[] = [];
const logLines: string[] = [];

/** A second Functions emulator, on the next ports, that shares Auth and Firestore. */
async function startProductionBackend(): Promise<void> {
    const { hub, logging, eventarc, tasks } = SUPPORT_PORTS;
    const ports = { functions: EMULATOR_PORTS.functions, hub, logging, eventarc, tasks };
    const emulators = Object.fromEntries(
        Object.entries(ports).map(([name, port]) => [
            name,
            { host: LOOPBACK_HOST, port: port + 1 },
        ]),
    );
    await writeFile(
        join(PROJECT_DIRECTORY, 'firebase.json'),
        JSON.stringify({
            functions: { source: 'functions' },
            emulators: { ...emulators, ui: { enabled: false } },
        }),
    );
    await writeBackendSettings(OUTPUT_DIRECTORY, {});
    await startFirebaseCli(
        {
            directory: PROJECT_DIRECTORY,
            args: ['--only=functions'],
            onLine: (line) => logLines.push(line),
        },
        (cleanup) => cleanups.unshift(cleanup),
    );
}

async function createProductionClient() {
    const client = await createSignedInClient(await createTestUser());
    connectFunctionsEmulator(client.functions, LOOPBACK_HOST, EMULATOR_PORTS.functions + 1);
    return client;
}

beforeAll(async () => {
    await mkdir(PROJECT_DIRECTORY, { recursive: true });
    await runFile('npm', ['run', 'build', '--workspace=backend', '--', OUTPUT_DIRECTORY]);
    await startProductionBackend();
}, 180_000);

afterAll(async () => {
    for (const cleanup of cleanups) {
        await cleanup();
    }
});

it('copies every model file', async () => {
    const expected = Object.values(MODEL_FILES).map((file) => file.fileName);

    expect((await readdir(join(OUTPUT_DIRECTORY, 'models'))).sort()).toEqual(expected.sort());
});

it('loads no image, model or geography package at start', async () => {
    const script = "require('./index.js'); console.log(Object.keys(require.cache).join('\\n'))";

    const { stdout } = await runFile('node', ['--eval', script], { cwd: OUTPUT_DIRECTORY });

    expect(stdout).toContain('firebase-functions');
    expect(stdout.match(/sharp|onnxruntime|cities|koppen|tz-lookup/g)).toBeNull();
});

it('refuses the receipts of the fake store', async () => {
    const receipt = encodeFakeReceipt({
        transactionId: 'fake',
        productId: 'stylist_yearly',
        purchasedAt: 1,
        expiresAt: Number.MAX_SAFE_INTEGER,
    });

    const call = callContract(await createProductionClient(), verifyPurchaseContract, { receipt });

    await expect(call).rejects.toMatchObject({ reason: 'storeUnavailable' });
});

it('names a missing setting in its log', async () => {
    const input = { email: createTestEmail(), language: 'en' } as const;

    const call = callContract(await createProductionClient(), issueCodeContract, input);

    await expect(call).rejects.toMatchObject({ reason: 'internal' });
    await waitUntil(() => expect(logLines.join('\n')).toContain('Missing setting MAIL_FROM'));
});
