import type { GarmentAppearance } from '@lapel/domain/illustrations/renderGarmentSvg';
import { render, screen } from '@testing-library/react-native';

import { GarmentIllustration } from './GarmentIllustration';

const SHIRT: GarmentAppearance = {
    type: 'shirt',
    colours: ['blue', 'white'],
    pattern: 'striped',
    material: 'cotton',
};

describe('GarmentIllustration', () => {
    it('gives each copy of a garment its own gradient', async () => {
        await render(
            <>
                <GarmentIllustration garment={SHIRT} />
                <GarmentIllustration garment={SHIRT} />
            </>,
        );

        const gradientIds = JSON.stringify(screen.toJSON()).match(/garment\w+-fabric/g);
        expect(new Set(gradientIds).size).toBe(2);
    });

    it('redraws when the colour changes', async () => {
        await render(<GarmentIllustration garment={SHIRT} />);
        const blueTree = JSON.stringify(screen.toJSON());

        await screen.rerender(
            <GarmentIllustration garment={{ ...SHIRT, colours: ['red', 'white'] }} />,
        );

        expect(JSON.stringify(screen.toJSON())).not.toBe(blueTree);
    });
});
