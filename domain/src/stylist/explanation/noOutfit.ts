import type { SuggestionInput } from '../inputs';
import type { Piece } from '../pieces/piece';
import type { NoOutfit } from '../results';
import { type Candidates, filterCandidates } from '../search/candidates';
import { canFillSlot, canFormOutfit, listMissingSlots } from '../slots';
import { createWriter } from './writer';

const SLOT_MESSAGE_IDS = { top: 'aTop', bottom: 'aBottom', shoes: 'someShoes' } as const;

/** Says what is missing and what is in the laundry, after a search that found nothing. */
export function explainNoOutfit(
    input: SuggestionInput,
    candidates: Candidates,
    lockedPieces: readonly Piece[],
): NoOutfit {
    const writer = createWriter(input.context);
    const hasPinnedSet = (input.pinnedIds?.length ?? 0) > 0 && !input.isFilledFromWardrobe;
    const listWearablePieces = ({ usablePieces }: Candidates): Piece[] => {
        // A locked top or bottom rules out every dress.
        const isSeparate = lockedPieces.some(({ position }) =>
            ['top', 'bottom'].includes(position),
        );
        return [...usablePieces, ...lockedPieces].filter(
            ({ position }) => position !== 'dress' || !isSeparate,
        );
    };
    const wearablePieces = listWearablePieces(candidates);
    if (canFormOutfit(wearablePieces)) {
        return {
            kind: 'noOutfit',
            cause: 'exhausted',
            missingSlots: [],
            unavailableIds: [],
            canFillFromWardrobe: false,
            message: writer.write('exhausted'),
        };
    }

    const missingSlots = listMissingSlots(wearablePieces);
    const unavailablePieces = candidates.unavailablePieces.filter(
        (piece) =>
            hasPinnedSet ||
            piece.position === 'dress' ||
            missingSlots.some((slot) => canFillSlot(piece, slot)),
    );
    const isPinnedUnavailable =
        hasPinnedSet && wearablePieces.length === 0 && unavailablePieces.length > 0;
    const names = writer.listNames(unavailablePieces);
    const slots = writer.joinList(
        Object.entries(SLOT_MESSAGE_IDS)
            .filter(([slot]) => missingSlots.some((missingSlot) => missingSlot === slot))
            .map(([, messageId]) => writer.writeFragment(messageId)),
    );
    const sentences = isPinnedUnavailable
        ? [writer.write('pinnedUnavailable', { names })]
        : [
              writer.write(hasPinnedSet ? 'pinnedIncomplete' : 'wardrobeIncomplete', { slots }),
              ...(unavailablePieces.length > 0 ? [writer.write('notClean', { names })] : []),
          ];
    return {
        kind: 'noOutfit',
        cause: isPinnedUnavailable ? 'pinnedUnavailable' : 'missingSlots',
        missingSlots,
        unavailableIds: unavailablePieces.map(({ garment }) => garment.id),
        canFillFromWardrobe:
            hasPinnedSet &&
            canFormOutfit(
                listWearablePieces(filterCandidates({ ...input, isFilledFromWardrobe: true })),
            ),
        message: sentences.join(' '),
    };
}
