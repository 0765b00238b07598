import type { IsoDate } from '@lapel/domain/core/primitives';
import { OCCASIONS } from '@lapel/domain/garments/attributes';
import { DAY_PARTS, type OutfitRequest } from '@lapel/domain/requests/outfitRequest';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Sheet } from '../../../components/core/Sheet';
import { Text } from '../../../components/core/Text';
import { useLabels } from '../../../i18n/useLanguage';
import { useConditions, useDayLabel } from './useRequestLabels';

const DAY_OFFSETS = [0, 1, 2];

type ChoiceField = 'occasion' | 'dayOffset' | 'dayPart' | 'formality' | 'warmth';

interface RequestSheetProps {
    request: OutfitRequest;
    today: IsoDate;
    onSubmit(request: OutfitRequest): void;
    onClose(): void;
}

/** Corrects what the parser understood. All corrections go out together, as one request. */
export function RequestSheet({
    request,
    today,
    onSubmit,
    onClose,
}: RequestSheetProps): ReactElement {
    const { t } = useTranslation('outfits');
    const labels = useLabels();
    const getDayLabel = useDayLabel(today);
    const [draft, setDraft] = useState(request);
    const conditions = useConditions(draft);
    const dayOffsets = [...new Set([...DAY_OFFSETS, request.dayOffset ?? 0])];

    function renderChoice<Field extends ChoiceField>(
        field: Field,
        value: OutfitRequest[Field],
        label: string,
    ): ReactElement {
        const isSelected = draft[field] === value;
        return (
            <Chip
                key={label}
                label={label}
                isSelected={isSelected}
                onPress={() => setDraft({ ...draft, [field]: isSelected ? null : value })}
            />
        );
    }

    return (
        <Sheet
            title={t('request.title')}
            onClose={onClose}
            footer={
                <>
                    <Button
                        label={t('request.submit')}
                        isDisabled={JSON.stringify(draft) === JSON.stringify(request)}
                        onPress={() => onSubmit(draft)}
                    />
                    <Text variant="caption" colour="textSecondary" isCentred>
                        {t('request.cost')}
                    </Text>
                </>
            }
        >
            {conditions.length > 0 && (
                <View>
                    <SectionHeader isSubtle title={t('request.conditions')} />
                    <ChipGroup>
                        {conditions.map(({ key, label, removal }) => (
                            <Chip
                                key={key}
                                isTonal
                                label={label}
                                trailingIcon="close"
                                accessibilityLabel={t('request.removeChip', { label })}
                                onPress={() => setDraft({ ...draft, ...removal })}
                            />
                        ))}
                    </ChipGroup>
                </View>
            )}
            <View>
                <SectionHeader isSubtle title={t('request.occasion')} />
                <ChipGroup>
                    {OCCASIONS.map((value) =>
                        renderChoice('occasion', value, labels.occasions[value]),
                    )}
                </ChipGroup>
            </View>
            <View>
                <SectionHeader isSubtle title={t('request.when')} />
                <ChipGroup>
                    {dayOffsets.map((value) =>
                        renderChoice('dayOffset', value, getDayLabel(value)),
                    )}
                </ChipGroup>
                <ChipGroup>
                    {DAY_PARTS.map((value) =>
                        renderChoice('dayPart', value, labels.dayParts[value]),
                    )}
                </ChipGroup>
            </View>
            <View>
                <SectionHeader isSubtle title={t('request.feel')} />
                <ChipGroup>
                    {renderChoice('formality', 'dressier', t('request.dressier'))}
                    {renderChoice('formality', 'moreCasual', t('request.moreCasual'))}
                    {renderChoice('warmth', 'warmer', t('request.warmer'))}
                    {renderChoice('warmth', 'cooler', t('request.cooler'))}
                </ChipGroup>
            </View>
        </Sheet>
    );
}
