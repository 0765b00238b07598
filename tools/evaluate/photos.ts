import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { readPhotoRows } from './support/photoData';
import { type PhotoResult, scorePhotoResults } from './support/photoScores';
import type { PhotoJob } from './support/photoWorker';

const MAX_WORKER_COUNT = 4;
const PROGRESS_INTERVAL = 50;

/** Feeds one child process from the shared `queue` until the queue is empty. */
function runWorker(queue: PhotoJob[], onResult: (result: PhotoResult) => void): Promise<void> {
    const worker = fork(join(__dirname, 'support/photoWorker.ts'));
    const sendNextJob = (): void => {
        const job = queue.shift();
        if (job) {
            worker.send(job);
        } else {
            worker.disconnect();
        }
    };
    return new Promise((resolve, reject) => {
        worker.on('message', (result: PhotoResult) => {
            onResult(result);
            sendNextJob();
        });
        worker.on('exit', (exitCode) => {
            if (exitCode === 0) {
                resolve();
            } else {
                queue.length = 0;
                reject(new Error(`A photo worker exited with code ${exitCode}`));
            }
        });
        sendNextJob();
    });
}

/** Runs the production analysis on each photo in labels.csv whose split is not `train`. */
export async function runEvaluation(dataDirectory: string): Promise<object> {
    const rows = readPhotoRows(dataDirectory).filter(({ split }) => split !== 'train');
    const queue = rows.map((row) => ({ dataDirectory, row }));
    const results: PhotoResult[] = [];
    const recordResult = (result: PhotoResult): void => {
        if (results.push(result) % PROGRESS_INTERVAL === 0) {
            console.error(`Analysed ${results.length} of ${rows.length} photos`);
        }
    };
    const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT, rows.length);
    await Promise.all(Array.from({ length: workerCount }, () => runWorker(queue, recordResult)));
    return scorePhotoResults(results);
}
