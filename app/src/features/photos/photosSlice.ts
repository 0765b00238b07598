import type { ErrorReason } from '@lapel/domain/core/errors';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';
import type { ImageFormat } from '@lapel/domain/photos/imageFile';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImageSource } from '../../services/ImageEncoder';

/** An original or a cut-out on this phone: a thumbnail and, unless evicted, the full-size file. */
export interface LocalImage {
    /** The media key. An original's is its photo id. */
    key: string;
    photoId: string;
    format: ImageFormat;
    aspectRatio: number;
    /** The size of the full-size file, or null once it has been evicted. */
    byteCount: number | null;
    storedAt: number;
    /** After `attempted`, the server may have a copy although its response never came. */
    uploadStatus: 'none' | 'attempted' | 'uploaded';
    /** When the image is deleted unless a photo document refers to it by then. */
    expiresAt: number | null;
}

export interface ImportItem {
    /** Also the id of its draft, photo and analysis request, so that no step happens twice. */
    id: string;
    source: ImageSource;
    status: 'queued' | 'stored' | 'finished' | 'failed';
    /** Whether the user accepted the cost of analysing this photo. */
    isAnalysisRequested: boolean;
    failedCallCount: number;
    failure: ErrorReason | null;
    typeCandidates: GarmentType[];
}

/** The screen that receives the photos of a pick. */
export type PhotoTarget = { screen: 'GarmentEditor'; garmentId?: string } | { screen: 'Import' };

interface PhotosState {
    images: Record<string, LocalImage | undefined>;
    importItems: ImportItem[];
    /** Set while the system picker is open, during which Android may end the app. */
    pickTarget: PhotoTarget | null;
}

const initialState: PhotosState = { images: {}, importItems: [], pickTarget: null };

export const photosSlice = createSlice({
    name: 'photos',
    initialState,
    reducers: {
        imageStored(state, { payload: image }: PayloadAction<LocalImage>) {
            state.images[image.key] = image;
        },
        imagesChanged(
            state,
            { payload }: PayloadAction<{ keys: string[]; fields: Partial<LocalImage> }>,
        ) {
            for (const key of payload.keys) {
                Object.assign(state.images[key] ?? {}, payload.fields);
            }
        },
        imagesRemoved(state, { payload: keys }: PayloadAction<string[]>) {
            keys.forEach((key) => Reflect.deleteProperty(state.images, key));
        },
        importStarted(state, { payload: items }: PayloadAction<ImportItem[]>) {
            state.importItems.push(...items);
        },
        importItemChanged(
            state,
            { payload }: PayloadAction<Pick<ImportItem, 'id'> & Partial<ImportItem>>,
        ) {
            Object.assign(state.importItems.find(({ id }) => id === payload.id) ?? {}, payload);
        },
        importFailuresDismissed(state, { payload: reason }: PayloadAction<ErrorReason>) {
            state.importItems = state.importItems.filter(({ failure }) => failure !== reason);
        },
        importCleared(state) {
            state.importItems = [];
        },
        pickTargetChanged(state, { payload: target }: PayloadAction<PhotoTarget | null>) {
            state.pickTarget = target;
        },
    },
});

export const {
    imageStored,
    imagesChanged,
    imagesRemoved,
    importStarted,
    importItemChanged,
    importFailuresDismissed,
    importCleared,
    pickTargetChanged,
} = photosSlice.actions;
