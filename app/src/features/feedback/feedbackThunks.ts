import {
    type Feedback,
    type FeedbackKind,
    type FeedbackPiece,
    type FeedbackTag,
    toFeedbackPiece,
} from '@lapel/domain/outfits/feedback';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { type Change, createDocument, updateDocument } from '@lapel/domain/sync/change';

import { createId } from '../../store/createId';
import type { AppThunk } from '../../store/types';
import { selectOutfitGarments } from '../outfits/outfitsSelectors';
import { selectDocument } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';

/** `pieces` may be whole garments, of which only the judged attributes are stored. */
export function createFeedbackChange(feedback: Omit<Feedback, 'deletedAt'>): Change {
    const pieces = feedback.pieces.map(toFeedbackPiece);
    return createDocument('feedback', { ...feedback, pieces, deletedAt: null });
}

/** One entry for each wear, so that a changed answer replaces the earlier one. */
export function getWearFeedbackId(outfit: Outfit): string {
    return `${outfit.id}_${outfit.wornAt ?? 0}`;
}

export function recordWearFeedback(
    outfit: Outfit,
    answer: { kind: FeedbackKind; tags: FeedbackTag[] },
): AppThunk {
    return (dispatch, getState, { services }) => {
        const id = getWearFeedbackId(outfit);
        const change = selectDocument(getState(), 'feedback', id)
            ? updateDocument('feedback', id, answer)
            : createFeedbackChange({
                  ...answer,
                  id,
                  createdAt: services.clock.now(),
                  outfitId: outfit.id,
                  pieces: selectOutfitGarments(getState(), outfit.itemIds),
              });
        dispatch(commitChanges([change]));
    };
}

/** Returns the changes that undo it. */
export function recordSwipe(pieces: FeedbackPiece[], isLiked: boolean): AppThunk<Change[]> {
    return (dispatch, _getState, { services }) =>
        dispatch(
            commitChanges([
                createFeedbackChange({
                    id: createId(),
                    createdAt: services.clock.now(),
                    outfitId: null,
                    kind: isLiked ? 'swipeLike' : 'swipeDislike',
                    tags: [],
                    pieces,
                }),
            ]),
        );
}
