import type { Routes } from '../../navigation/routes';
import type { ImageSource } from '../../services/ImageEncoder';
import { BasicsBatchScreen } from './screens/BasicsBatchScreen';
import { BatchScreen } from './screens/BatchScreen';
import { DraftReviewScreen } from './screens/DraftReviewScreen';
import { DraftsScreen } from './screens/DraftsScreen';
import { GarmentEditorScreen } from './screens/GarmentEditorScreen';
import { GarmentScreen } from './screens/GarmentScreen';

export type WardrobeParams = {
    Garment: { garmentId: string };
    /** Without `garmentId` it adds a garment. `sources` are photos to add to the form. */
    GarmentEditor: { garmentId?: string; sources?: ImageSource[] } | undefined;
    BasicsBatch: undefined;
    Batch: { batchId: string };
    Drafts: undefined;
    DraftReview: { garmentId: string };
};

export const wardrobeRoutes: Routes<WardrobeParams> = {
    Garment: GarmentScreen,
    GarmentEditor: GarmentEditorScreen,
    BasicsBatch: BasicsBatchScreen,
    Batch: BatchScreen,
    Drafts: DraftsScreen,
    DraftReview: DraftReviewScreen,
};
