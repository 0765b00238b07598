import { describeGarment, type GarmentAttributes } from './attributes/garmentAttributes';
import { computeGarmentView, type GarmentView } from './attributes/garmentView';
import { readCareLabels } from './careLabels/labelReading';
import type { Photo } from './decodePhoto';
import type { ModelRuntime } from './inference/modelRuntime';
import type { SegmentationOptions } from './segmentation/segmentation';

interface PhotoAnalysis {
    attributes: GarmentAttributes;
    /** One for each photo that is not a care label, in the order of the photos. */
    views: GarmentView[];
}

/** Analyses the photos of one garment, the cover first. Any of them may show its care label. */
export async function analysePhotos(
    runtime: ModelRuntime,
    photos: Photo[],
    options: SegmentationOptions = {},
): Promise<PhotoAnalysis> {
    const labels = await readCareLabels(runtime, photos);
    const views: GarmentView[] = [];
    for (const photo of photos.filter((photo) => !labels.has(photo))) {
        views.push(await computeGarmentView(runtime, photo, options));
    }
    const [cover] = photos;
    if (views.length === 0 && cover) {
        // Every photo shows a label, so the cover may not show the whole garment.
        views.push({ ...(await computeGarmentView(runtime, cover, options)), isDoubtful: true });
    }
    return { attributes: describeGarment(views, [...labels.values()]), views };
}
