import { getColourFamily } from '@lapel/domain/garments/colours';
import sharp from 'sharp';

import {
    renderGarmentPhoto,
    renderLabelPhoto,
} from '../../../../dev/testing/factories/photoFactories';
import { sourceModelRuntime } from '../../../../dev/testing/modelRuntime';
import { decodePhoto } from './decodePhoto';
import { withAbortSignal } from './inference/modelRuntime';
import { analysePhotos } from './photoAnalysis';

async function analyseFiles(...files: Promise<Buffer>[]) {
    const photos = await Promise.all(files.map(async (file) => decodePhoto(await file)));
    return analysePhotos(sourceModelRuntime, photos);
}

describe('analysePhotos', () => {
    it('recognises a red T-shirt on a wooden floor', async () => {
        const { attributes } = await analyseFiles(renderGarmentPhoto());

        expect(attributes).toMatchObject({
            type: 'tShirt',
            category: 'top',
            colours: ['red'],
            pattern: 'solid',
        });
    });

    it('recognises navy trousers', async () => {
        const { attributes } = await analyseFiles(
            renderGarmentPhoto({ outline: 'trousers', colour: '#202C4D' }),
        );

        expect(attributes).toMatchObject({ category: 'bottom', colours: ['navy'] });
    });

    it('finds both colours of a black and white striped top', async () => {
        const { attributes } = await analyseFiles(
            renderGarmentPhoto({ colour: '#F4F4F2', stripeColour: '#18181A' }),
        );

        expect(attributes.pattern).toBe('striped');
        expect([...attributes.colours].sort()).toEqual(['black', 'white']);
    });

    it('does not read transparent pixels as black', async () => {
        const { attributes } = await analyseFiles(
            renderGarmentPhoto({ colour: '#F2D04B', background: null }),
        );

        expect(attributes.colours.map(getColourFamily)).toEqual(['yellow']);
    });

    it('marks material and care as estimates without a label', async () => {
        const { attributes } = await analyseFiles(renderGarmentPhoto({ background: null }));

        expect(attributes.material).toBe('cotton');
        expect(attributes.estimatedFields).toEqual(expect.arrayContaining(['material', 'care']));
    });

    it('lets a clear angle outvote a cover that shows no garment', async () => {
        const { attributes } = await analyseFiles(
            renderGarmentPhoto({ colour: '#888888', background: '#888888' }).then((bytes) =>
                sharp(bytes).extract({ left: 0, top: 0, width: 200, height: 200 }).toBuffer(),
            ),
            renderGarmentPhoto({ outline: 'trousers', colour: '#37864F' }),
        );

        expect(attributes).toMatchObject({ category: 'bottom', colours: ['green'] });
    });

    it.each([
        [['80% WOOL', '20% POLYAMIDE', 'Hand wash'], 0, 'wool', ['handWash']],
        [['55% lin 45% coton', 'Ne pas repasser'], -35, 'linen', ['noIron']],
        [['100% algodón', 'No usar lejía'], 90, 'cotton', ['noBleach']],
        [['100% Viskose', 'Handwäsche'], 187, 'viscose', ['handWash']],
        [['100% seta', 'Non stirare'], 270, 'silk', ['noIron']],
    ])('reads the label %j turned by %i degrees', async (lines, rotation, material, care) => {
        const { attributes } = await analyseFiles(
            renderGarmentPhoto({ background: null }),
            renderLabelPhoto(lines, rotation),
        );

        expect(attributes).toMatchObject({ material, care });
        expect(attributes.estimatedFields).not.toContain('material');
        expect(attributes.estimatedFields).not.toContain('care');
    });

    it('does not take the garment from a label that is the cover', async () => {
        const { attributes, views } = await analyseFiles(
            renderLabelPhoto(['100% cotton']),
            renderGarmentPhoto({ background: null }),
        );

        expect(views).toHaveLength(1);
        expect(attributes.colours).toEqual(['red']);
    });

    it('is not sure of the type when the only photo is a label', async () => {
        const { attributes } = await analyseFiles(renderLabelPhoto(['100% linen']));

        expect(attributes.material).toBe('linen');
        expect(attributes.typeCandidates).toHaveLength(3);
    });

    it.each([
        ['one pixel', { width: 1, height: 1, background: '#000000' }],
        ['a thin strip', { width: 1000, height: 2, background: '#FFFFFF' }],
        ['a fully transparent image', { width: 64, height: 64, background: '#00000000' }],
    ])('is not sure of the type of %s', async (_, image) => {
        const file = sharp({ create: { ...image, channels: 4 } })
            .png()
            .toBuffer();

        expect((await analyseFiles(file)).attributes.typeCandidates).toHaveLength(3);
    });

    it.each([
        [true, [224, 320]],
        [false, [224]],
    ])('segments an unsure photo, with isSecondPassAllowed %s, at %j', async (isAllowed, sizes) => {
        const runModel = jest.fn(sourceModelRuntime.runModel);
        const photo = await decodePhoto(
            await renderGarmentPhoto({ colour: '#F2F2F0', background: '#F2F2F0' }),
        );

        await analysePhotos({ ...sourceModelRuntime, runModel }, [photo], {
            isSecondPassAllowed: () => isAllowed,
        });

        expect(runModel.mock.calls.flatMap(([file]) => file.inputSize ?? [])).toEqual(sizes);
    });

    it('starts no inference after the deadline', async () => {
        const runtime = withAbortSignal(
            sourceModelRuntime,
            AbortSignal.abort(new Error('Deadline')),
        );
        const photo = await decodePhoto(await renderGarmentPhoto());

        await expect(analysePhotos(runtime, [photo])).rejects.toThrow('Deadline');
    });
});
