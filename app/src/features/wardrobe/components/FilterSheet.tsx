import { LAUNDRY_STATES } from '@lapel/domain/garments/attributes';
import { COLOUR_FAMILIES } from '@lapel/domain/garments/colours';
import type { WardrobeFilter } from '@lapel/domain/wardrobe/search';
import { SORT_ORDERS, type SortOrder } from '@lapel/domain/wardrobe/sorting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Chip, ChipGroup, ChipRow } from '../../../components/core/Chip';
import { ColourSwatches } from '../../../components/core/ColourSwatches';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Sheet } from '../../../components/core/Sheet';
import { toggleItem } from '../../../components/core/toggleItem';
import { useLabels } from '../../../i18n/useLanguage';

interface FilterProps {
    filter: WardrobeFilter;
    onChange(filter: WardrobeFilter): void;
}

interface FilterSheetProps extends FilterProps {
    sortOrder: SortOrder;
    onSortOrderChange(sortOrder: SortOrder): void;
    matchCount: number;
    onClose(): void;
}

export function FilterSheet({
    filter,
    onChange,
    sortOrder,
    onSortOrderChange,
    matchCount,
    onClose,
}: FilterSheetProps): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const { laundryStates, colourFamilies } = filter;
    return (
        <Sheet
            title={t('filter.title')}
            onClose={onClose}
            footer={<Button label={t('filter.show', { count: matchCount })} onPress={onClose} />}
        >
            <View>
                <SectionHeader title={t('filter.sortBy')} isSubtle />
                <ChipGroup>
                    {SORT_ORDERS.map((order) => (
                        <Chip
                            key={order}
                            label={t(`sortOrders.${order}`)}
                            isSelected={order === sortOrder}
                            onPress={() => onSortOrderChange(order)}
                        />
                    ))}
                </ChipGroup>
            </View>
            <View>
                <SectionHeader title={t('laundryState')} isSubtle />
                <ChipGroup>
                    {LAUNDRY_STATES.map((state) => (
                        <Chip
                            key={state}
                            label={t(`common:laundryStates.${state}`)}
                            isSelected={laundryStates.includes(state)}
                            onPress={() =>
                                onChange({
                                    ...filter,
                                    laundryStates: toggleItem(laundryStates, state),
                                })
                            }
                        />
                    ))}
                </ChipGroup>
            </View>
            <SectionHeader title={t('fields.colours')} isSubtle />
            <ColourSwatches
                colours={COLOUR_FAMILIES}
                selectedColours={colourFamilies}
                onToggle={(family) =>
                    onChange({ ...filter, colourFamilies: toggleItem(colourFamilies, family) })
                }
            />
        </Sheet>
    );
}

/** The sheet's filters as chips that remove them. Renders nothing without any. */
export function ActiveFilters({ filter, onChange }: FilterProps): ReactElement | null {
    const { t } = useTranslation(['wardrobe', 'common']);
    const labels = useLabels();
    const { laundryStates, colourFamilies } = filter;
    const chips = [
        ...laundryStates.map((state) => ({
            label: t(`common:laundryStates.${state}`),
            removal: { laundryStates: toggleItem(laundryStates, state) },
        })),
        ...colourFamilies.map((family) => ({
            label: labels.colours[family],
            removal: { colourFamilies: toggleItem(colourFamilies, family) },
        })),
    ];
    return chips.length === 0 ? null : (
        <ChipRow>
            {chips.map(({ label, removal }) => (
                <Chip
                    key={label}
                    label={label}
                    accessibilityLabel={t('filter.remove', { label })}
                    isTonal
                    trailingIcon="close"
                    onPress={() => onChange({ ...filter, ...removal })}
                />
            ))}
        </ChipRow>
    );
}
