import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { AvoidColoursField, DressinessField, StyleTagsField } from '../components/StyleFields';
import { useProfileUpdate } from '../useProfileUpdate';

export function StylePreferencesScreen(): ReactElement {
    const { t } = useTranslation('preferences');
    const changeProfile = useProfileUpdate();
    return (
        <Screen header={<StackHeader title={t('style.title')} />}>
            <SectionHeader title={t('style.words')} />
            <StyleTagsField onChange={changeProfile} />
            <SectionHeader title={t('style.avoidColours')} />
            <AvoidColoursField onChange={changeProfile} />
            <SectionHeader title={t('style.dressiness')} />
            <DressinessField onChange={changeProfile} />
        </Screen>
    );
}
