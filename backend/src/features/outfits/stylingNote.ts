import type { Occasion } from '@lapel/domain/garments/attributes';
import { fillTemplate } from '@lapel/domain/stylist/explanation/template';
import { createWriter } from '@lapel/domain/stylist/explanation/writer';
import type { SuggestionInput } from '@lapel/domain/stylist/inputs';
import { createLayout, getVisibleTop, type Layout } from '@lapel/domain/stylist/pieces/layout';
import { type Piece, preparePieces } from '@lapel/domain/stylist/pieces/piece';
import type { WearWeather } from '@lapel/domain/stylist/results';

import { STYLING_TIPS, type StylingTipId } from './stylingTips';

type Tip = readonly [id: StylingTipId, a: Piece, b?: Piece];

interface OutfitConditions {
    layout: Layout;
    occasion: Occasion | null;
    weather: WearWeather | null;
    isFormal: boolean;
    isCold: boolean;
}

const FORMAL_OCCASIONS: readonly (Occasion | null)[] = ['interview', 'wedding', 'funeral'];
const RELAXED_OCCASIONS: readonly (Occasion | null)[] = ['sport', 'lounge', 'beach'];
const COLD_TEMP_C = 8;
const WARM_TEMP_C = 20;
const MAX_TIP_COUNT = 3;

function getTopTip({ layout, occasion, isFormal }: OutfitConditions): Tip | null {
    const { top, knit, bottom } = layout;
    const visibleTop = getVisibleTop(layout);
    if (visibleTop === null || bottom === null) {
        return null;
    }
    if (top?.type === 'shirt' && knit === visibleTop) {
        return ['showCollar', top, knit];
    }
    const hasWaistband = bottom.type !== 'leggings' && bottom.type !== 'joggers';
    const isTuckable = visibleTop.type !== 'hoodie' && visibleTop.type !== 'sweatshirt';
    if (!hasWaistband || !isTuckable || RELAXED_OCCASIONS.includes(occasion)) {
        return ['leaveUntucked', visibleTop, bottom];
    }
    if (visibleTop === knit && bottom.type !== 'skirt') {
        return ['foldHem', knit];
    }
    const isTailored = isFormal || (bottom.formality >= 3 && visibleTop.formality >= 3);
    return (isTailored && visibleTop === top) || visibleTop.type === 'bodysuit'
        ? ['tuckFully', visibleTop]
        : ['tuckFront', visibleTop, bottom];
}

function getLayerTip({
    layout,
    occasion,
    weather,
    isFormal,
    isCold,
}: OutfitConditions): Tip | null {
    const { outer, blazer, knit, top, dress } = layout;
    const layer = blazer ?? (knit?.type === 'cardigan' ? knit : outer);
    const visibleTop = getVisibleTop(layout);
    if (occasion === 'sport') {
        const warmLayer = outer ?? (top && knit);
        return warmLayer && !weather?.isWet ? ['warmUp', warmLayer] : null;
    }
    if (blazer && isFormal && dress === null) {
        return ['buttonBlazer', blazer];
    }
    if (layer !== null && layer === outer && (isCold || weather?.isWet)) {
        return ['closeCoat', layer];
    }
    if (layer && visibleTop) {
        return ['leaveOpen', layer, visibleTop];
    }
    if (isFormal || isCold || dress) {
        return null;
    }
    if (knit) {
        return ['pushSleeves', knit];
    }
    const isWarm = weather === null || weather.maxTempC >= WARM_TEMP_C;
    return top?.type === 'shirt' && isWarm ? ['rollSleeves', top] : null;
}

function getLegTip({ layout, occasion, isFormal, isCold }: OutfitConditions): Tip | null {
    const { bottom, dress, shoes } = layout;
    const skirtOrDress = [dress, bottom].find((piece) =>
        ['dress', 'skirt'].includes(piece?.type ?? ''),
    );
    if (shoes === null || occasion === 'lounge' || occasion === 'outdoors') {
        return null;
    }
    if (skirtOrDress && isCold) {
        return ['addTights', skirtOrDress, shoes];
    }
    const isCuffable =
        (bottom?.type === 'jeans' || bottom?.type === 'chinos') && shoes.type !== 'heels';
    return isCuffable && !isFormal && (!isCold || shoes.type === 'boots')
        ? ['cuffHem', bottom, shoes]
        : null;
}

function getAccessoryTip({ layout, occasion }: OutfitConditions): Tip | null {
    const { accessories, bottom, shoes, top } = layout;
    const findAccessory = (type: Piece['type']): Piece | undefined =>
        accessories.find((accessory) => accessory.type === type);
    const accessoryTips = [
        ['knotTie', findAccessory('tie')],
        ['loopScarf', findAccessory('scarf')],
        ['singleJewel', findAccessory('jewellery')],
    ] as const;
    for (const [id, accessory] of accessoryTips) {
        if (accessory) {
            return [id, accessory];
        }
    }
    const hasBeltLoops = ['trousers', 'chinos', 'jeans'].includes(bottom?.type ?? '');
    const isWaistVisible = top !== null && getVisibleTop(layout) === top;
    if (hasBeltLoops && isWaistVisible && shoes && shoes.formality >= 3 && !findAccessory('belt')) {
        return ['matchBelt', shoes];
    }
    const leadPiece = layout.dress ?? getVisibleTop(layout);
    const isNeeded =
        layout.dress !== null || (!RELAXED_OCCASIONS.includes(occasion) && occasion !== 'funeral');
    return leadPiece && isNeeded ? ['plainAccessories', leadPiece] : null;
}

/** Says how to wear the outfit: what to tuck, roll or leave open, and how to finish it. */
export function writeStylingNote(
    { garments, context, request }: SuggestionInput,
    itemIds: readonly string[],
    weather: WearWeather | null,
): string {
    const pieces = preparePieces(garments.filter(({ id }) => itemIds.includes(id)));
    const layout = createLayout(pieces);
    const conditions: OutfitConditions = {
        layout,
        weather,
        occasion: request.occasion,
        isFormal: FORMAL_OCCASIONS.includes(request.occasion) || layout.formality >= 4.2,
        isCold:
            weather !== null && weather.minTempC <= COLD_TEMP_C && request.occasion !== 'lounge',
    };
    const writer = createWriter(context, pieces);
    return [getTopTip, getLayerTip, getLegTip, getAccessoryTip]
        .map((getTip) => getTip(conditions))
        .filter((tip) => tip !== null)
        .slice(0, MAX_TIP_COUNT)
        .map(([id, a, b]) =>
            fillTemplate(STYLING_TIPS[id][context.profile.language], {
                a: writer.namePiece(a),
                b: b && writer.namePiece(b),
            }),
        )
        .join(' ');
}
