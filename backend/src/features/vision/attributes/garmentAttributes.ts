import type { GarmentAnalysis } from '@lapel/domain/contracts/vision';
import { ANALYSED_FIELDS, type AnalysedField } from '@lapel/domain/garments/garment';
import { getTypeDefaults } from '@lapel/domain/garments/garmentTypes';

import { type CareLabel, keepFirstOfEachGroup } from '../careLabels/careLabel';
import { combineAngles } from './classifier';
import { chooseColours } from './colourChoice';
import { findColourClusters } from './colourClusters';
import { chooseMaterial, estimateCare, estimateFit, estimateOccasions } from './estimates';
import type { GarmentView } from './garmentView';
import { chooseType } from './typeChoice';

export type GarmentAttributes = Omit<GarmentAnalysis, 'cutouts'>;

const COVER_WEIGHT = 1.5;
const DOUBTFUL_MASK_WEIGHT = 0.3;
/** Below this probability the main colour or the pattern is marked as an estimate. */
const MIN_SURE_PROBABILITY = 0.55;

/** Derives the garment's fields from its `views`, the cover first, and its care `labels`. */
export function describeGarment(views: GarmentView[], labels: CareLabel[]): GarmentAttributes {
    const bestView = views.find((view) => !view.isDoubtful) ?? views[0];
    if (!bestView) {
        throw new Error('Expected at least one view');
    }
    const rankings = combineAngles(
        views.map(({ classification, isDoubtful }, index) => ({
            classification,
            weight: (index === 0 ? COVER_WEIGHT : 1) * (isDoubtful ? DOUBTFUL_MASK_WEIGHT : 1),
        })),
    );
    const { type, typeCandidates } = chooseType(rankings, bestView.isDoubtful);
    const [pattern] = rankings.patterns;
    const [family] = rankings.colours;
    const labelFibre = labels.find((label) => label.material)?.material ?? null;
    const labelCare = keepFirstOfEachGroup(labels.flatMap((label) => label.care));
    const material = chooseMaterial(type, labelFibre);
    const fit = estimateFit(type, bestView.isDoubtful ? null : bestView.mask);

    const isEstimated: Record<AnalysedField, boolean> = {
        type: typeCandidates.length > 0,
        colours: bestView.isDoubtful || family.probability < MIN_SURE_PROBABILITY,
        pattern: bestView.isDoubtful || pattern.probability < MIN_SURE_PROBABILITY,
        material: labelFibre === null,
        care: labelCare.length === 0,
        fit: fit !== null,
        occasions: true,
    };
    return {
        type,
        typeCandidates,
        category: getTypeDefaults(type).category,
        colours: chooseColours(family.value, pattern.value, findColourClusters(bestView.crop)),
        pattern: pattern.value,
        material,
        care: labelCare.length > 0 ? labelCare : estimateCare(type, material),
        fit,
        occasions: estimateOccasions(type, family.value, pattern.value),
        estimatedFields: ANALYSED_FIELDS.filter((field) => isEstimated[field]),
    };
}
