import { getHiddenTop, getVisibleTop, hasTop } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import type { FactorRules } from './rules';
import { createTypePairLookup } from './typePairs';

export const PROPORTION_RULES: FactorRules = {
    factor: 'proportion',
    checkOutfit(layout, { request, context }, report) {
        const top = getVisibleTop(layout);
        const { bottom } = layout;
        if (top === null || bottom === null || request.occasion === 'sport') {
            return;
        }
        const isLooseOnPurpose =
            request.occasion === 'lounge' || context.profile.styleTags.includes('streetwear');
        if (top.volume > 0 && bottom.volume > 0 && !isLooseOnPurpose) {
            report('tooMuchVolume', 0.06 * (top.volume + bottom.volume) - 0.09, top, bottom);
        } else if (top.volume < 0 && bottom.volume < 0) {
            report(null, 0.02);
        } else if (top.volume * bottom.volume === 0) {
            report(null, 0.006);
        }
    },
};

// prettier-ignore
const getLayeringPenalty = createTypePairLookup([
    [['sweater', 'sweatshirt', 'hoodie'], ['eveningDress', 'jumpsuit'], 0.3],
    [['sweatshirt', 'hoodie'], ['dress', 'blouse', 'turtleneck', 'camisole'], 0.18],
    [['sweater'], ['dress'], 0.16],
    [['sweater'], ['turtleneck'], 0.09],
    [['hoodie'], ['shirt', 'polo', 'blazer'], 0.15],
    [['sweatshirt'], ['shirt', 'polo', 'blazer'], 0.07],
    [['sweater'], ['polo', 'blouse', 'tankTop', 'camisole'], 0.025],
    [['cardigan'], ['blazer', 'eveningDress'], 0.08],
    [['blazer'], ['jacket', 'gilet'], 0.25],
    [['blazer'], ['pufferJacket', 'raincoat', 'eveningDress'], 0.06],
]);

const MIN_BULKY_CLO = 0.25;
const UPPER_POSITIONS = ['outer', 'blazer', 'knit', 'top', 'dress'];

function isUpperLayer({ position }: Piece): boolean {
    return UPPER_POSITIONS.includes(position);
}

export const LAYER_RULES: FactorRules = {
    factor: 'layers',
    checkPiece({ position, isAccessory }, _needs, report) {
        // An optional piece is added only where another factor gains more than this.
        if (isAccessory || position === 'blazer' || position === 'outer') {
            report(null, 0.005);
        }
    },
    checkPair(first, second, _needs, report) {
        const isDoubled = first.position === second.position && first.position !== 'jewellery';
        if (isDoubled || (first.position === 'dress' && second.position === 'bottom')) {
            report('layersConflict', first.isAccessory ? 0.15 : 0.4, first, second);
        } else if (first.position === 'top' && second.position === 'dress') {
            report('layersConflict', first.type === 'turtleneck' ? 0.1 : 0.5, first, second);
        } else if (isUpperLayer(first) && isUpperLayer(second)) {
            const bulkPenalty =
                second.clo >= MIN_BULKY_CLO ? 0.05 * (second.volume - first.volume - 1) : 0;
            const penalty = getLayeringPenalty(first, second) + Math.max(0, bulkPenalty);
            report('layersConflict', penalty, first, second);
        }
    },
    checkOutfit(layout, { formality }, report) {
        const { bottom, dress, shoes, knit, top, blazer, outer, pendingClo } = layout;
        // The search and the builder require a whole outfit, so these only rank partial ones.
        const noTopPenalty = outer || blazer || knit ? 0.1 : 0.7;
        report('noTop', hasTop(layout) ? 0 : noTopPenalty);
        report('noBottom', bottom || dress ? 0 : 0.15);
        report('noShoes', shoes || pendingClo !== null ? 0 : 0.1);
        report(null, knit && top && blazer ? 0.02 : 0);
        report(null, blazer && outer && formality < 3.8 ? 0.02 : 0);
        if (top !== null && top.type !== 'shirt' && top === getHiddenTop(layout)) {
            // A print or a strong colour is wasted under a pullover.
            report(null, 0.01 + (top.isPatterned ? 0.03 : 0) + 0.03 * (top.shade?.intensity ?? 0));
        }
    },
};

const STATEMENT_MATERIALS = ['denim', 'leather', 'velvet', 'corduroy'];

export const TEXTURE_RULES: FactorRules = {
    factor: 'texture',
    checkPair(first, second, _needs, report) {
        const weight = Math.min(1, Math.sqrt(first.prominence * second.prominence));
        if (first.isPatterned && second.isPatterned) {
            report('patternsCompete', 0.3 * weight ** 2, first, second);
        }
        report('seasonsClash', -0.3 * first.season * second.season, first, second);

        const material = first.likelyMaterial;
        const isClothing = !second.isAccessory && second.position !== 'shoes';
        if (isClothing && material !== null && material === second.likelyMaterial) {
            report(null, STATEMENT_MATERIALS.includes(material) ? 0.06 : 0);
        }
    },
};
