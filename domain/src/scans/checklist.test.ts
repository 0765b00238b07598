import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { buildSocks } from '../../../dev/testing/factories/laundryFactories';
import { buildMatch } from '../../../dev/testing/factories/scanFactories';
import { createChecklist, listSelectedPieces } from './checklist';

const NO_CHOICES = new Map<string, number>();
const shirt = buildGarment();

it.each([
    ['photo', 0.35, 'recognised', 1],
    ['photo', 0.34, 'possible', 0],
    ['colour', 1, 'possible', 0],
] as const)('lists a match by %s with confidence %d as %s', (basis, confidence, section, count) => {
    const entries = createChecklist(
        [shirt],
        [buildMatch(shirt, { basis, confidence })],
        NO_CHOICES,
    );

    expect(entries).toMatchObject([{ section, count }]);
});

it.each(['dirty', 'washing'] as const)('never selects a %s piece', (laundryState) => {
    const entries = createChecklist(
        [{ ...shirt, laundryState }],
        [buildMatch(shirt)],
        new Map([[shirt.id, 1]]),
    );

    expect(entries).toMatchObject([{ section: 'unchanged', count: 0 }]);
});

it('takes the worn pieces of a batch before the clean ones', () => {
    const [clean, washing, worn] = buildSocks(3);
    const socks = [
        clean!,
        { ...washing!, laundryState: 'washing' as const },
        { ...worn!, laundryState: 'worn' as const },
    ];

    const entries = createChecklist(socks, [buildMatch(clean!, { count: 3 })], NO_CHOICES);

    expect(listSelectedPieces(entries).map(({ id }) => id)).toEqual([worn!.id, clean!.id]);
});

it('leaves out a match whose garment was deleted during the scan', () => {
    expect(createChecklist([], [buildMatch(shirt)], NO_CHOICES)).toEqual([]);
});

it('lists a matched piece once when the user also adds it', () => {
    const match = buildMatch(shirt, { confidence: 0.3 });

    expect(createChecklist([shirt], [match], new Map([[shirt.id, 1]]))).toMatchObject([
        { section: 'possible', count: 1 },
    ]);
});
