import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/core/action';

/** The two ways to get more clean pieces. */
export function useWardrobeActions(): Record<'laundryAction' | 'addAction', Action> {
    const { t } = useTranslation('outfits');
    const navigation = useNavigation();
    return {
        laundryAction: {
            label: t('actions.openLaundry'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Laundry' }, { pop: true }),
        },
        addAction: {
            label: t('actions.addGarment'),
            onPress: () => navigation.navigate('GarmentEditor', {}),
        },
    };
}
