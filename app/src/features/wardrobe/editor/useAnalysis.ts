import { analyseGarmentContract } from '@lapel/domain/contracts/vision';
import { isRefusal } from '@lapel/domain/core/errors';
import {
    type GarmentFormValues,
    getAnalysisValues,
    getCoverPhotoId,
} from '@lapel/domain/wardrobe/garmentForm';
import { getCutoutFields, moveCoverFirst } from '@lapel/domain/wardrobe/photoEdits';
import { useRef, useState } from 'react';

import { playSuccessHaptic } from '../../../components/core/haptics';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { createId } from '../../../store/createId';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { analysePhotos, ANALYSIS_COUNTER, saveCutouts } from '../../photos/analysisThunks';
import { useRemainingCount } from '../../subscription/subscriptionHooks';
import { assertAllowance } from '../../subscription/subscriptionThunks';
import { useProfile } from '../../sync/syncHooks';
import type { GarmentForm } from './useGarmentForm';

export interface Analysis {
    hasConsent: boolean;
    isOnline: boolean;
    remainingCount: number;
    isPending: boolean;
    /** Whether the form holds the analysis of its current photos. */
    isComplete: boolean;
    /** Whether the analysis left a photo's background in, because its cut-out was doubtful. */
    hasDoubtfulCutout: boolean;
    error: unknown;
    run(): Promise<void>;
    /** Runs only where nothing would refuse it. */
    runIfAllowed(): void;
}

function getPhotoSetKey({ photos }: GarmentFormValues): string {
    return photos.map(({ id }) => id).join();
}

export function useAnalysis(form: GarmentForm): Analysis {
    const dispatch = useAppDispatch();
    const handleError = useErrorHandler();
    const profile = useProfile();
    const isOnline = useAppSelector((state) => state.device.isOnline);
    const remainingCount = useRemainingCount(ANALYSIS_COUNTER);
    const hasConsent = analyseGarmentContract.consents.every((consent) => profile[consent]);
    const request = useRef<{ id: string; photoSetKey: string }>(null);
    const [result, setResult] = useState<{ photoSetKey: string; doubtfulIds: string[] }>();

    async function analyseForm(): Promise<void> {
        const values = form.getValues();
        const photoSetKey = getPhotoSetKey(values);
        if (request.current?.photoSetKey !== photoSetKey) {
            dispatch(assertAllowance(ANALYSIS_COUNTER, values.photos.length));
            request.current = { id: createId(), photoSetKey };
        }
        const coverPhotoId = getCoverPhotoId(values);
        const photoIds = moveCoverFirst(values.photos, coverPhotoId).map(({ id }) => id);
        const analysis = await dispatch(analysePhotos(photoIds, request.current.id));
        if (form.isSaved()) {
            dispatch(saveCutouts(analysis.cutouts));
            return;
        }
        form.setValues(getAnalysisValues(analysis));
        const { photos } = form.getValues();
        // A photo that has a cut-out keeps the user's choice of whether to show it.
        const newCutouts = analysis.cutouts.filter(({ photoKey }) =>
            photos.some(({ id, bgRemovedKey }) => id === photoKey && bgRemovedKey === null),
        );
        newCutouts.forEach((cutout) => form.updatePhoto(cutout.photoKey, getCutoutFields(cutout)));
        const doubtfulIds = newCutouts.flatMap((cutout) =>
            cutout.isDoubtful ? cutout.photoKey : [],
        );
        setResult({ photoSetKey, doubtfulIds });
        playSuccessHaptic();
    }

    const action = useAsyncAction(
        () =>
            analyseForm().catch((error: unknown) => {
                // A refusal opens the paywall or the explanation. Other failures show inline.
                if (!isRefusal(error)) {
                    throw error;
                }
                handleError(error);
            }),
        { isErrorInline: true },
    );

    return {
        ...action,
        hasConsent,
        isOnline,
        remainingCount,
        isComplete: result?.photoSetKey === getPhotoSetKey(form.values),
        hasDoubtfulCutout: form.values.photos.some(
            ({ id, bgRemoved }) => !bgRemoved && result?.doubtfulIds.includes(id),
        ),
        runIfAllowed() {
            const photoCount = form.getValues().photos.length;
            if (hasConsent && isOnline && photoCount > 0 && photoCount <= remainingCount) {
                void action.run();
            }
        },
    };
}
