import { MAX_NAME_LENGTH } from '@lapel/domain/core/limits';
import type { AnalysedField } from '@lapel/domain/garments/garment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/core/Chip';
import { Text } from '../../../components/core/Text';
import { FieldMessage, TextField } from '../../../components/core/TextField';
import { useLabels } from '../../../i18n/useLanguage';
import { AttributeRow } from '../components/AttributeRow';
import { AttributeSheet } from './AttributeSheet';
import type { GarmentForm } from './useGarmentForm';

export function NameField({ form }: { form: GarmentForm }): ReactElement {
    const { t } = useTranslation('wardrobe');
    const { values, fields } = form;
    return (
        <TextField
            label={t('fields.name')}
            placeholder={fields.name}
            hint={fields.type === null ? t('editor.nameHint') : undefined}
            value={values.typedName ?? fields.name}
            maxLength={MAX_NAME_LENGTH}
            selectTextOnFocus={values.typedName === null}
            enterKeyHint="done"
            onChangeText={(typedName) => form.setValues({ typedName, isNameEdited: true })}
        />
    );
}

/** The likeliest types, where the analysis was not sure. Renders nothing otherwise. */
export function TypeCandidates({ form }: { form: GarmentForm }): ReactElement | null {
    const { t } = useTranslation('wardrobe');
    const labels = useLabels();
    const { typeCandidates } = form.values;
    const confirmedType = form.fields.estimatedFields.includes('type') ? null : form.fields.type;
    return typeCandidates.length === 0 ? null : (
        <View>
            <Text variant="label" weight="medium">
                {t('editor.typeUnsure')}
            </Text>
            <ChipGroup>
                {typeCandidates.map((type) => (
                    <Chip
                        key={type}
                        label={labels.types[type]}
                        isSelected={type === confirmedType}
                        onPress={() => form.chooseAttributes({ type })}
                    />
                ))}
            </ChipGroup>
        </View>
    );
}

const FIELD_ORDER: AnalysedField[] = [
    'type',
    'colours',
    'material',
    'pattern',
    'fit',
    'care',
    'occasions',
];

/** One row for each attribute, which opens its sheet. */
export function AttributeFields({ form }: { form: GarmentForm }): ReactElement {
    const { t } = useTranslation('wardrobe');
    const { fields, openAttribute, setOpenAttribute } = form;
    return (
        <View>
            <FieldMessage error={form.hasTypeError ? t('editor.typeRequired') : undefined} />
            {FIELD_ORDER.map((field) => (
                <AttributeRow
                    key={field}
                    fields={fields}
                    field={field}
                    onPress={() => setOpenAttribute({ field })}
                />
            ))}
            {openAttribute && (
                <AttributeSheet
                    {...openAttribute}
                    fields={fields}
                    onChoose={form.chooseAttributes}
                    onClose={() => setOpenAttribute(null)}
                />
            )}
        </View>
    );
}
