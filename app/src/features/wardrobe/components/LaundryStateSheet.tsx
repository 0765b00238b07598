import { LAUNDRY_STATES, type LaundryState } from '@lapel/domain/garments/attributes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/core/ListRow';
import { Sheet } from '../../../components/core/Sheet';
import { LAUNDRY_STATE_ICONS } from './TileBadge';

interface LaundryStateSheetProps {
    onSelect(state: LaundryState): void;
    onClose(): void;
}

export function LaundryStateSheet({ onSelect, onClose }: LaundryStateSheetProps): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    return (
        <Sheet title={t('markAs')} onClose={onClose}>
            <View>
                {LAUNDRY_STATES.map((state) => (
                    <ListRow
                        key={state}
                        icon={LAUNDRY_STATE_ICONS[state]}
                        title={t(`common:laundryStates.${state}`)}
                        onPress={() => {
                            onClose();
                            onSelect(state);
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}
