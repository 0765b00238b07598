import { type Colour, getColourLab } from '@lapel/domain/garments/colours';

import { chooseColours } from './colourChoice';

function buildClusters(shares: Partial<Record<Colour, number>>) {
    return Object.entries(shares).map(([colour, share]) => ({
        lab: getColourLab(colour as Colour),
        share,
    }));
}

describe('chooseColours', () => {
    it('names the nearest shade of the main family', () => {
        expect(chooseColours('red', 'solid', buildClusters({ burgundy: 1 }))).toEqual(['burgundy']);
    });

    it('does not name the shadows of a solid garment', () => {
        const clusters = buildClusters({ white: 0.7, charcoal: 0.3 });

        expect(chooseColours('white', 'solid', clusters)).toEqual(['white']);
    });

    it('does not name the blur between two stripes', () => {
        const clusters = buildClusters({ black: 0.4, white: 0.35, grey: 0.25 });

        expect(chooseColours('black', 'striped', clusters)).toEqual(['black', 'white']);
    });

    it('ignores a small logo', () => {
        const clusters = buildClusters({ navy: 0.95, yellow: 0.05 });

        expect(chooseColours('navy', 'graphic', clusters)).toEqual(['navy']);
    });
});
