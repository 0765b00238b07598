import type { GarmentAnalysis } from '@lapel/domain/contracts/vision';
import { ANALYSED_FIELDS, type AnalysedField } from '@lapel/domain/garments/garment';
import { getTypeDefaults } from '@lapel/domain/garments/garmentTypes';

import { keepFirstOfEachGroup, parseCareLabel, type CareLabel } from './careLabels/careLabel';
import { combineAngles } from './attributes/classifier';
import { chooseColours } from './attributes/colourChoice';
import { findColourClusters } from './attributes/colourClusters';
import type { Photo } from './decodePhoto';
import {
    chooseMaterial,
    estimateCare,
    estimateFit,
    estimateOccasions,
} from './attributes/estimates';
import { computeGarmentView, type GarmentView } from './attributes/garmentView';
import type { ModelRuntime } from './inference/modelRuntime';
import { detectText } from './careLabels/textDetection';
import { recogniseText } from './careLabels/textRecognition';
import { chooseType } from './attributes/typeChoice';

export type GarmentAttributes = Omit<GarmentAnalysis, 'cutouts'>;

export interface PhotoAnalysis {
    attributes: GarmentAttributes;
    /** One for each photo that is not a care label, in the order of the photos. */
    views: GarmentView[];
}

const COVER_WEIGHT = 1.5;
const DOUBTFUL_MASK_WEIGHT = 0.3;
/** Below this probability the main colour or the pattern is marked as an estimate. */
const MIN_SURE_PROBABILITY = 0.55;
/** Lines read in the photo with the most text, the next one, and so on. It bounds the OCR time. */
const LINE_LIMITS = [24, 12, 3, 3, 3];

async function readCareLabels(
    runtime: ModelRuntime,
    photos: Photo[],
): Promise<Map<Photo, CareLabel>> {
    const detections = [];
    for (const photo of photos) {
        detections.push({ photo, boxes: await detectText(runtime, photo.image) });
    }
    detections.sort((a, b) => b.boxes.length - a.boxes.length);

    const labels = new Map<Photo, CareLabel>();
    for (const [rank, { photo, boxes }] of detections.entries()) {
        const lines = await recogniseText(runtime, photo.image, boxes.slice(0, LINE_LIMITS[rank]));
        const label = parseCareLabel(lines);
        if (label) {
            labels.set(photo, label);
        }
    }
    return labels;
}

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

/** Analyses the photos of one garment, the cover first. Any of them may show its care label. */
export async function analysePhotos(
    runtime: ModelRuntime,
    photos: Photo[],
): Promise<PhotoAnalysis> {
    const labels = await readCareLabels(runtime, photos);
    const garmentPhotos = photos.filter((photo) => !labels.has(photo));
    const views: GarmentView[] = [];
    for (const photo of garmentPhotos) {
        views.push(await computeGarmentView(runtime, photo));
    }
    // With nothing but labels the cover is all there is to go by, and it may show only the label.
    for (const cover of views.length === 0 ? photos.slice(0, 1) : []) {
        views.push({ ...(await computeGarmentView(runtime, cover)), isDoubtful: true });
    }
    return { attributes: describeGarment(views, [...labels.values()]), views };
}
