import type { Material, Pattern } from '../garments/attributes';
import type { Shape } from './geometry';
import { renderElement, renderFill, renderStroke } from './markup';
import { taperCurves } from './paths';
import {
    renderPattern,
    renderPrint,
    renderRibs,
    renderTexture,
    type StripeDirection,
} from './patterns';
import { LIGHT_HEX, mixColours, SHADOW_HEX, type Tones } from './tones';

export interface Finish {
    tones: Tones;
    /** The paint of the main colour: a reference to its gradient. */
    fabricPaint: string;
    pattern: Pattern;
    /** Whether a `graphic` pattern is one print on the body instead of an all-over one. */
    hasPrint: boolean;
    stripeDirection: StripeDirection;
    material: Material | null;
    lineWidth: number;
}

const FIXED_COLOURS = {
    lightSole: '#F6F3EC',
    darkSole: '#33261F',
    insole: '#D8B892',
    metal: '#D5B56B',
    lens: '#37323F',
};
const DENIM_THREAD_HEX = '#D9AB66';
const STEEL_HEX = '#B9BAC2';
const CHAIN_LINKS = { 'stroke-dasharray': '1.6 5' };
const GLOSSY_MATERIALS: readonly (Material | null)[] = [
    'leather',
    'silk',
    'metal',
    'rubber',
    'down',
    'nylon',
    'velvet',
];

function renderOutlinedFill(
    path: string,
    fill: string,
    outline: string,
    lineWidth: number,
): string {
    return renderElement('path', {
        d: path,
        fill,
        'fill-rule': 'evenodd',
        stroke: outline,
        'stroke-width': lineWidth,
    });
}

/** A panel in the main colour, with `decoration` clipped to it. */
function renderPanel(path: string, decoration: string, finish: Finish, clipId: string): string {
    const { fabricPaint, tones, lineWidth } = finish;
    const panel = renderOutlinedFill(path, fabricPaint, tones.outline, lineWidth);
    if (decoration === '') {
        return panel;
    }
    const clipShape = renderElement('path', { d: path });
    return (
        panel +
        renderElement('defs', {}, renderElement('clipPath', { id: clipId }, clipShape)) +
        renderElement('g', { 'clip-path': `url(#${clipId})` }, decoration) +
        renderStroke(path, tones.outline, lineWidth)
    );
}

function renderDecoration({ style, bounds }: Shape, finish: Finish): string {
    const { pattern, tones, material, hasPrint, stripeDirection } = finish;
    const texture = style === 'flap' ? '' : renderTexture(material, bounds);
    if (hasPrint) {
        return texture + (style === 'body' ? renderPrint(bounds, tones) : '');
    }
    return texture + renderPattern(pattern, bounds, tones, stripeDirection);
}

/** Stacks translucent strokes of falling width, as a blur filter is slow on phones. */
function renderBrush(path: string, colour: string, opacity: number, widths: number[]): string {
    return widths.map((width) => renderFill(taperCurves(path, width), colour, opacity)).join('');
}

function renderOutlinedLine(
    path: string,
    colour: string,
    outline: string,
    width: number,
    lineWidth: number,
): string {
    return renderStroke(path, outline, width + 1.5 * lineWidth) + renderStroke(path, colour, width);
}

export function renderShape(shape: Shape, finish: Finish, clipId: string): string {
    const { style, path, bounds } = shape;
    const { tones, material, lineWidth } = finish;
    switch (style) {
        case 'body':
        case 'fabric':
            return renderPanel(path, renderDecoration(shape, finish), finish, clipId);
        case 'flap':
            return (
                renderElement('path', {
                    d: path,
                    fill: SHADOW_HEX,
                    'fill-opacity': 0.08 + 2 * tones.shadowOpacity,
                    transform: 'translate(0 1.8)',
                }) +
                renderPanel(
                    path,
                    renderDecoration(shape, finish),
                    { ...finish, fabricPaint: tones.flap },
                    clipId,
                )
            );
        case 'plain':
            return renderPanel(path, '', finish, clipId);
        case 'rib':
            return renderPanel(path, renderRibs(bounds, tones), finish, clipId);
        case 'lining':
        case 'trim':
            return renderOutlinedFill(path, tones[style], tones.outline, lineWidth);
        case 'lightSole':
        case 'darkSole':
        case 'insole':
        case 'metal':
        case 'lens':
            return renderOutlinedFill(
                path,
                FIXED_COLOURS[style],
                mixColours(FIXED_COLOURS[style], SHADOW_HEX, 0.36),
                lineWidth,
            );
        case 'shadow':
            return renderFill(path, SHADOW_HEX, 0.04 + 1.5 * tones.shadowOpacity);
        case 'seam':
            return renderStroke(path, tones.seam, 0.8 * lineWidth);
        case 'stitch':
            return renderStroke(
                path,
                material === 'denim' ? DENIM_THREAD_HEX : tones.seam,
                0.65 * lineWidth,
                {
                    'stroke-dasharray': `${(1.8 * lineWidth).toFixed(1)} ${(1.8 * lineWidth).toFixed(1)}`,
                    'stroke-opacity': 0.85,
                },
            );
        case 'cord':
            return renderOutlinedLine(path, FIXED_COLOURS.lightSole, tones.outline, 2.2, lineWidth);
        case 'strap':
            return renderOutlinedLine(path, tones.lit, tones.outline, 2.2, lineWidth);
        case 'zip':
            return (
                renderStroke(path, tones.outline, 3) +
                renderStroke(path, STEEL_HEX, 1.8, {
                    'stroke-dasharray': '1 0.7',
                    'stroke-linecap': 'butt',
                })
            );
        case 'chain':
            return (
                renderStroke(path, tones.outline, 1.6) +
                renderStroke(path, tones.outline, 4.8, CHAIN_LINKS) +
                renderStroke(path, tones.lit, 3.4, CHAIN_LINKS)
            );
        case 'button':
            return renderOutlinedLine(
                path,
                tones.button,
                tones.outline,
                4.2 * lineWidth,
                lineWidth,
            );
        case 'rivet':
            return renderOutlinedLine(
                path,
                FIXED_COLOURS.metal,
                tones.outline,
                3.4 * lineWidth,
                lineWidth,
            );
        case 'fold':
            return (
                renderFill(taperCurves(path, 4, -2.5), LIGHT_HEX, tones.lightOpacity) +
                renderBrush(path, SHADOW_HEX, 0.75 * tones.shadowOpacity, [5.5, 3, 1.1])
            );
        case 'shine':
            return renderBrush(
                path,
                LIGHT_HEX,
                (GLOSSY_MATERIALS.includes(material) ? 0.05 : 0) + 0.5 * tones.lightOpacity,
                [9, 5.5, 2.5],
            );
    }
}
