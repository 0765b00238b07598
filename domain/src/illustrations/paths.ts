import svgpath from 'svgpath';

export type Bounds = [left: number, top: number, right: number, bottom: number];

/** Recycled grid tiles redraw the same folds while scrolling. The drawings bound its size. */
const taperCache = new Map<string, string>();

export function mirrorPath(path: string): string {
    return svgpath(path).scale(-1, 1).round(1).toString();
}

export function translatePath(path: string, x: number, y: number): string {
    return svgpath(path).translate(x, y).round(1).toString();
}

/** Returns the segments that retrace the open contour `path` from its end to its start. */
function reverseSegments(path: string): string {
    const segments: string[] = [];
    svgpath(path)
        .abs()
        .unshort()
        .unarc()
        .iterate((segment, _index, x, y) => {
            if (segment[0] === 'C') {
                segments.push(`C${segment[3]} ${segment[4]} ${segment[1]} ${segment[2]} ${x} ${y}`);
            } else if (segment[0] === 'Q') {
                segments.push(`Q${segment[1]} ${segment[2]} ${x} ${y}`);
            } else if (segment[0] !== 'M') {
                segments.push(`L${x} ${y}`);
            }
        });
    return segments.reverse().join('');
}

/** Closes every subpath of `halfPath` with its mirror image, leaving no seam on the axis. */
export function joinHalves(halfPath: string): string {
    return halfPath
        .split(/(?=M)/)
        .map((subpath) => `${subpath}${reverseSegments(mirrorPath(subpath))}Z`)
        .join('');
}

/** Turns every quadratic curve of `path` into a shape of `width` that tapers to both ends. */
export function taperCurves(path: string, width: number, offsetX = 0): string {
    const cacheKey = `${width} ${offsetX} ${path}`;
    const cachedShapes = taperCache.get(cacheKey);
    if (cachedShapes !== undefined) {
        return cachedShapes;
    }
    let shapes = '';
    svgpath(path)
        .abs()
        .iterate((segment, _index, startX, startY) => {
            if (segment[0] !== 'Q') {
                return;
            }
            const [, controlX, controlY, endX, endY] = segment;
            const length = Math.hypot(endX - startX, endY - startY);
            const scale = (width * Math.min(1.4, Math.sqrt(length / 50))) / length;
            const normalX = (startY - endY) * scale;
            const normalY = (endX - startX) * scale;
            shapes += `M${startX} ${startY}Q${controlX + normalX} ${controlY + normalY} ${endX} ${endY}`;
            shapes += `Q${controlX - normalX} ${controlY - normalY} ${startX} ${startY}Z`;
        });
    shapes = translatePath(shapes, offsetX, 0);
    taperCache.set(cacheKey, shapes);
    return shapes;
}

/** Concatenates `createPath(position)` for `count` positions that are `step` apart. */
export function repeatPath(
    start: number,
    step: number,
    count: number,
    createPath: (position: number, index: number) => string,
): string {
    return Array.from({ length: count }, (_, index) =>
        createPath(start + index * step, index),
    ).join('');
}

export function createCirclePath(x: number, y: number, radius: number): string {
    return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

/** A vertical row of points for the `button` and `rivet` styles. */
export function createButtonRow(x: number, top: number, step: number, count: number): string {
    return repeatPath(top, step, count, (y) => `M${x} ${y}h.1`);
}
