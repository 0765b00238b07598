import type { Garment } from '@lapel/domain/garments/garment';
import { EMPTY_FILTER, filterGarments } from '@lapel/domain/wardrobe/search';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../i18n/joinDetails';
import { useLabels, useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';
import { CategoryChips } from './CategoryChips';
import { GarmentRow } from './GarmentRow';
import { NoMatchesView } from './NoMatchesView';
import { SearchField } from './SearchField';

interface GarmentPickerProps {
    /** The candidates, in display order. */
    garments: readonly Garment[];
    selectedIds: readonly string[];
    onToggle(garment: Garment): void;
}

/** A searchable list of checkboxes. It fills a `Screen` that has `hasOwnList`. */
export function GarmentPicker({
    garments,
    selectedIds,
    onToggle,
}: GarmentPickerProps): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const language = useLanguage();
    const labels = useLabels();
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const matches = useMemo(
        () => filterGarments(garments, filter, language),
        [garments, filter, language],
    );

    function getSubtitle({ type, laundryState }: Garment): string {
        return laundryState === 'clean'
            ? labels.types[type]
            : joinDetails([labels.types[type], t(`common:laundryStates.${laundryState}`)]);
    }

    return (
        <>
            <View style={styles.controls}>
                <SearchField
                    query={filter.query}
                    onChange={(query) => setFilter({ ...filter, query })}
                />
                <CategoryChips
                    garments={garments}
                    category={filter.category}
                    onChange={(category) => setFilter({ ...filter, category })}
                />
            </View>
            <FlashList
                data={matches}
                keyExtractor={({ id }) => id}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                renderItem={({ item }) => (
                    <GarmentRow
                        garment={item}
                        subtitle={getSubtitle(item)}
                        isChecked={selectedIds.includes(item.id)}
                        onPress={() => onToggle(item)}
                    />
                )}
                ListEmptyComponent={
                    <NoMatchesView
                        onClear={garments.length > 0 ? () => setFilter(EMPTY_FILTER) : undefined}
                    />
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
