import type { FeedbackTag } from '@lapel/domain/outfits/feedback';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { Sheet } from '../../../components/core/Sheet';

const REASON_TAGS = ['wrongColours', 'tooFormal', 'tooCasual', 'tooCold', 'tooWarm'] as const;

interface DismissSheetProps {
    onDismiss(tags: FeedbackTag[]): void;
    onClose(): void;
}

/** "Not for me": one tap gives a reason or none. */
export function DismissSheet({ onDismiss, onClose }: DismissSheetProps): ReactElement {
    const { t } = useTranslation('feedback');
    return (
        <Sheet title={t('dismiss.title')} onClose={onClose}>
            <ChipGroup>
                {REASON_TAGS.map((tag) => (
                    <Chip key={tag} label={t(`tags.${tag}`)} onPress={() => onDismiss([tag])} />
                ))}
            </ChipGroup>
            <Button variant="tonal" label={t('dismiss.noReason')} onPress={() => onDismiss([])} />
        </Sheet>
    );
}
