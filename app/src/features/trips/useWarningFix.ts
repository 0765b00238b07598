import { capitaliseText } from '@lapel/domain/core/text';
import type { Garment } from '@lapel/domain/garments/garment';
import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import { getPackingItemId } from '@lapel/domain/trips/packingList';
import { getReminderKey, type Warning } from '@lapel/domain/trips/results';
import type { Trip } from '@lapel/domain/trips/trip';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/core/action';
import type { IconName } from '../../components/core/Icon';
import { useLabels } from '../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useUndoToast } from '../sync/syncHooks';
import { selectGarmentsById } from '../wardrobe/wardrobeSelectors';
import { addGarments, addTextItem, removeItems } from './packingThunks';
import { useTripTexts } from './useTripTexts';

const WARNING_ICONS: Record<Warning['kind'], IconName> = {
    noOutfit: 'hanger',
    noShoes: 'shoe-sneaker',
    noRainLayer: 'weather-pouring',
    tooCold: 'snowflake',
    tooCasual: 'tie',
    tooFormal: 'tshirt-crew-outline',
    tooFewClothes: 'washing-machine',
    poorMatch: 'palette-outline',
    tooFewBasics: 'format-list-checks',
    unusedPiece: 'weight',
};

export interface WarningFix {
    icon: IconName;
    message: string;
    /** The pieces that the fix adds or removes. */
    garments: Garment[];
    /** The line that the fix adds where the wardrobe has nothing that would help. */
    reminder: string | null;
    action: Action;
}

type Shortage = Exclude<Warning, { kind: 'unusedPiece' }>;

/** Returns a function that words a warning and gives it its one-tap fix. */
export function useWarningFix(trip: Trip): (warning: Warning) => WarningFix {
    const { t } = useTranslation(['trips', 'common']);
    const dispatch = useAppDispatch();
    const showUndoToast = useUndoToast();
    const labels = useLabels();
    const { formatDays } = useTripTexts();
    const garmentsById = useAppSelector(selectGarmentsById);

    function describeShortage(warning: Shortage): { message: string; reminder: string } {
        if (warning.kind === 'tooFewBasics') {
            const { listedCount, requiredCount } = warning;
            const type = labels.types[warning.type];
            return {
                message: t('warnings.tooFewBasics', { type, listedCount, requiredCount }),
                reminder: t('reminders.tooFewBasics', {
                    type,
                    amount: requiredCount - listedCount,
                }),
            };
        }
        const { kind, dates, isTypical } = warning;
        const key = kind === 'noRainLayer' && isTypical ? 'typicalRain' : kind;
        return {
            message: capitaliseText(t(`warnings.${key}`, { days: formatDays(trip, dates) })),
            reminder: t(`reminders.${kind === 'poorMatch' ? 'noOutfit' : kind}`),
        };
    }

    function createRemovalFix(garmentId: string): Omit<WarningFix, 'icon'> {
        const garments = listLiveGarments([garmentId], garmentsById);
        const name = garments[0]?.name ?? '';
        function removePiece(): void {
            const undoChanges = dispatch(removeItems([getPackingItemId(trip.id, garmentId)]));
            showUndoToast(t('packing.removed', { name }), undoChanges);
        }
        return {
            message: t('warnings.unusedPiece', { name }),
            garments,
            reminder: null,
            action: {
                label: t('common:remove'),
                accessibilityLabel: t('packing.remove', { name }),
                onPress: removePiece,
            },
        };
    }

    function createAdditionFix(warning: Shortage): Omit<WarningFix, 'icon'> {
        const { message, reminder } = describeShortage(warning);
        const garments = listLiveGarments(warning.remedyIds, garmentsById);
        const names = [...new Set(garments.map(({ name }) => name))].join(', ');
        const name = names || reminder;
        function addRemedy(): void {
            const undoChanges = dispatch(
                garments.length > 0
                    ? addGarments(
                          trip.id,
                          garments.map(({ id }) => id),
                          'app',
                      )
                    : addTextItem(trip.id, reminder, getReminderKey(warning)),
            );
            showUndoToast(t('packing.added', { name }), undoChanges);
        }
        return {
            message,
            garments,
            reminder: garments.length > 0 ? null : reminder,
            action: {
                label: t('common:add'),
                accessibilityLabel: t('packing.add', { name }),
                onPress: addRemedy,
            },
        };
    }

    return (warning) => ({
        icon: WARNING_ICONS[warning.kind],
        ...(warning.kind === 'unusedPiece'
            ? createRemovalFix(warning.garmentId)
            : createAdditionFix(warning)),
    });
}
