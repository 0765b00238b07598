import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { buildSocks } from '../../../dev/testing/factories/laundryFactories';
import type { Garment } from '../garments/garment';
import { type BasicsInput, chooseBasics } from './basics';

describe('choosing basics', () => {
    const jeans = buildGarment({ type: 'jeans', colours: ['navy'] });
    const boots = buildGarment({ type: 'boots' });
    const navySocks = buildGarment({ type: 'socks', colours: ['navy'] });
    const whiteSocks = buildGarment({ type: 'socks', colours: ['white'] });
    const briefs = buildGarment({ type: 'underwear' });
    const tights = buildGarment({ type: 'tights' });
    const wardrobe = [whiteSocks, navySocks, briefs, tights];

    function chooseBasicsFor(pieces: Garment[], overrides: Partial<BasicsInput> = {}): Garment[] {
        return chooseBasics({
            pieces,
            wardrobe,
            earlierPieces: [],
            packedIds: new Set(),
            ...overrides,
        });
    }

    it('takes underwear, and socks in the colour of the trousers', () => {
        expect(chooseBasicsFor([jeans, boots])).toEqual([navySocks, briefs]);
    });

    it('matches socks to trainers', () => {
        expect(chooseBasicsFor([jeans, buildGarment({ type: 'sneakers' })])).toContain(whiteSocks);
    });

    it('takes no socks with sandals', () => {
        expect(chooseBasicsFor([jeans, buildGarment({ type: 'sandals' })])).toEqual([briefs]);
    });

    it('takes tights with a skirt in a cold-weather outfit', () => {
        expect(chooseBasicsFor([buildGarment({ type: 'skirt' }), boots])).toEqual([tights, briefs]);
    });

    it('takes only clean basics', () => {
        const dirtySocks = buildSocks(2, { laundryState: 'dirty' });
        expect(chooseBasicsFor([jeans, boots], { wardrobe: dirtySocks })).toEqual([]);
    });

    it('takes no second set for a change of clothes on the same day', () => {
        const earlierPieces = [...buildSocks(1), buildGarment({ type: 'underwear' })];
        expect(chooseBasicsFor([jeans, boots], { earlierPieces })).toEqual([]);
    });

    it('prefers what is in the suitcase', () => {
        expect(chooseBasicsFor([jeans, boots], { packedIds: new Set([whiteSocks.id]) })).toContain(
            whiteSocks,
        );
    });
});
