import type { Garment } from '@lapel/domain/garments/garment';
import type { LoadWarning } from '@lapel/domain/laundry/loadGroups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/core/Notice';

const MAX_NAME_COUNT = 2;

interface LoadWarningNoticeProps {
    warning: LoadWarning;
    onLeaveOut(garments: readonly Garment[]): void;
}

export function LoadWarningNotice({ warning, onLeaveOut }: LoadWarningNoticeProps): ReactElement {
    const { t } = useTranslation('laundry');
    const allNames = [...new Set(warning.garments.map(({ name }) => name))];
    const firstNames = allNames.slice(0, MAX_NAME_COUNT).join(', ');
    const count = allNames.length - MAX_NAME_COUNT;
    const names = count > 0 ? t('warnings.moreNames', { names: firstNames, count }) : firstNames;
    return (
        <Notice
            tone="warning"
            message={t(`warnings.${warning.kind}`, { names })}
            action={{
                label: t('warnings.leaveOut'),
                onPress: () => onLeaveOut(warning.garments),
            }}
        />
    );
}
