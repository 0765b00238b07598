import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { renderCutoutPhoto } from '../../../../dev/testing/factories/pileFactories';
import { decodePhoto } from '../vision/decodePhoto';
import { computePhotoDescriptor } from './photoDescriptor';
import { SIGNATURE_LENGTH } from './signature';

async function decodeCutout() {
    const jeans = buildGarment({ type: 'jeans', colours: ['denim'] });
    const { image, existingMask } = await decodePhoto(await renderCutoutPhoto(jeans));
    return { image, mask: existingMask! };
}

it('describes a photo with signatures of the stored length', async () => {
    const { image, mask } = await decodeCutout();

    const signatures = await computePhotoDescriptor(image, mask);

    expect(new Set(signatures.map(({ length }) => length))).toEqual(new Set([SIGNATURE_LENGTH]));
});

it('has no signature for an empty mask', async () => {
    const { image, mask } = await decodeCutout();

    expect(await computePhotoDescriptor(image, { ...mask, data: mask.data.fill(0) })).toEqual([]);
});
