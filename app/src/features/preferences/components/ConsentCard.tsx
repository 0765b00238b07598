import type { Consent } from '@lapel/domain/contracts/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/core/Card';
import type { IconName } from '../../../components/core/Icon';
import { ListRow } from '../../../components/core/ListRow';
import { Switch } from '../../../components/core/Switch';
import { Text } from '../../../components/core/Text';
import { useProfile } from '../../sync/syncHooks';
import type { ProfileFieldProps } from './StyleFields';

export const CONSENTS: readonly Consent[] = ['aiConsent', 'photoConsent'];

const ICONS: Record<Consent, IconName> = {
    aiConsent: 'creation-outline',
    photoConsent: 'image-outline',
};

interface ConsentProps extends ProfileFieldProps {
    consent: Consent;
}

export function ConsentRow({ consent, onChange }: ConsentProps): ReactElement {
    const { t } = useTranslation('preferences');
    const title = t(`consents.${consent}.title`);
    return (
        <ListRow
            icon={ICONS[consent]}
            title={title}
            subtitle={t(`consents.${consent}.summary`)}
            trailing={
                <Switch
                    label={title}
                    isOn={useProfile()[consent]}
                    onChange={(isOn) => onChange({ [consent]: isOn })}
                />
            }
        />
    );
}

/** The switch, with what is sent and where it goes. */
function ConsentCard(props: ConsentProps): ReactElement {
    const { t } = useTranslation('preferences');
    return (
        <Card>
            <ConsentRow {...props} />
            {(['sent', 'destination'] as const).map((topic) => (
                <View key={topic}>
                    <Text variant="caption" weight="semiBold" colour="primary">
                        {t(`consent.${topic}Label`)}
                    </Text>
                    <Text variant="label" colour="textSecondary">
                        {t(`consents.${props.consent}.${topic}`)}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

/** A card for each of `consents`, and what is stored whichever way the user decides. */
export function ConsentCards({
    consents = CONSENTS,
    onChange,
}: ProfileFieldProps & { consents?: readonly Consent[] }): ReactElement {
    const { t } = useTranslation('preferences');
    return (
        <>
            {consents.map((consent) => (
                <ConsentCard key={consent} consent={consent} onChange={onChange} />
            ))}
            <Text variant="caption" colour="textSecondary">
                {t('consent.sync')} {t('consent.withdrawal')}
            </Text>
        </>
    );
}
