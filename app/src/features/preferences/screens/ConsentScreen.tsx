import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { useProfile } from '../../sync/syncHooks';
import { ConsentCards } from '../components/ConsentCard';
import { LegalLinks } from '../components/LegalLinks';
import { useProfileUpdate } from '../useProfileUpdate';

export function ConsentScreen({ navigation, route }: ScreenProps<'Consent'>): ReactElement {
    const requestedConsents = route.params?.consents;
    const { t } = useTranslation(['preferences', 'common']);
    const profile = useProfile();
    const changeProfile = useProfileUpdate();
    const missingConsents = requestedConsents?.filter((consent) => !profile[consent]) ?? [];

    function allowConsents(): void {
        changeProfile(Object.fromEntries(missingConsents.map((consent) => [consent, true])));
        navigation.goBack();
    }

    return (
        <Screen
            header={<StackHeader title={t('sections.privacy')} />}
            footer={
                missingConsents.length === 0 ? (
                    <Button label={t('common:done')} onPress={navigation.goBack} />
                ) : (
                    <>
                        <Button
                            label={t(
                                missingConsents.length > 1 ? 'consent.allowBoth' : 'consent.allow',
                            )}
                            onPress={allowConsents}
                        />
                        <Button
                            variant="text"
                            label={t('common:notNow')}
                            onPress={navigation.goBack}
                        />
                    </>
                )
            }
        >
            <Text role="heading" variant="title">
                {t('consent.title')}
            </Text>
            <Text colour="textSecondary">{t('consent.message')}</Text>
            <ConsentCards consents={requestedConsents} onChange={changeProfile} />
            <LegalLinks />
        </Screen>
    );
}
