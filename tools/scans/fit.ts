import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { findPileRegions } from '@lapel/backend/src/features/scans/matching/pileRegions';
import { decodePhoto } from '@lapel/backend/src/features/vision/decodePhoto';
import { createRandomGenerator } from '@lapel/domain/core/random';

import { readPhotoRows } from '../evaluate/support/photoData';
import { createPile, loadWardrobe } from '../evaluate/support/pileData';
import { fitMatchModel, labelRegions, type TrainingPile } from './fitMatchModel';

const MODEL_PATH = join(__dirname, '../../backend/src/features/scans/matching/matchModel.json');
const WARDROBE_COUNT = 5;
const PILES_PER_WARDROBE = 25;
/** Far from the evaluation's seeds. */
const SEED = 50_000;

/** Fits the scan's match model on piles made from the `train` rows, and overwrites its file. */
async function writeMatchModel([dataDirectory]: string[]): Promise<void> {
    if (!dataDirectory) {
        throw new Error('Usage: tsx tools/scans/fit.ts <data directory>');
    }
    const rows = readPhotoRows(dataDirectory).filter(({ split }) => split === 'train');
    const piles: TrainingPile[] = [];
    for (let wardrobeIndex = 0; wardrobeIndex < WARDROBE_COUNT; wardrobeIndex++) {
        const seed = SEED + wardrobeIndex * 100;
        const garments = await loadWardrobe(dataDirectory, rows, seed);
        const wardrobe = garments.map(({ id, signatures }) => ({ id, signatures }));
        for (let pileIndex = 0; pileIndex < PILES_PER_WARDROBE; pileIndex++) {
            const pile = await createPile(garments, seed + pileIndex);
            const layout = await findPileRegions((await decodePhoto(pile.jpeg)).image);
            piles.push({ wardrobe, regions: layout.regions, labels: labelRegions(pile, layout) });
        }
        console.error(`Rendered ${piles.length} of ${WARDROBE_COUNT * PILES_PER_WARDROBE} piles`);
    }
    await writeFile(MODEL_PATH, JSON.stringify(fitMatchModel(piles, createRandomGenerator(SEED))));
}

writeMatchModel(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
