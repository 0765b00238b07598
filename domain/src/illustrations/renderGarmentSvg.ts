import type { Garment } from '../garments/garment';
import type { GarmentType } from '../garments/garmentTypes';
import { getFrame, getShapes } from './geometry';
import { renderElement } from './markup';
import type { StripeDirection } from './patterns';
import { type Finish, renderShape } from './renderShape';
import { createTones, type Tones } from './tones';

export type GarmentAppearance = Pick<Garment, 'type' | 'colours' | 'pattern' | 'material'>;

const STRIPE_DIRECTIONS: Partial<Record<GarmentType, StripeDirection>> = {
    shirt: 'vertical',
    blouse: 'vertical',
    trousers: 'vertical',
    chinos: 'vertical',
    shorts: 'vertical',
    jumpsuit: 'vertical',
    blazer: 'vertical',
    pyjamas: 'vertical',
    tie: 'diagonal',
};

/** Drawings wider than this, such as shoes, are lit from above instead of from the left. */
const MIN_TOP_LIT_ASPECT_RATIO = 1.35;

/** Width divided by height. It is the same for every colour, pattern and material. */
export function getIllustrationAspectRatio(type: GarmentType): number {
    const { width, height } = getFrame(type);
    return width / height;
}

function renderGradient(id: string, tones: Tones, isTopLit: boolean): string {
    const stops: [offset: number, colour: string][] = [
        [0, isTopLit ? tones.main : tones.shaded],
        [0.14, tones.main],
        [0.36, tones.lit],
        [0.74, tones.main],
        [1, tones.shaded],
    ];
    return renderElement(
        'linearGradient',
        { id, x1: '0%', y1: '0%', x2: isTopLit ? '0%' : '100%', y2: isTopLit ? '100%' : '0%' },
        stops
            .map(([offset, colour]) => renderElement('stop', { offset, 'stop-color': colour }))
            .join(''),
    );
}

/**
 * Returns an SVG document whose viewBox is tight to the garment. Documents that share a page need
 * an `idPrefix` each, as a browser ignores definitions whose first copy is hidden.
 */
export function renderGarmentSvg(
    { type, colours, pattern, material }: GarmentAppearance,
    idPrefix = [type, ...colours, material].join('-'),
): string {
    const { x, y, width, height, lineWidth } = getFrame(type);
    const shapes = getShapes(type, material);
    const gradientId = `${idPrefix}-fabric`;
    const isDenimWithoutColour = colours.length === 0 && (type === 'jeans' || material === 'denim');
    const finish: Finish = {
        tones: createTones(
            isDenimWithoutColour ? ['denim'] : colours,
            pattern !== null && pattern !== 'solid',
        ),
        fabricPaint: `url(#${gradientId})`,
        pattern: pattern ?? 'solid',
        hasPrint: pattern === 'graphic' && shapes.some(({ style }) => style === 'body'),
        stripeDirection: STRIPE_DIRECTIONS[type] ?? 'horizontal',
        material,
        lineWidth,
    };
    const gradient = renderGradient(
        gradientId,
        finish.tones,
        width / height > MIN_TOP_LIT_ASPECT_RATIO,
    );
    const artwork = shapes
        .map((shape, index) => renderShape(shape, finish, `${idPrefix}-clip${index}`))
        .join('');
    return renderElement(
        'svg',
        {
            xmlns: 'http://www.w3.org/2000/svg',
            viewBox: [x, y, width, height].map((value) => value.toFixed(1)).join(' '),
        },
        renderElement('defs', {}, gradient) +
            renderElement('g', { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' }, artwork),
    );
}
