import { getColourHex } from '@lapel/domain/garments/colours';
import type { AnalysedField } from '@lapel/domain/garments/garment';
import type { Labels } from '@lapel/domain/labels/labels';
import type { ResolvedFields } from '@lapel/domain/wardrobe/garmentForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLabels } from '../../../i18n/useLanguage';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

/** Returns an empty string where the field has no value. */
export function formatAttribute(
    { type, colours, material, pattern, fit, care, occasions }: ResolvedFields,
    field: AnalysedField,
    labels: Labels,
): string {
    const texts: Record<AnalysedField, string[]> = {
        type: type ? [labels.types[type]] : [],
        colours: colours.map((colour) => labels.colours[colour]),
        material: material ? [labels.materials[material]] : [],
        pattern: pattern ? [labels.patterns[pattern]] : [],
        fit: fit ? [labels.fits[fit]] : [],
        care: care.map((symbol) => labels.careSymbols[symbol]),
        occasions: occasions.map((occasion) => labels.occasions[occasion]),
    };
    return texts[field].join(', ');
}

interface AttributeRowProps {
    fields: ResolvedFields;
    field: AnalysedField;
    onPress?(): void;
}

/** One attribute with its value, marked where photo analysis only estimated it. */
export function AttributeRow({ fields, field, onPress }: AttributeRowProps): ReactElement {
    const { t } = useTranslation('wardrobe');
    const colours = useColours();
    const isStacked = useIsLargeText();
    const text = formatAttribute(fields, field, useLabels());
    const isEstimated = text !== '' && fields.estimatedFields.includes(field);
    const title = t(`fields.${field}`);
    const value = text || t('editor.notSet');
    const label = [title, value, isEstimated && t('estimated')].filter(Boolean).join(', ');
    const style = [styles.row, { borderColor: colours.divider }];
    const content = (
        <>
            <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
                <View style={!isStacked && styles.inlineTitle}>
                    <Text variant="label" weight="medium">
                        {title}
                    </Text>
                    {isEstimated && (
                        <Text variant="caption" colour="warning">
                            {t('estimated')}
                        </Text>
                    )}
                </View>
                <View style={[styles.value, !isStacked && styles.inlineValue]}>
                    {(field === 'colours' ? fields.colours : []).map((colour) => (
                        <View
                            key={colour}
                            style={[
                                styles.swatch,
                                {
                                    backgroundColor: getColourHex(colour),
                                    borderColor: colours.outline,
                                },
                            ]}
                        />
                    ))}
                    <Text
                        variant="label"
                        colour={text ? 'text' : 'textSecondary'}
                        style={[styles.text, !isStacked && styles.inlineText]}
                    >
                        {value}
                    </Text>
                </View>
            </View>
            {onPress && <Icon name="chevron-right" size={22} colour="textSecondary" />}
        </>
    );
    return onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={style}>
            {content}
        </Touchable>
    ) : (
        <View accessible aria-label={label} style={style}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingVertical: 6,
        borderBottomWidth: 1,
    },
    texts: { flex: 1 },
    inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    inlineTitle: { maxWidth: '45%' },
    value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    inlineValue: { flex: 1, justifyContent: 'flex-end' },
    text: { flexShrink: 1 },
    inlineText: { textAlign: 'right' },
    swatch: {
        width: 16,
        height: 16,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.full,
    },
});
