import type { Photo } from '../decodePhoto';
import type { ModelRuntime } from '../inference/modelRuntime';
import { type CareLabel, parseCareLabel } from './careLabel';
import { detectText } from './textDetection';
import { recogniseText } from './textRecognition';

/** Lines read in the photo with the most text, the next one, and so on. It bounds the OCR time. */
const LINE_LIMITS = [24, 12, 3, 3, 3];

/** Returns those of `photos` that show a care label, with what each says. */
export async function readCareLabels(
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
