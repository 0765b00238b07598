import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/core/Header';
import { Screen } from '../../components/core/Screen';

export function OutfitsScreen(): ReactElement {
    const { t } = useTranslation();
    return <Screen header={<TabHeader title={t('tabs.Outfits')} />}>{null}</Screen>;
}
