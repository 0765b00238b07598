import type { FactorRules } from './rules';
import { createTypePairLookup } from './typePairs';

/** Returns 1 for pairs that are established although their formality may differ, else 0. */
// prettier-ignore
export const getClassicPairing = createTypePairLookup([
    [['jeans'], ['blazer', 'shirt', 'blouse', 'loafers', 'heels', 'boots', 'coat', 'trenchCoat',
        'tShirt', 'sweater', 'sneakers', 'turtleneck'], 1],
    [['chinos'], ['shirt', 'polo', 'sweater', 'loafers', 'blazer', 'sneakers'], 1],
    [['loafers', 'dressShoes'], ['shirt', 'blazer'], 1],
    [['trousers'], ['shirt', 'blouse', 'turtleneck', 'loafers', 'dressShoes', 'heels'], 1],
    [['skirt'], ['blouse', 'turtleneck', 'boots', 'flats'], 1],
    [['dress'], ['heels', 'sandals', 'flats', 'boots', 'jacket'], 1],
    [['eveningDress'], ['heels'], 1],
    [['tShirt'], ['blazer', 'shorts', 'trenchCoat', 'coat'], 1],
    [['trenchCoat'], ['sneakers', 'longSleeve'], 1],
    [['joggers', 'leggings'], ['hoodie', 'sweatshirt', 'runningShoes'], 1],
]);

// prettier-ignore
const getClashPenalty = createTypePairLookup([
    [['joggers', 'leggings'], ['blazer', 'heels', 'dressShoes', 'loafers', 'tie', 'belt'], 0.2],
    [['joggers', 'leggings'], ['shirt', 'blouse', 'polo', 'camisole', 'flats'], 0.1],
    [['joggers'], ['boots', 'turtleneck', 'trenchCoat'], 0.1],
    [['shorts'], ['dressShoes', 'tie'], 0.3],
    [['shorts'], ['boots', 'heels', 'blazer', 'trenchCoat'], 0.07],
    [['runningShoes'], ['trousers', 'chinos', 'skirt', 'dress', 'jumpsuit', 'blazer', 'shirt',
        'blouse'], 0.1],
    [['runningShoes'], ['jeans'], 0.04],
    [['sportsTop'], ['jeans', 'trousers', 'chinos', 'skirt', 'blazer', 'cardigan', 'sweater',
        'loafers', 'dressShoes', 'heels', 'flats', 'sandals'], 0.14],
    [['eveningDress'], ['sneakers', 'runningShoes', 'gilet', 'beanie', 'loafers', 'dressShoes'], 0.2],
    [['eveningDress'], ['boots'], 0.08],
    [['dressShoes'], ['dress', 'skirt', 'jumpsuit', 'camisole', 'bodysuit', 'blouse'], 0.07],
    [['heels'], ['polo', 'chinos', 'hoodie', 'gilet'], 0.05],
    [['polo'], ['skirt'], 0.04],
    [['sandals'], ['blazer'], 0.05],
    [['tie'], ['skirt', 'heels', 'flats', 'sandals', 'sneakers', 'jeans', 'jewellery'], 0.1],
    [['belt'], ['dress', 'eveningDress', 'jumpsuit', 'skirt'], 0.05],
    [['beanie'], ['blazer', 'heels', 'dressShoes', 'tie'], 0.025],
    [['hat'], ['blazer', 'tie', 'blouse', 'dress', 'heels', 'loafers'], 0.02],
]);

const FINISHING_POSITIONS = ['bag', 'belt', 'jewellery', 'tie', 'scarf', 'sunglasses', 'head'];

export const AFFINITY_RULES: FactorRules = {
    factor: 'affinity',
    checkPair(first, second, _needs, report) {
        report('typesClash', getClashPenalty(first, second), first, second);
    },
    checkOutfit({ accessories, top, dress, knit, pendingClo }, { formality }, report) {
        if (pendingClo !== null) {
            return;
        }
        let isFinished = formality < 2;
        for (const accessory of accessories) {
            isFinished ||= FINISHING_POSITIONS.includes(accessory.position);
            const base = top ?? dress ?? knit;
            if (accessory.type === 'tie' && base !== null && base.type !== 'shirt') {
                report('typesClash', 0.3, base, accessory);
            }
        }
        report(null, isFinished ? 0 : 0.02);
    },
};
