import type { Mask } from './raster';

export interface Component {
    pixelIndices: number[];
    touchesBorder: boolean;
}

/** Returns the 4-connected components of the pixels that satisfy `isMember`, largest first. */
export function findComponents(mask: Mask, isMember: (value: number) => boolean): Component[] {
    const { width, height } = mask;
    const isPending = mask.data.map((value) => Number(isMember(value)));
    const components: Component[] = [];

    for (let seed = isPending.indexOf(1); seed >= 0; seed = isPending.indexOf(1, seed)) {
        const component: Component = { pixelIndices: [], touchesBorder: false };
        const visitPixel = (x: number, y: number): void => {
            if (x < 0 || y < 0 || x >= width || y >= height) {
                component.touchesBorder = true;
            } else if (isPending[y * width + x]) {
                isPending[y * width + x] = 0;
                component.pixelIndices.push(y * width + x);
            }
        };
        visitPixel(seed % width, Math.floor(seed / width));
        // The array is also the breadth-first queue: the iterator sees the appended indices.
        for (const index of component.pixelIndices) {
            const x = index % width;
            const y = (index - x) / width;
            visitPixel(x - 1, y);
            visitPixel(x + 1, y);
            visitPixel(x, y - 1);
            visitPixel(x, y + 1);
        }
        components.push(component);
    }
    return components.sort((a, b) => b.pixelIndices.length - a.pixelIndices.length);
}
