import { type Pattern, patternSchema } from '@lapel/domain/garments/attributes';
import { type ColourFamily, colourFamilySchema } from '@lapel/domain/garments/colours';
import { type GarmentType, garmentTypeSchema } from '@lapel/domain/garments/garmentTypes';
import { z } from 'zod';

import manifest from '../../../../models/manifest.json';
import { MODEL_FILES } from '../inference/modelFiles';
import type { ModelRuntime } from '../inference/modelRuntime';
import { type RgbaImage, toPlanarFloats } from '../raster';
import { type Label, labelSchema } from './typeLabels';

/** Classes with their probabilities, the likeliest first. */
type Ranking<Class> = [Scored<Class>, ...Scored<Class>[]];

export interface Scored<Class> {
    value: Class;
    probability: number;
}

/** The classifier's outputs. Probabilities are in the order of the manifest's class lists. */
export interface Classification {
    labels: Float32Array;
    subtypes: Float32Array;
    patterns: Float32Array;
    colours: Float32Array;
}

export interface Rankings {
    labels: Ranking<Label>;
    subtypes: Ranking<GarmentType>;
    patterns: Ranking<Pattern>;
    colours: Ranking<ColourFamily>;
}

interface WeightedClassification {
    classification: Classification;
    weight: number;
}

const CLASSES = z
    .object({
        labels: z.array(labelSchema),
        subtypes: z.array(garmentTypeSchema),
        patterns: z.array(patternSchema),
        colours: z.array(colourFamilySchema),
    })
    .parse(manifest);

/** Classifies a crop made by `cropGarment`. */
export async function classifyCrop(
    runtime: ModelRuntime,
    crop: RgbaImage,
): Promise<Classification> {
    const outputs = await runtime.runModel(MODEL_FILES.classifier, {
        data: toPlanarFloats(crop),
        dims: [1, crop.channels, crop.height, crop.width],
    });
    return {
        labels: outputs.getTensor('labels').data,
        subtypes: outputs.getTensor('subtypes').data,
        patterns: outputs.getTensor('patterns').data,
        colours: outputs.getTensor('colours').data,
    };
}

function rankClasses<Class>(
    classes: Class[],
    output: keyof Rankings,
    angles: WeightedClassification[],
): Ranking<Class> {
    // An angle that is sure counts for more than a close-up or a side view that is not.
    const votes = angles.map(({ classification, weight }) => ({
        probabilities: classification[output],
        weight: weight * Math.max(...classification[output]) ** 2,
    }));
    const totalWeight = votes.reduce((sum, vote) => sum + vote.weight, 0);
    const [first, ...others] = classes
        .map((value, index) => ({
            value,
            probability: votes.reduce(
                (sum, vote) => sum + ((vote.probabilities[index] ?? 0) * vote.weight) / totalWeight,
                0,
            ),
        }))
        .sort((a, b) => b.probability - a.probability);
    if (!first) {
        throw new Error(`The classifier's manifest lists no ${output}`);
    }
    return [first, ...others];
}

/** Combines the classifications of several photos of one garment. */
export function combineAngles(angles: WeightedClassification[]): Rankings {
    return {
        labels: rankClasses(CLASSES.labels, 'labels', angles),
        subtypes: rankClasses(CLASSES.subtypes, 'subtypes', angles),
        patterns: rankClasses(CLASSES.patterns, 'patterns', angles),
        colours: rankClasses(CLASSES.colours, 'colours', angles),
    };
}
