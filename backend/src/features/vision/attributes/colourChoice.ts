import type { Pattern } from '@lapel/domain/garments/attributes';
import {
    type Colour,
    type ColourFamily,
    COLOURS,
    getColourFamily,
    getColourLab,
    type Lab,
} from '@lapel/domain/garments/colours';
import { MAX_COLOUR_COUNT } from '@lapel/domain/garments/garment';

import { type ColourCluster, findMinimum, getColourDistance } from './colourClusters';

/** A finer shade, such as cream, must be this much closer than its family's own colour. */
const SHADE_PENALTY = 4;
/** How much colour distance a cluster's size outweighs when the main cluster is chosen. */
const SHARE_BONUS = 40;
const MIN_SECONDARY_SHARE = 0.12;
const MIN_SECONDARY_DISTANCE = 24;
const MAX_NEUTRAL_CHROMA = 13;
/** Indoors, white fabric is photographed as light grey and black fabric as charcoal. */
const MIN_WHITE_LIGHTNESS = 62;
const MAX_BLACK_LIGHTNESS = 27;

function getShadeCost(colour: Colour, lab: Lab): number {
    const penalty = colour === getColourFamily(colour) ? 0 : SHADE_PENALTY;
    return getColourDistance(getColourLab(colour), lab) + penalty;
}

function findNearestShade(shades: Colour[], lab: Lab): Colour {
    return findMinimum(shades, (shade) => getShadeCost(shade, lab));
}

function nameSecondaryColour(lab: Lab): Colour {
    const [lightness, a, b] = lab;
    if (Math.hypot(a, b) > MAX_NEUTRAL_CHROMA) {
        return findNearestShade(COLOURS, lab);
    }
    if (lightness >= MIN_WHITE_LIGHTNESS) {
        return 'white';
    }
    return lightness <= MAX_BLACK_LIGHTNESS ? 'black' : 'grey';
}

/** Whether `cluster` is only the blurred boundary between `main` and a third colour. */
function isBlend(cluster: ColourCluster, main: ColourCluster, clusters: ColourCluster[]): boolean {
    const distanceToMain = getColourDistance(cluster.lab, main.lab);
    return clusters.some((other) => {
        const span = getColourDistance(other.lab, main.lab);
        const detour = distanceToMain + getColourDistance(cluster.lab, other.lab);
        return other.share >= MIN_SECONDARY_SHARE && span > distanceToMain && detour < span * 1.1;
    });
}

/**
 * Names the garment's colours, the main one first. The classifier decides `mainFamily`, because it
 * allows for the lighting; `clusters` decide its shade and the other colours.
 */
export function chooseColours(
    mainFamily: ColourFamily,
    pattern: Pattern,
    clusters: ColourCluster[],
): Colour[] {
    if (clusters.length === 0) {
        return [mainFamily];
    }
    const shades = COLOURS.filter((colour) => getColourFamily(colour) === mainFamily);
    const main = findMinimum(
        clusters,
        ({ lab, share }) => getShadeCost(findNearestShade(shades, lab), lab) - share * SHARE_BONUS,
    );
    const colours = [findNearestShade(shades, main.lab)];

    // On a solid garment the other clusters are shadows and highlights.
    for (const cluster of pattern === 'solid' ? [] : clusters) {
        const colour = nameSecondaryColour(cluster.lab);
        if (
            cluster.share >= MIN_SECONDARY_SHARE &&
            getColourDistance(cluster.lab, main.lab) >= MIN_SECONDARY_DISTANCE &&
            !isBlend(cluster, main, clusters) &&
            !colours.map(getColourFamily).includes(getColourFamily(colour))
        ) {
            colours.push(colour);
        }
    }
    return colours.slice(0, MAX_COLOUR_COUNT);
}
