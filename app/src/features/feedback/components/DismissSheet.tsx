import type { FeedbackTag } from '@lapel/domain/outfits/feedback';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { ListRow } from '../../../components/core/ListRow';
import { Sheet } from '../../../components/core/Sheet';

const REASONS = [
    { tag: 'wrongColours', icon: 'palette-outline' },
    { tag: 'tooFormal', icon: 'tie' },
    { tag: 'tooCasual', icon: 'tshirt-crew-outline' },
    { tag: 'tooCold', icon: 'snowflake' },
    { tag: 'tooWarm', icon: 'white-balance-sunny' },
] as const;

interface DismissSheetProps {
    onDismiss(tags: FeedbackTag[]): void;
    onClose(): void;
}

/** "Not for me": one tap gives a reason or none. */
export function DismissSheet({ onDismiss, onClose }: DismissSheetProps): ReactElement {
    const { t } = useTranslation('feedback');
    return (
        <Sheet title={t('dismiss.title')} onClose={onClose}>
            <View>
                {REASONS.map(({ tag, icon }) => (
                    <ListRow
                        key={tag}
                        icon={icon}
                        title={t(`tags.${tag}`)}
                        onPress={() => onDismiss([tag])}
                    />
                ))}
            </View>
            <Button variant="tonal" label={t('dismiss.noReason')} onPress={() => onDismiss([])} />
        </Sheet>
    );
}
