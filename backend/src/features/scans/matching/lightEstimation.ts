/** The difference in median colour between a region and a garment that it may show. */
export interface ColourShift {
    garmentId: string;
    values: number[];
    probability: number;
}

/** How far the shifts of true matches scatter around the light: lightness, then the chroma axes. */
const BANDWIDTHS = [0.18, 0.04, 0.055];
/** The usual range of the light that remains after a phone's exposure and white balance. */
const LIGHT_RANGES = [0.6, 0.15, 0.3];
const MIN_PROBABILITY = 0.1;
/** Pulls the estimate towards neutral light, with the weight of this many sure matches. */
const NEUTRAL_WEIGHT = 0.1;

export const NEUTRAL_LIGHT = BANDWIDTHS.map(() => 0);

function getAgreement(first: number[], second: number[], widths: number[]): number {
    const squaredDistance = widths.reduce(
        (sum, width, index) => sum + (((first[index] ?? 0) - (second[index] ?? 0)) / width) ** 2,
        0,
    );
    return Math.exp(-squaredDistance / 2);
}

/** Each garment's shift that best supports `light`, so that a large piece has only one vote. */
function listVotes(shifts: ColourShift[], light: number[]): { values: number[]; weight: number }[] {
    const votes = new Map<string, { values: number[]; weight: number }>();
    for (const { garmentId, values, probability } of shifts) {
        const weight = probability ** 2 * getAgreement(values, light, BANDWIDTHS);
        if (weight > (votes.get(garmentId)?.weight ?? 0)) {
            votes.set(garmentId, { values, weight });
        }
    }
    return [...votes.values()];
}

/** Returns the shift that the most garments agree on: the light of the room. */
export function estimateLight(allShifts: ColourShift[]): number[] {
    const shifts = allShifts.filter(({ probability }) => probability >= MIN_PROBABILITY);
    const [best] = shifts
        .map(({ values }) => {
            const votes = listVotes(shifts, values);
            const totalWeight = votes.reduce((sum, { weight }) => sum + weight, NEUTRAL_WEIGHT);
            return {
                votes,
                totalWeight,
                support: totalWeight * getAgreement(values, NEUTRAL_LIGHT, LIGHT_RANGES),
            };
        })
        .sort((first, second) => second.support - first.support);
    if (!best) {
        return NEUTRAL_LIGHT;
    }
    return NEUTRAL_LIGHT.map(
        (_, index) =>
            best.votes.reduce((sum, { values, weight }) => sum + (values[index] ?? 0) * weight, 0) /
            best.totalWeight,
    );
}
