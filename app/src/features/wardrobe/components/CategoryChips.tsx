import { CATEGORIES, type Category } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { countByCategory } from '@lapel/domain/wardrobe/search';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/core/Chip';
import { useLabels } from '../../../i18n/useLanguage';

interface CategoryChipsProps {
    garments: readonly Garment[];
    category: Category | null;
    onChange(category: Category | null): void;
}

export function CategoryChips({ garments, category, onChange }: CategoryChipsProps): ReactElement {
    const { t } = useTranslation('wardrobe');
    const labels = useLabels();
    const counts = useMemo(() => countByCategory(garments), [garments]);
    return (
        <ChipRow>
            <Chip label={t('all')} isSelected={category === null} onPress={() => onChange(null)} />
            {CATEGORIES.filter((option) => counts[option] || option === category).map((option) => (
                <Chip
                    key={option}
                    label={`${labels.categories[option]} ${counts[option] ?? 0}`}
                    isSelected={option === category}
                    onPress={() => onChange(option === category ? null : option)}
                />
            ))}
        </ChipRow>
    );
}
