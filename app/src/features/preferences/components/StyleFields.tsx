import { COLOUR_FAMILIES } from '@lapel/domain/garments/colours';
import { type Profile, STYLE_TAGS } from '@lapel/domain/profile/profile';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/core/Chip';
import { ColourSwatches } from '../../../components/core/ColourSwatches';
import { playSelectionHaptic } from '../../../components/core/haptics';
import { Text } from '../../../components/core/Text';
import { toggleItem } from '../../../components/core/toggleItem';
import { Touchable } from '../../../components/core/Touchable';
import { useLabels } from '../../../i18n/useLanguage';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { OutfitCollage } from '../../outfits/components/OutfitCollage';
import { useProfile } from '../../sync/syncHooks';
import { DRESSINESS_LEVELS } from '../sampleOutfits';

/** These fields read the profile. Onboarding and Preferences each write it in their own way. */
export interface ProfileFieldProps {
    onChange(fields: Partial<Profile>): void;
}

export function StyleTagsField({
    onChange,
    isCentred,
}: ProfileFieldProps & { isCentred?: boolean }): ReactElement {
    const labels = useLabels();
    const { styleTags } = useProfile();
    return (
        <ChipGroup isCentred={isCentred}>
            {STYLE_TAGS.map((tag) => (
                <Chip
                    key={tag}
                    label={labels.styleTags[tag]}
                    isSelected={styleTags.includes(tag)}
                    onPress={() => onChange({ styleTags: toggleItem(styleTags, tag) })}
                />
            ))}
        </ChipGroup>
    );
}

export function AvoidColoursField({ onChange }: ProfileFieldProps): ReactElement {
    const { avoidColours } = useProfile();
    return (
        <ColourSwatches
            colours={COLOUR_FAMILIES}
            selectedColours={avoidColours}
            selectedIcon="close"
            onToggle={(colour) => onChange({ avoidColours: toggleItem(avoidColours, colour) })}
        />
    );
}

export function DressinessField({ onChange }: ProfileFieldProps): ReactElement {
    const { t } = useTranslation('preferences');
    const colours = useColours();
    const { dressiness } = useProfile();
    const { name, outfit } = DRESSINESS_LEVELS[dressiness - 1] ?? DRESSINESS_LEVELS[0];

    function saveLevel(level: number): void {
        if (level !== dressiness) {
            playSelectionHaptic();
            onChange({ dressiness: level });
        }
    }

    return (
        <View style={styles.field}>
            <OutfitCollage garments={outfit} />
            <View>
                <Text variant="heading" colour="primary" isCentred>
                    {t(`dressiness.${name}`)}
                </Text>
                <Slider
                    accessibilityLabel={t('style.dressiness')}
                    minimumValue={1}
                    maximumValue={DRESSINESS_LEVELS.length}
                    step={1}
                    value={dressiness}
                    tapToSeek
                    onValueChange={saveLevel}
                    minimumTrackTintColor={colours.primary}
                    maximumTrackTintColor={colours.outline}
                    thumbTintColor={colours.primary}
                    style={styles.slider}
                />
                <View role="radiogroup" style={styles.levels}>
                    {DRESSINESS_LEVELS.map((option, index) => {
                        const level = index + 1;
                        const isSelected = level === dressiness;
                        return (
                            <Touchable
                                key={option.name}
                                role="radio"
                                aria-checked={isSelected}
                                aria-label={t(`dressiness.${option.name}`)}
                                onPress={() => saveLevel(level)}
                                style={styles.level}
                            >
                                <Text
                                    weight={isSelected ? 'semiBold' : 'regular'}
                                    colour={isSelected ? 'primary' : 'textSecondary'}
                                >
                                    {level}
                                </Text>
                            </Touchable>
                        );
                    })}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.lg },
    slider: { height: TOUCH_TARGET_SIZE, marginHorizontal: SPACING.md },
    levels: { flexDirection: 'row', justifyContent: 'space-between' },
    level: { width: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center' },
});
