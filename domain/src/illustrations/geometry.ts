import { svgPathBbox } from 'svg-path-bbox';

import type { Material } from '../garments/attributes';
import type { GarmentType } from '../garments/garmentTypes';
import { DRAWINGS } from './drawings';
import type { Layer, LayerStyle } from './layer';
import { type Bounds, joinHalves, mirrorPath, translatePath } from './paths';

export interface Shape {
    style: LayerStyle;
    path: string;
    bounds: Bounds;
}

export interface Frame {
    x: number;
    y: number;
    width: number;
    height: number;
    /** Grows with the drawing, so that lines look alike in tiles of one size. */
    lineWidth: number;
}

const LINE_WIDTH_RATIO = 1 / 250;

const shapeCache = new Map<readonly Layer[], Shape[]>();

function listLayerPaths([style, symmetry, path]: Layer): string[] {
    if (symmetry === 'pair') {
        // Sleeves and legs stay separate, so that the gradient rounds each of them.
        return style === 'fabric' ? [path, mirrorPath(path)] : [path + mirrorPath(path)];
    }
    return [symmetry === 'half' ? joinHalves(path) : path];
}

function createShape(style: LayerStyle, path: string): Shape {
    return { style, path, bounds: svgPathBbox(path) };
}

/** Returns the mirrored and measured shapes of a drawing, back to front. */
export function getShapes(type: GarmentType, material: Material | null): Shape[] {
    const drawing = DRAWINGS[type];
    const layers = (material && drawing.variants?.[material]) ?? drawing.layers;
    const cachedShapes = shapeCache.get(layers);
    if (cachedShapes) {
        return cachedShapes;
    }
    const frontShapes = layers.flatMap((layer) =>
        listLayerPaths(layer).map((path) => createShape(layer[0], path)),
    );
    const { rearOffset } = drawing;
    const rearShapes = rearOffset
        ? frontShapes.map(({ style, path }) =>
              createShape(style, translatePath(path, ...rearOffset)),
          )
        : [];
    const shapes = [...rearShapes, ...frontShapes];
    shapeCache.set(layers, shapes);
    return shapes;
}

/** Returns the bounds of the drawing of `type`, with just enough margin for its strokes. */
export function getFrame(type: GarmentType): Frame {
    const allBounds = getShapes(type, null).map(({ bounds }) => bounds);
    const left = Math.min(...allBounds.map((bounds) => bounds[0]));
    const top = Math.min(...allBounds.map((bounds) => bounds[1]));
    const width = Math.max(...allBounds.map((bounds) => bounds[2])) - left;
    const height = Math.max(...allBounds.map((bounds) => bounds[3])) - top;
    const lineWidth = Math.max(width, height) * LINE_WIDTH_RATIO;
    const margin = 3 * lineWidth;
    return {
        x: left - margin,
        y: top - margin,
        width: width + 2 * margin,
        height: height + 2 * margin,
        lineWidth,
    };
}
