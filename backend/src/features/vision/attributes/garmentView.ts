import type { Photo } from '../decodePhoto';
import type { ModelRuntime } from '../inference/modelRuntime';
import type { RgbaImage } from '../raster';
import {
    type Segmentation,
    type SegmentationOptions,
    segmentGarment,
} from '../segmentation/segmentation';
import { type Classification, classifyCrop } from './classifier';
import { cropGarment } from './garmentCrop';

/** Everything that the models compute for one photo of a garment. */
export interface GarmentView extends Segmentation {
    photo: Photo;
    crop: RgbaImage;
    classification: Classification;
}

export async function computeGarmentView(
    runtime: ModelRuntime,
    photo: Photo,
    options: SegmentationOptions,
): Promise<GarmentView> {
    const segmentation = await segmentGarment(runtime, photo, options);
    const crop = await cropGarment(photo.image, segmentation.mask);
    return { ...segmentation, photo, crop, classification: await classifyCrop(runtime, crop) };
}
