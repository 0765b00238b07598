import { getLocalDate } from '@lapel/domain/core/dates';
import { getErrorReason, ignoreAppError } from '@lapel/domain/core/errors';
import { COLLECTION_NAMES } from '@lapel/domain/sync/collections';
import { toByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import pLimit from 'p-limit';

import type { SharedFile } from '../../../services/FileSharer';
import type { RootState } from '../../../store/rootReducer';
import type { AppThunk } from '../../../store/types';
import { selectCanReachServer } from '../../auth/sessionSelectors';
import { selectStylingNote } from '../../outfits/outfitsSelectors';
import { getFullSizeName } from '../../photos/photoFileThunks';
import { selectDocument, selectDocuments, selectDocumentsById } from '../../sync/syncSelectors';
import { createZipWriter, type ZipWriter } from './zipWriter';

const EXPORT_FORMAT_VERSION = 1;
const IMAGE_CONCURRENCY = 4;

export interface ExportOptions {
    /** Once it is aborted, no further image is read. */
    signal: AbortSignal;
    /** From 0 to 1. */
    onProgress(progress: number): void;
}

export interface ExportResult {
    file: SharedFile;
    missingImageCount: number;
    hasMissingNotes: boolean;
}

interface ImageFile {
    extension: string;
    base64: string;
}

interface StylingNotes {
    textsByOutfitId: Record<string, string>;
    isComplete: boolean;
}

/** The media keys of the originals and cut-outs of every garment in the wardrobe. */
function selectImageKeys(state: RootState): string[] {
    return selectDocuments(state, 'garmentPhotos')
        .filter(({ garmentId }) => selectDocument(state, 'garments', garmentId) !== undefined)
        .flatMap(({ id, bgRemovedKey }) => (bgRemovedKey === null ? [id] : [id, bgRemovedKey]));
}

function readLocalImage(key: string): AppThunk<Promise<ImageFile | null>> {
    return async (_dispatch, getState, { services: { fileStorage } }) => {
        const image = getState().photos.images[key];
        if (image === undefined || image.byteCount === null) {
            return null;
        }
        return fileStorage.readBase64(fileStorage.getUri(getFullSizeName(image))).then(
            (base64) => ({ extension: image.format, base64 }),
            // The cache may have evicted the file during the read.
            () => null,
        );
    };
}

function parseImageDataUrl(url: string): ImageFile {
    return {
        extension: url.slice('data:image/'.length, url.indexOf(';')),
        base64: url.slice(url.indexOf(',') + 1),
    };
}

/** Resolves with the keys of the images that neither this phone nor the server supplied. */
function addImages(
    zip: ZipWriter,
    { signal, onProgress }: ExportOptions,
): AppThunk<Promise<string[]>> {
    return async (dispatch, getState, { services }) => {
        const keys = selectImageKeys(getState());
        const missingKeys: string[] = [];
        let finishedCount = 0;
        let canDownload = selectCanReachServer(getState());

        async function downloadImage(key: string): Promise<ImageFile | null> {
            try {
                return canDownload ? parseImageDataUrl(await services.mediaStore.get(key)) : null;
            } catch (error) {
                // After a network failure, each further image would wait for its own timeout.
                canDownload &&= getErrorReason(error) === 'photoMissing';
                return null;
            }
        }

        async function addImage(key: string): Promise<void> {
            if (signal.aborted) {
                return;
            }
            const image = (await dispatch(readLocalImage(key))) ?? (await downloadImage(key));
            if (image === null) {
                missingKeys.push(key);
            } else if (!signal.aborted) {
                const path = `photos/${key}.${image.extension}`;
                zip.addFile(path, toByteArray(image.base64), { isCompressible: false });
            }
            finishedCount += 1;
            // The last step is `data.json`.
            onProgress(finishedCount / (keys.length + 1));
        }

        const limit = pLimit(IMAGE_CONCURRENCY);
        await Promise.all(keys.map((key) => limit(addImage, key))).finally(limit.clearQueue);
        return missingKeys;
    };
}

function selectCachedNotes(state: RootState): Record<string, string> {
    return Object.fromEntries(
        selectDocuments(state, 'outfits').flatMap(({ id }) => {
            const text = selectStylingNote(state, id);
            return text ? [[id, text]] : [];
        }),
    );
}

/** Falls back to the notes that this phone has shown. */
function readStylingNotes(): AppThunk<Promise<StylingNotes>> {
    return async (_dispatch, getState, { services }) => {
        const state = getState();
        const { owner } = state.session;
        const serverNotes =
            owner !== null && selectCanReachServer(state)
                ? await services.accountReader.listStylingNotes(owner.uid).catch(ignoreAppError)
                : undefined;
        if (serverNotes) {
            return { textsByOutfitId: serverNotes, isComplete: true };
        }
        const { plan, planExpiresAt } = state.subscription;
        const hasNeverPaid = plan === 'free' && planExpiresAt === null;
        return { textsByOutfitId: selectCachedNotes(state), isComplete: hasNeverPaid };
    };
}

/** The phone's copy of every record, with unsynced changes and tombstones. */
function selectRecords(state: RootState): object {
    const { plan, planExpiresAt, usage } = state.subscription;
    return {
        account: { ...state.session.owner, plan, planExpiresAt, usage },
        ...Object.fromEntries(
            COLLECTION_NAMES.map((name) => [name, Object.values(selectDocumentsById(state, name))]),
        ),
    };
}

/** Writes a ZIP file of `data.json` and the photos. Resolves with null if it was aborted. */
export function exportUserData(options: ExportOptions): AppThunk<Promise<ExportResult | null>> {
    return async (dispatch, getState, { services }) => {
        const exportedAt = services.clock.now();
        const records = selectRecords(getState());
        const date = getLocalDate(exportedAt, getState().device.timeZone);
        const file = services.fileSharer.createZipFile(`lapel-${date}.zip`);
        const zip = createZipWriter(file.append);

        const [missingImageKeys, notes] = await Promise.all([
            dispatch(addImages(zip, options)),
            dispatch(readStylingNotes()),
        ]);
        if (options.signal.aborted) {
            return null;
        }
        const userData = {
            formatVersion: EXPORT_FORMAT_VERSION,
            exportedAt,
            ...records,
            stylingNotes: notes.textsByOutfitId,
            missingImageKeys,
        };
        zip.addFile('data.json', strToU8(JSON.stringify(userData, null, 2)), {
            isCompressible: true,
        });
        zip.finish();
        return {
            file,
            missingImageCount: missingImageKeys.length,
            hasMissingNotes: !notes.isComplete,
        };
    };
}
