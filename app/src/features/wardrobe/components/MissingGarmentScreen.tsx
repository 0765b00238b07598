import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';

export function MissingGarmentScreen(): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const navigation = useNavigation();
    return (
        <Screen header={<StackHeader />}>
            <StateView
                artwork="hanger"
                title={t('missing.title')}
                message={t('missing.message')}
                action={{ label: t('common:close'), onPress: navigation.goBack }}
            />
        </Screen>
    );
}
