import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';

export function ScanButton(): ReactElement {
    const { t } = useTranslation('scans');
    const navigation = useNavigation();
    return (
        <Button
            isCompact
            variant="tonal"
            icon="line-scan"
            label={t('open')}
            onPress={() => navigation.navigate('LaundryScan')}
        />
    );
}
