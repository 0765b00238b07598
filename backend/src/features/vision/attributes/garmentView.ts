import { classifyCrop, type Classification } from './classifier';
import type { Photo } from '../decodePhoto';
import { cropGarment } from './garmentCrop';
import type { ModelRuntime } from '../inference/modelRuntime';
import type { RgbaImage } from '../raster';
import {
    segmentGarment,
    type Segmentation,
    type SegmentationOptions,
} from '../segmentation/segmentation';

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
