import type { IsoDate } from '@lapel/domain/core/primitives';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/core/ToastHost';
import { useWearOutfit } from '../laundry/useWearOutfit';

/** Returns a function that wears an outfit, or says in a toast why not. It returns whether it did. */
export function useLogWear(): (outfit: Outfit, date?: IsoDate) => boolean {
    const { t } = useTranslation('history');
    const navigation = useNavigation();
    const wearOutfit = useWearOutfit();
    return (outfit, date) => {
        const result = wearOutfit(outfit, { date });
        if (result.kind === 'alreadyWorn') {
            showToast(t('wear.alreadyLogged'));
        }
        if (result.kind === 'unavailable') {
            const names = result.garments.map(({ name }) => name).join(', ');
            showToast(t('wear.unavailable', { names }), {
                label: t('wear.swap'),
                onPress: () => navigation.navigate('Outfit', { outfitId: outfit.id }),
            });
        }
        return result.kind === 'worn';
    };
}
