import {
    rateOutfitContract,
    type StylingNote,
    suggestOutfitsContract,
    type SuggestOutfitsOutput,
    toSuggestOutfitsOutput,
} from '@lapel/domain/contracts/outfits';
import type { SuggestionInput } from '@lapel/domain/stylist/inputs';
import { rateOutfit } from '@lapel/domain/stylist/rateOutfit';
import { suggestOutfits } from '@lapel/domain/stylist/suggestOutfits';

import { type Callables, type CallContext, createCallable } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';
import { getAccountReference } from '../../infrastructure/firestorePaths';
import { writeStylingNote } from './stylingNote';

function handleSuggestion(
    { firestore }: CoreDependencies,
    input: SuggestionInput,
    { uid, plan, requestId, now, writeOnCommit }: CallContext,
): SuggestOutfitsOutput {
    const output = toSuggestOutfitsOutput(suggestOutfits(input), requestId, (itemIds, weather) =>
        plan === 'stylist' ? writeStylingNote(input, itemIds, weather) : null,
    );
    if (output.kind === 'noOutfit') {
        return output;
    }
    const notes = getAccountReference(firestore, uid).collection('stylingNotes');
    for (const { id, stylingNote } of output.outfits) {
        if (stylingNote !== null) {
            const note: StylingNote = { text: stylingNote, createdAt: now };
            writeOnCommit((transaction) => transaction.set(notes.doc(id), note));
        }
    }
    return output;
}

export function createOutfitsFunctions(dependencies: CoreDependencies): Callables {
    return {
        suggestOutfits: createCallable(dependencies, suggestOutfitsContract, {
            handle: (input, context) => handleSuggestion(dependencies, input, context),
            isCounted: (output) => output.kind === 'outfits',
        }),
        rateOutfit: createCallable(dependencies, rateOutfitContract, { handle: rateOutfit }),
    };
}
