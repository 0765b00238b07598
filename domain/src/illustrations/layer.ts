import type { Material } from '../garments/attributes';

/** Closed shapes. `body`, `fabric` and `flap` carry the pattern; `body` also takes a print. */
type SurfaceStyle =
    | 'body'
    | 'fabric'
    | 'flap'
    | 'plain'
    | 'rib'
    | 'lining'
    | 'trim'
    | 'lightSole'
    | 'darkSole'
    | 'insole'
    | 'metal'
    | 'lens'
    | 'shadow';

/** Stroked paths. `button` and `rivet` draw a disc at every subpath of the form `M x y h.1`. */
type LineStyle = 'seam' | 'stitch' | 'cord' | 'strap' | 'zip' | 'chain' | 'button' | 'rivet';

/** Soft strokes that taper to both ends. Every subpath has the form `M x y Q cx cy x y`. */
type BrushStyle = 'fold' | 'shine';

export type LayerStyle = SurfaceStyle | LineStyle | BrushStyle;

/**
 * How a path is mirrored in the axis x = 0. `pair` adds a mirrored copy. `half` takes a path that
 * starts and ends on the axis and joins it to its mirror image as one contour.
 */
type Symmetry = 'single' | 'pair' | 'half';

export type Layer = readonly [style: LayerStyle, symmetry: Symmetry, path: string];

export interface Drawing {
    /** Painted in order, back to front. */
    layers: readonly Layer[];
    /** Replaces `layers` for one material. A variant must fit the bounds of `layers`. */
    variants?: Partial<Record<Material, readonly Layer[]>>;
    /** Repeats the drawing behind itself at this offset, as the second shoe of a pair. */
    rearOffset?: readonly [x: number, y: number];
}
