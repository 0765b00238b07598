import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../components/core/StateView';

/** The empty state of a filtered list. Omit `onClear` where no filter hides a piece. */
export function NoMatchesView({ onClear }: { onClear?(): void }): ReactElement {
    const { t } = useTranslation('wardrobe');
    return (
        <StateView
            artwork="magnify"
            title={t('noMatches.title')}
            message={onClear && t('noMatches.message')}
            action={onClear && { label: t('noMatches.action'), onPress: onClear }}
        />
    );
}
