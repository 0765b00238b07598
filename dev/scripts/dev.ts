import { watchFile } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { getOptionalSetting } from '@lapel/backend/src/core/settings';

import {
    EMULATOR_PORTS,
    LOOPBACK_HOST,
    METRO_PORT,
    PREVIEW_PORT,
    PREVIEW_URL,
    SMTP_PORT,
} from '../emulatorSettings';
import { DATA_DIRECTORY, REPOSITORY_DIRECTORY } from '../paths';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { buildDevelopmentBackend, watchDevelopmentBackend } from './backendBuild';
import { type Child, startChild } from './childProcess';
import { copyRules, RULES_PATH, startEmulators, SUPPORT_PORTS } from './emulators';
import { assertEmulatorPrerequisites, assertPortsFree, SetupError } from './prerequisites';
import { type AddCleanup, runScript } from './runScript';
import { seedAccounts } from './seedAccounts';
import { startSmtpListener } from './smtpListener';

/** Lines that the Functions emulator prints for every call. */
const ROUTINE_LINE_PATTERN = /Beginning execution|Finished "|Callable request verification passed/;

function getLanAddress(): string {
    const address = Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
    if (address === undefined) {
        throw new SetupError('--lan needs a network address, and this computer has none.');
    }
    return address;
}

function createLinePrinter(label: string): (line: string) => void {
    return (line) => {
        if (line.trim() !== '' && !ROUTINE_LINE_PATTERN.test(line)) {
            console.log(`[${label}] ${line}`);
        }
    };
}

function startMetro(project: 'phone' | 'preview', args: string[], emulatorHost: string): Child {
    const printLine = createLinePrinter(project);
    const metro = startChild('expo', ['start', ...args], {
        directory: join(REPOSITORY_DIRECTORY, 'dev', project),
        environment: {
            EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
            REACT_NATIVE_PACKAGER_HOSTNAME: emulatorHost,
        },
        onLine: printLine,
    });
    void metro.exitCode.then((code) => {
        if (code !== 0) {
            printLine(`Metro exited with code ${code}. The other servers keep running.`);
        }
    });
    return metro;
}

function printSummary(phoneHost: string): void {
    const emulatorAddresses = Object.entries(EMULATOR_PORTS).map(
        ([name, port]) => `${name} ${phoneHost}:${port}`,
    );
    console.log(`
Lapel is running. Ctrl-C stops it and keeps its data.

  Browser preview     ${PREVIEW_URL}
  Development client  http://${phoneHost}:${METRO_PORT}${phoneHost === LOOPBACK_HOST ? '  (on a real phone: npm run dev -- --lan)' : ''}
  Emulators           ${emulatorAddresses.join(', ')}
  Full wardrobe       ${TEST_LOGINS.demo.email} / ${TEST_PASSWORD}
  Empty wardrobe      ${TEST_LOGINS.empty.email} / ${TEST_PASSWORD}
  Sign-in codes       printed here
`);
}

async function runDevelopment(addCleanup: AddCleanup): Promise<number> {
    const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan === true;
    const phoneHost = isLan ? getLanAddress() : LOOPBACK_HOST;
    const listenHost = isLan ? '0.0.0.0' : LOOPBACK_HOST;
    assertEmulatorPrerequisites();
    const serverPorts = { smtp: SMTP_PORT, metro: METRO_PORT, preview: PREVIEW_PORT };
    await assertPortsFree({ ...EMULATOR_PORTS, ...SUPPORT_PORTS, ...serverPorts }, listenHost);

    const weatherUrl = getOptionalSetting('WEATHER_API_URL');
    await buildDevelopmentBackend(weatherUrl === null ? {} : { WEATHER_API_URL: weatherUrl });
    addCleanup(await watchDevelopmentBackend());
    watchFile(RULES_PATH, { interval: 1000 }, () => void copyRules().catch(console.error));
    await startSmtpListener(({ to, subject }) => console.log(`[mail] To ${to}: ${subject}`));

    const phoneArgs = ['--dev-client', isLan ? '--lan' : '--localhost', `--port=${METRO_PORT}`];
    const previewArgs = ['--web', '--localhost', `--port=${PREVIEW_PORT}`];
    addCleanup(startMetro('phone', phoneArgs, phoneHost).stop);
    addCleanup(startMetro('preview', previewArgs, LOOPBACK_HOST).stop);

    const emulators = await startEmulators(
        { host: listenHost, dataDirectory: DATA_DIRECTORY, onLine: createLinePrinter('firebase') },
        addCleanup,
    );
    await seedAccounts();
    printSummary(phoneHost);
    return emulators.exitCode;
}

void runScript(runDevelopment);
