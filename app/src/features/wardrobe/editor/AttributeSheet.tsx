import {
    CARE_SYMBOLS,
    type Category,
    FITS,
    MATERIALS,
    OCCASIONS,
    PATTERNS,
} from '@lapel/domain/garments/attributes';
import { COLOURS } from '@lapel/domain/garments/colours';
import { type AnalysedField, MAX_COLOUR_COUNT } from '@lapel/domain/garments/garment';
import { listTypesInCategory } from '@lapel/domain/garments/garmentTypes';
import { toggleCareSymbol } from '@lapel/domain/wardrobe/care';
import type { Attributes, ResolvedFields } from '@lapel/domain/wardrobe/garmentForm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { ColourSwatches } from '../../../components/core/ColourSwatches';
import { Sheet } from '../../../components/core/Sheet';
import { Text } from '../../../components/core/Text';
import { toggleItem } from '../../../components/core/toggleItem';
import { useLabels } from '../../../i18n/useLanguage';
import { CareSymbolIcon } from '../components/CareSymbolIcon';
import { OptionGrid, OptionTile, useOptionCellWidth } from '../components/OptionTile';
import { CategoryPicker, TypeGrid } from '../components/TypePicker';

export interface AttributeTarget {
    field: AnalysedField;
    /** The category whose types show first. */
    category?: Category;
}

interface AttributeSheetProps extends AttributeTarget {
    fields: ResolvedFields;
    onChoose(attributes: Partial<Attributes>): void;
    onClose(): void;
}

interface OptionChipsProps<Option extends string> {
    options: readonly Option[];
    labels: Record<Option, string>;
    selected: readonly (Option | null)[];
    onPress(option: Option): void;
}

function OptionChips<Option extends string>({
    options,
    labels,
    selected,
    onPress,
}: OptionChipsProps<Option>): ReactElement {
    return (
        <ChipGroup>
            {options.map((option) => (
                <Chip
                    key={option}
                    label={labels[option]}
                    isSelected={selected.includes(option)}
                    onPress={() => onPress(option)}
                />
            ))}
        </ChipGroup>
    );
}

/** A single choice closes the sheet. Pressing the current value clears it, or confirms an estimate. */
export function AttributeSheet({
    field,
    category: initialCategory,
    fields,
    onChoose,
    onClose,
}: AttributeSheetProps): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const labels = useLabels();
    const [category, setCategory] = useState(initialCategory ?? fields.category);
    const careCellWidth = useOptionCellWidth(Object.values(labels.careSymbols));
    const isMultipleChoice = field === 'colours' || field === 'care' || field === 'occasions';

    function chooseOne<Field extends 'type' | 'material' | 'pattern' | 'fit'>(
        name: Field,
        value: Attributes[Field],
    ): void {
        const isCleared =
            name !== 'type' && value === fields[name] && !fields.estimatedFields.includes(name);
        onChoose({ [name]: isCleared ? null : value });
        onClose();
    }

    const renderers: Record<AnalysedField, () => ReactElement> = {
        type: () => (
            <>
                <CategoryPicker category={category} onSelect={setCategory} />
                <TypeGrid
                    types={listTypesInCategory(category)}
                    selectedType={fields.type}
                    colour={fields.colours[0]}
                    onSelect={(type) => chooseOne('type', type)}
                />
            </>
        ),
        colours: () => (
            <>
                <Text variant="label" colour="textSecondary">
                    {t('editor.coloursHint', { maxCount: MAX_COLOUR_COUNT })}
                </Text>
                <ColourSwatches
                    colours={COLOURS}
                    selectedColours={fields.colours}
                    onToggle={(colour) => {
                        // A colour over the limit replaces the last one.
                        const keptColours = fields.colours.includes(colour)
                            ? fields.colours
                            : fields.colours.slice(0, MAX_COLOUR_COUNT - 1);
                        onChoose({ colours: toggleItem(keptColours, colour) });
                    }}
                />
            </>
        ),
        material: () => (
            <OptionChips
                options={MATERIALS}
                labels={labels.materials}
                selected={[fields.material]}
                onPress={(material) => chooseOne('material', material)}
            />
        ),
        pattern: () => (
            <OptionChips
                options={PATTERNS}
                labels={labels.patterns}
                selected={[fields.pattern]}
                onPress={(pattern) => chooseOne('pattern', pattern)}
            />
        ),
        fit: () => (
            <OptionChips
                options={FITS}
                labels={labels.fits}
                selected={[fields.fit]}
                onPress={(fit) => chooseOne('fit', fit)}
            />
        ),
        care: () => (
            <OptionGrid>
                {CARE_SYMBOLS.map((symbol) => (
                    <OptionTile
                        key={symbol}
                        role="checkbox"
                        label={labels.careSymbols[symbol]}
                        width={careCellWidth}
                        isSelected={fields.care.includes(symbol)}
                        onPress={() => onChoose({ care: toggleCareSymbol(fields.care, symbol) })}
                    >
                        <CareSymbolIcon symbol={symbol} colour="onOverlaySurface" />
                    </OptionTile>
                ))}
            </OptionGrid>
        ),
        occasions: () => (
            <OptionChips
                options={OCCASIONS}
                labels={labels.occasions}
                selected={fields.occasions}
                onPress={(occasion) =>
                    onChoose({ occasions: toggleItem(fields.occasions, occasion) })
                }
            />
        ),
    };
    return (
        <Sheet
            title={t(`fields.${field}`)}
            onClose={onClose}
            footer={isMultipleChoice && <Button label={t('common:done')} onPress={onClose} />}
        >
            {renderers[field]()}
        </Sheet>
    );
}
