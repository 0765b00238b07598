import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { decodePhoto } from '@lapel/backend/src/features/vision/decodePhoto';
import { analysePhotos } from '@lapel/backend/src/features/vision/photoAnalysis';
import { AppError } from '@lapel/domain/core/errors';

import { sourceModelRuntime } from '../../../dev/testing/modelRuntime';
import type { PhotoRow } from './photoData';
import type { PhotoResult } from './photoScores';

export interface PhotoJob {
    dataDirectory: string;
    row: PhotoRow;
}

async function analyseRow({ dataDirectory, row }: PhotoJob): Promise<PhotoResult> {
    try {
        const photo = await decodePhoto(await readFile(join(dataDirectory, row.file)));
        const { attributes, views } = await analysePhotos(sourceModelRuntime, [photo]);
        return { row, attributes, isMaskDoubtful: views.some((view) => view.isDoubtful) };
    } catch (error) {
        if (!(error instanceof AppError)) {
            throw error;
        }
        console.error(`${row.file} was refused: ${error.message}`);
        return { row, attributes: null, isMaskDoubtful: false };
    }
}

process.on('message', async (job: PhotoJob) => process.send?.(await analyseRow(job)));
