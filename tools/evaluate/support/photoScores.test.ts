import type { GarmentAttributes } from '@lapel/backend/src/features/vision/attributes/garmentAttributes';

import type { PhotoRow } from './photoData';
import { type PhotoResult, scorePhotoResults } from './photoScores';

const JEANS: GarmentAttributes = {
    type: 'jeans',
    typeCandidates: [],
    category: 'bottom',
    colours: ['denim', 'white'],
    pattern: 'solid',
    material: 'denim',
    care: [],
    fit: 'regular',
    occasions: [],
    estimatedFields: [],
};

function buildResult(
    row: Partial<PhotoRow>,
    attributes: GarmentAttributes | null = JEANS,
): PhotoResult {
    const unlabelled = { label: '', category: '', main_colour: '', pattern: '' };
    return {
        row: { file: 'a.jpg', split: 'test', ...unlabelled, ...row },
        attributes,
        isMaskDoubtful: false,
    };
}

describe('scorePhotoResults', () => {
    it("compares a garment type by the data set's label", () => {
        const results = [buildResult({ label: 'Pants' }), buildResult({ label: 'Shorts' })];

        expect(scorePhotoResults(results).typeAccuracy).toBe(0.5);
    });

    it('scores only the family of the main colour, on labelled rows', () => {
        const results = ['blue', 'white', ''].map((colour) => buildResult({ main_colour: colour }));

        expect(scorePhotoResults(results).colourAccuracy).toBe(0.5);
    });

    it('counts a refused photo as wrong', () => {
        expect(
            scorePhotoResults([buildResult({ category: 'bottom' }, null)]).categoryAccuracy,
        ).toBe(0);
    });
});
