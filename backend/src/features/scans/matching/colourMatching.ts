import { type Colour, getColourLab, type Lab } from '@lapel/domain/garments/colours';

import { getColourDistance } from '../../vision/attributes/colourClusters';
import { type PileRegion, selectDisjointRegions } from './pileRegions';

export interface ColouredGarment {
    id: string;
    /** The main colour comes first. */
    colours: Colour[];
}

interface ColourMatch {
    garmentId: string;
    /** From 0 to 1. */
    similarity: number;
    regionCount: number;
}

/** A colour name covers a wide range of shades, and the light of the room is unknown. */
const MAX_COLOUR_DISTANCE = 17;
const MIN_COVERED_SHARE = 0.8;
const MIN_MAIN_COLOUR_SHARE = 0.3;
const MAX_FLOOR_SHARE = 0.25;
const MAX_GARMENTS_PER_REGION = 2;
/** Subtracted for each colour of a garment that the region does not show. */
const MISSING_COLOUR_PENALTY = 0.2;

function getSimilarity(samples: Lab[], colours: Lab[]): number {
    const distancesByColour = colours.map((colour) =>
        samples.map((sample) => getColourDistance(sample, colour)),
    );
    const getCloseShare = (distances: number[]): number =>
        distances.filter((distance) => distance < MAX_COLOUR_DISTANCE).length / samples.length;
    const shares = distancesByColour.map(getCloseShare);
    const leastDistances = samples.map((_, index) =>
        Math.min(
            MAX_COLOUR_DISTANCE,
            ...distancesByColour.map((distances) => distances[index] ?? Infinity),
        ),
    );
    if (
        (shares[0] ?? 0) < MIN_MAIN_COLOUR_SHARE ||
        getCloseShare(leastDistances) < MIN_COVERED_SHARE
    ) {
        return 0;
    }
    const meanDistance = leastDistances.reduce((sum, distance) => sum + distance) / samples.length;
    const missingCount = shares.filter((share) => share === 0).length;
    return 1 - meanDistance / MAX_COLOUR_DISTANCE - missingCount * MISSING_COLOUR_PENALTY;
}

/** Offers garments for the largest regions that show only their colours. Ties keep their order. */
export function matchByColour(
    regions: readonly PileRegion[],
    garments: readonly ColouredGarment[],
): ColourMatch[] {
    const palettes = new Map<string, { colours: Lab[]; garmentIds: string[] }>();
    for (const { id, colours } of garments) {
        const palette = palettes.get(colours.join()) ?? {
            colours: colours.map(getColourLab),
            garmentIds: [],
        };
        palette.garmentIds.push(id);
        palettes.set(colours.join(), palette);
    }

    const rankedRegions = regions
        .filter(({ floorShare }) => floorShare <= MAX_FLOOR_SHARE)
        .sort((first, second) => second.cells.length - first.cells.length)
        .map((region) => ({
            region,
            offers: [...palettes.values()]
                .flatMap(({ colours, garmentIds }) => {
                    const similarity = getSimilarity(region.colourSamples, colours);
                    return similarity > 0
                        ? garmentIds.map((garmentId) => ({ garmentId, similarity }))
                        : [];
                })
                .sort((first, second) => second.similarity - first.similarity)
                .slice(0, MAX_GARMENTS_PER_REGION),
        }))
        .filter(({ offers }) => offers.length > 0);

    const matches = new Map<string, ColourMatch>();
    for (const { garmentId, similarity } of selectDisjointRegions(rankedRegions).flatMap(
        ({ offers }) => offers,
    )) {
        const previous = matches.get(garmentId);
        matches.set(garmentId, {
            garmentId,
            similarity: Math.max(similarity, previous?.similarity ?? 0),
            regionCount: (previous?.regionCount ?? 0) + 1,
        });
    }
    return [...matches.values()];
}
