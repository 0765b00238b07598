import type { NoOutfit } from '@lapel/domain/stylist/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/core/action';
import { StateView } from '../../../components/core/StateView';
import { useWardrobeActions } from '../useWardrobeActions';

interface NoOutfitViewProps {
    noOutfit: NoOutfit;
    /** Takes the place of the default next step. */
    action?: Action;
    /** A sentence after the engine's message. */
    note?: string;
}

/** Names what is missing or in the laundry, with the step that helps. */
export function NoOutfitView({ noOutfit, action, note }: NoOutfitViewProps): ReactElement {
    const { t } = useTranslation('outfits');
    const { laundryAction, addAction } = useWardrobeActions();
    const [firstAction, secondAction] = [
        ...(action ? [action] : []),
        ...(noOutfit.unavailableIds.length > 0 ? [laundryAction] : []),
        addAction,
    ];
    return (
        <StateView
            artwork={noOutfit.unavailableIds.length > 0 ? 'washing-machine' : 'hanger'}
            title={t(`states.${noOutfit.cause}`)}
            message={note ? `${noOutfit.message} ${note}` : noOutfit.message}
            action={firstAction}
            secondaryAction={secondAction}
        />
    );
}
