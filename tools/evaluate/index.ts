import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { listCommands } from '../listCommands';

interface Evaluation {
    runEvaluation(dataPath: string): Promise<object>;
}

async function runCommand([name = '', path]: string[]): Promise<void> {
    const names = listCommands(__dirname);
    if (!names.includes(name) || path === undefined) {
        throw new Error(`Usage: npm run -s evaluate -- <${names.join('|')}> <path>`);
    }
    const dataPath = resolve(process.env.INIT_CWD ?? '.', path);
    if (!existsSync(dataPath)) {
        throw new Error(`Data path does not exist: ${dataPath}`);
    }
    const evaluation: Evaluation = await import(`./${name}.ts`);
    console.log(JSON.stringify(await evaluation.runEvaluation(dataPath)));
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
