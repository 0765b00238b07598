import type { Routes } from '../../navigation/routes';

export type WardrobeParams = {
    Garment: { garmentId: string };
    /** Without `garmentId` it adds a garment, starting from the photos in `photoIds`. */
    GarmentEditor: { garmentId?: string; photoIds?: string[] } | undefined;
    BasicsBatch: undefined;
    Batch: { batchId: string };
};

export const wardrobeRoutes: Partial<Routes<WardrobeParams>> = {};
