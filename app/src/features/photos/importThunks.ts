import { type ErrorReason, getErrorReason } from '@lapel/domain/core/errors';
import { createDocument, updateDocument } from '@lapel/domain/sync/change';
import { createDraft, getDraftFields } from '@lapel/domain/wardrobe/drafts';
import { createPhoto } from '@lapel/domain/wardrobe/photoEdits';

import { selectLanguage } from '../../i18n/useLanguage';
import type { ImageSource } from '../../services/ImageEncoder';
import { createId } from '../../store/createId';
import type { AppThunk } from '../../store/types';
import { selectCanReachServer } from '../auth/sessionSelectors';
import { selectDocument, selectDocumentsById, selectProfile } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';
import { assertWardrobeCapacity } from '../wardrobe/wardrobeThunks';
import { analysePhotos, removeBackground, saveCutouts } from './analysisThunks';
import { selectImportProgress, selectNextImportItem } from './importSelectors';
import { storePhoto } from './photoFileThunks';
import { importCleared, type ImportItem, importItemChanged, importStarted } from './photosSlice';

/** After this many failures, other than a lost connection, a photo is left to fill in by hand. */
const MAX_FAILED_CALL_COUNT = 3;

const CONNECTION_REASONS: ErrorReason[] = ['offline', 'unauthenticated', 'sessionRevoked'];
const TRANSIENT_REASONS: ErrorReason[] = ['timeout', 'internal'];
const ANALYSIS_REFUSALS: ErrorReason[] = ['limitReached', 'aiConsentRequired'];

/** Queues one draft for each source. The first `analysisCount` of them are analysed. */
export function startImport(sources: readonly ImageSource[], analysisCount: number): AppThunk {
    return (dispatch, getState) => {
        const { pendingIds } = selectImportProgress(getState());
        dispatch(assertWardrobeCapacity(sources.length + pendingIds.size));
        if (pendingIds.size === 0) {
            dispatch(importCleared());
        }
        const items = sources.map((source, index): ImportItem => ({
            id: createId(),
            source,
            status: 'queued',
            isAnalysisRequested: index < analysisCount,
            failedCallCount: 0,
            failure: null,
            typeCandidates: [],
        }));
        dispatch(importStarted(items));
    };
}

function storeDraft({ id, source }: ImportItem): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        if (id in selectDocumentsById(getState(), 'garments')) {
            return;
        }
        await dispatch(storePhoto(source, id));
        const now = services.clock.now();
        dispatch(
            commitChanges([
                createDocument('garments', createDraft(id, id, now)),
                createDocument('garmentPhotos', createPhoto(id, id, now)),
            ]),
        );
    };
}

/** Turns each queued source into a draft. It needs no network. */
export function storeImportItems(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const getNextItem = (): ImportItem | undefined =>
            selectNextImportItem(getState(), 'queued');
        for (let item = getNextItem(); item; item = getNextItem()) {
            const { id } = item;
            try {
                await dispatch(storeDraft(item));
                const status = selectProfile(getState()).photoConsent ? 'stored' : 'finished';
                dispatch(importItemChanged({ id, status }));
            } catch (error) {
                const failure = getErrorReason(error);
                dispatch(importItemChanged({ id, status: 'failed', failure }));
            }
        }
    };
}

function processDraft({ id, isAnalysisRequested }: ImportItem): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const garment = selectDocument(getState(), 'garments', id);
        if (garment === undefined) {
            return;
        }
        if (!isAnalysisRequested || !garment.isDraft) {
            dispatch(saveCutouts([await dispatch(removeBackground(id))]));
            return;
        }
        const analysis = await dispatch(analysePhotos([id], id));
        const fields = getDraftFields(analysis, selectLanguage(getState()));
        // Saving a draft clears `isDraft`, so a late result never replaces what the user entered.
        const expected = { isDraft: true, deletedAt: null };
        dispatch(commitChanges([updateDocument('garments', id, fields, expected)]));
        dispatch(saveCutouts(analysis.cutouts));
        dispatch(importItemChanged({ id, typeCandidates: analysis.typeCandidates }));
    };
}

/** Analyses or cuts out each stored draft. Rejects where the same photo should be tried again. */
export function processImportItems(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const getNextItem = (): ImportItem | undefined =>
            selectCanReachServer(getState())
                ? selectNextImportItem(getState(), 'stored')
                : undefined;
        for (let item = getNextItem(); item; item = getNextItem()) {
            const { id, isAnalysisRequested } = item;
            try {
                await dispatch(processDraft(item));
            } catch (error) {
                const reason = getErrorReason(error);
                if (CONNECTION_REASONS.includes(reason)) {
                    throw error;
                }
                if (isAnalysisRequested && ANALYSIS_REFUSALS.includes(reason)) {
                    dispatch(importItemChanged({ id, isAnalysisRequested: false }));
                    continue;
                }
                const failedCallCount = item.failedCallCount + 1;
                if (TRANSIENT_REASONS.includes(reason) && failedCallCount < MAX_FAILED_CALL_COUNT) {
                    dispatch(importItemChanged({ id, failedCallCount }));
                    throw error;
                }
            }
            dispatch(importItemChanged({ id, status: 'finished' }));
        }
    };
}
