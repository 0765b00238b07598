import type { ScanMatch } from '@lapel/domain/contracts/scans';
import type { Garment } from '@lapel/domain/garments/garment';
import { isPreselected } from '@lapel/domain/scans/checklist';

import { buildGarment } from '../../../../../dev/testing/factories/coreFactories';
import {
    type PilePhotoOptions,
    renderCutoutPhoto,
    renderPilePhoto,
} from '../../../../../dev/testing/factories/pileFactories';
import { decodePhoto } from '../../vision/decodePhoto';
import { computePhotoDescriptor } from '../photoDescriptor';
import { matchPile, type ScanTarget } from './pileMatching';

const jeans = buildGarment({ id: 'jeans', type: 'jeans', colours: ['denim'] });
const sweater = buildGarment({ id: 'sweater', type: 'sweater', colours: ['burgundy'] });
const polo = buildGarment({ id: 'polo', type: 'polo', colours: ['green'] });
const striped = buildGarment({
    id: 'striped',
    type: 'tShirt',
    colours: ['navy', 'white'],
    pattern: 'striped',
});
const plain = buildGarment({ id: 'plain', type: 'tShirt', colours: ['navy'] });
const camel = buildGarment({ id: 'camel', type: 'sweater', colours: ['camel'] });
const socks = buildGarment({ id: 'socks', type: 'socks', colours: ['fuchsia'] });

let photoTargets: ScanTarget[];

function buildColourTarget({ id, colours }: Garment, pieceCount = 1): ScanTarget {
    return { id, colours, pieceCount, signatures: [] };
}

async function buildPhotoTarget(garment: Garment): Promise<ScanTarget> {
    const { image, existingMask } = await decodePhoto(await renderCutoutPhoto(garment));
    return {
        ...buildColourTarget(garment),
        signatures: await computePhotoDescriptor(image, existingMask!),
    };
}

async function scanPile(
    pile: Garment[],
    targets: ScanTarget[],
    options?: PilePhotoOptions,
): Promise<ScanMatch[]> {
    return matchPile((await decodePhoto(await renderPilePhoto(pile, options))).image, targets);
}

function listPreselectedIds(matches: ScanMatch[]): string[] {
    return matches
        .filter(isPreselected)
        .map(({ garmentId }) => garmentId)
        .sort();
}

beforeAll(async () => {
    photoTargets = await Promise.all(
        [jeans, sweater, polo, striped, plain, camel].map(buildPhotoTarget),
    );
});

it.each<[string, PilePhotoOptions]>([
    ['on floorboards', {}],
    ['on a pale floor under a dim, warm lamp', { floorColour: '#DDDAD2', light: [0.9, 0.8, 0.66] }],
])('recognises rotated, overlapping pieces %s', async (_title, options) => {
    const matches = await scanPile([sweater, polo, jeans, striped], photoTargets, options);

    expect(listPreselectedIds(matches)).toEqual(['jeans', 'polo', 'striped', 'sweater']);
});

it('finds nothing on an empty floor that has the colour of a garment', async () => {
    const tan = buildColourTarget(buildGarment({ colours: ['camel'] }));

    expect(await scanPile([], [...photoTargets, tan], { floorColour: '#BF9560' })).toEqual([]);
});

it('preselects nothing for a piece that is not in the wardrobe', async () => {
    const matches = await scanPile([buildGarment({ colours: ['turquoise'] })], photoTargets);

    expect(listPreselectedIds(matches)).toEqual([]);
});

it('offers a piece without a photo by its colour, not preselected', async () => {
    const matches = await scanPile(
        [polo],
        [polo, sweater].map((garment) => buildColourTarget(garment)),
    );

    expect(matches).toMatchObject([{ garmentId: 'polo', basis: 'colour' }]);
    expect(listPreselectedIds(matches)).toEqual([]);
});

it('offers no match by colour for a region that a photo explains', async () => {
    const twin = buildColourTarget({ ...polo, id: 'twin' });

    const matches = await scanPile([polo], [...photoTargets, twin]);

    expect(matches.map(({ garmentId }) => garmentId)).toEqual(['polo']);
});

it('counts the separate pieces of a batch in one match', async () => {
    const matches = await scanPile([socks, socks], [buildColourTarget(socks, 6)]);

    expect(matches).toMatchObject([{ garmentId: 'socks', count: 2 }]);
});

it.each([
    [1, 1],
    [1024, 3],
])('finds nothing in an image of %d by %d pixels', async (width, height) => {
    const data = new Uint8Array(width * height * 3).fill(255);

    expect(await matchPile({ width, height, channels: 3, data }, photoTargets)).toEqual([]);
});
