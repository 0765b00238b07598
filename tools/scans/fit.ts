import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { findPileRegions } from '@lapel/backend/src/features/scans/matching/pileRegions';
import { decodePhoto } from '@lapel/backend/src/features/vision/decodePhoto';
import { createRandomGenerator } from '@lapel/domain/core/random';
import { z } from 'zod';

import { readPhotoRows } from '../evaluate/support/photoData';
import { createPile, loadWardrobe } from '../evaluate/support/pileData';
import { fitMatchModel, labelRegions, type TrainingPile } from './fitMatchModel';

const MODEL_PATH = join(__dirname, '../../backend/src/features/scans/matching/matchModel.json');
const PILES_PER_WARDROBE = 25;
/** Far from the evaluation's seeds. */
const SEED = 50_000;

const USAGE = 'Usage: tsx tools/scans/fit.ts <data directory> [--wardrobes count] [--output file]';

function parseOptions(): { dataDirectory: string; wardrobeCount: number; outputPath: string } {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: {
            wardrobes: { type: 'string', default: '5' },
            output: { type: 'string', default: MODEL_PATH },
        },
    });
    const [dataDirectory] = positionals;
    const { data: wardrobeCount } = z.coerce.number().int().min(1).safeParse(values.wardrobes);
    if (!dataDirectory || !wardrobeCount) {
        throw new Error(USAGE);
    }
    return { dataDirectory, wardrobeCount, outputPath: values.output };
}

/** Fits the scan's match model on piles made from the `train` rows. */
async function writeMatchModel(): Promise<void> {
    const { dataDirectory, wardrobeCount, outputPath } = parseOptions();
    const rows = readPhotoRows(dataDirectory).filter(({ split }) => split === 'train');
    const piles: TrainingPile[] = [];
    for (let wardrobeIndex = 0; wardrobeIndex < wardrobeCount; wardrobeIndex++) {
        const seed = SEED + wardrobeIndex * 100;
        const garments = await loadWardrobe(dataDirectory, rows, seed);
        const wardrobe = garments.map(({ id, signatures }) => ({ id, signatures }));
        for (let pileIndex = 0; pileIndex < PILES_PER_WARDROBE; pileIndex++) {
            const pile = await createPile(garments, seed + pileIndex);
            const layout = await findPileRegions((await decodePhoto(pile.jpeg)).image);
            piles.push({ wardrobe, regions: layout.regions, labels: labelRegions(pile, layout) });
        }
        console.error(`Rendered ${piles.length} of ${wardrobeCount * PILES_PER_WARDROBE} piles`);
    }
    await writeFile(outputPath, JSON.stringify(fitMatchModel(piles, createRandomGenerator(SEED))));
}

writeMatchModel().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
