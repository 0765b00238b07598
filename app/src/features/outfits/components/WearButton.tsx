import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { Notice } from '../../../components/core/Notice';
import type { OutfitWear } from '../useOutfitWear';

export function WearButton({
    outfit,
    outfitWear,
}: {
    outfit: Outfit;
    outfitWear: OutfitWear;
}): ReactElement {
    const { t } = useTranslation('outfits');
    return outfitWear.isWornToday ? (
        <Notice tone="success" message={t('result.wornToday')} />
    ) : (
        <Button
            label={t(outfit.wornAt === null ? 'actions.wear' : 'actions.wearAgain')}
            onPress={outfitWear.wear}
        />
    );
}
