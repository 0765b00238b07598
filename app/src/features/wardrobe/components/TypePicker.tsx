import { CATEGORIES, type Category } from '@lapel/domain/garments/attributes';
import type { Colour } from '@lapel/domain/garments/colours';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
// Unlike React Native's own, this one also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip, ChipGroup } from '../../../components/core/Chip';
import { GarmentIllustration } from '../../../components/illustrations/GarmentIllustration';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLabels } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';
import { OptionGrid, OptionTile, useOptionCellWidth, useOptionWidth } from './OptionTile';

const CATEGORY_TYPES: Record<Category, GarmentType> = {
    top: 'tShirt',
    bottom: 'chinos',
    dress: 'dress',
    outer: 'blazer',
    shoes: 'sneakers',
    accessory: 'bag',
    basic: 'socks',
};

function TypeIllustration({
    type,
    colour = 'denim',
}: {
    type: GarmentType;
    colour?: Colour;
}): ReactElement {
    return (
        <GarmentIllustration garment={{ type, colours: [colour], pattern: null, material: null }} />
    );
}

/** Widens the rings until the window's edge halves one, which shows that their row scrolls. */
function getRingWidth(windowWidth: number, minWidth: number): number {
    return windowWidth / (Math.max(1, Math.round(windowWidth / minWidth)) - 0.5);
}

interface CategoryPickerProps {
    category: Category | null;
    onSelect(category: Category): void;
}

function CategoryRings({ category, onSelect }: CategoryPickerProps): ReactElement {
    const labels = useLabels();
    const windowWidth = useWindowDimensions().width;
    const optionWidth = getRingWidth(windowWidth, useOptionWidth(Object.values(labels.categories)));
    const row = useRef<ScrollView>(null);
    const selectedIndex = category === null ? 0 : CATEGORIES.indexOf(category);
    useEffect(() => {
        const x = Math.max(0, (selectedIndex + 0.5) * optionWidth - windowWidth / 2);
        row.current?.scrollTo({ x, animated: false });
    }, [selectedIndex, optionWidth, windowWidth]);
    return (
        <ScrollView
            ref={row}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.rowContent}
        >
            {CATEGORIES.map((option) => (
                <OptionTile
                    key={option}
                    isRound
                    width={optionWidth}
                    label={labels.categories[option]}
                    isSelected={option === category}
                    onPress={() => onSelect(option)}
                >
                    <TypeIllustration
                        type={CATEGORY_TYPES[option]}
                        colour={option === category ? 'purple' : undefined}
                    />
                </OptionTile>
            ))}
        </ScrollView>
    );
}

/** Wrapping chips at large text, where too few rings would be in view. */
export function CategoryPicker({ category, onSelect }: CategoryPickerProps): ReactElement {
    const labels = useLabels();
    const isLargeText = useIsLargeText();
    return isLargeText ? (
        <ChipGroup>
            {CATEGORIES.map((option) => (
                <Chip
                    key={option}
                    label={labels.categories[option]}
                    isSelected={option === category}
                    onPress={() => onSelect(option)}
                />
            ))}
        </ChipGroup>
    ) : (
        <CategoryRings category={category} onSelect={onSelect} />
    );
}

interface TypeGridProps {
    types: readonly GarmentType[];
    selectedType: GarmentType | null;
    colour: Colour | undefined;
    onSelect(type: GarmentType): void;
}

export function TypeGrid({ types, selectedType, colour, onSelect }: TypeGridProps): ReactElement {
    const labels = useLabels();
    const cellWidth = useOptionCellWidth(types.map((type) => labels.types[type]));
    return (
        <OptionGrid>
            {types.map((type) => (
                <OptionTile
                    key={type}
                    label={labels.types[type]}
                    width={cellWidth}
                    isSelected={type === selectedType}
                    onPress={() => onSelect(type)}
                >
                    <TypeIllustration type={type} colour={colour} />
                </OptionTile>
            ))}
        </OptionGrid>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
    rowContent: { paddingHorizontal: SPACING.sm },
});
