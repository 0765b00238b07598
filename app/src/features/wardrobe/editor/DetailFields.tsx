import { MAX_WEARS_PER_WASH } from '@lapel/domain/garments/garment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { FormTextField } from '../../../components/core/FormTextField';
import { ListRow } from '../../../components/core/ListRow';
import { Stepper } from '../../../components/core/Stepper';
import { Switch } from '../../../components/core/Switch';
import type { GarmentForm } from './useGarmentForm';

const LEVELS = [1, 2, 3, 4, 5] as const;

/** The price, and the fields that follow from the type. They stay folded until asked for. */
export function DetailFields({ form }: { form: GarmentForm }): ReactElement {
    const { t } = useTranslation('wardrobe');
    const [isOpen, setIsOpen] = useState(false);
    const { fields, chooseAttributes } = form;
    if (!isOpen) {
        return (
            <Button
                variant="text"
                icon="chevron-down"
                label={t('editor.moreDetails')}
                onPress={() => setIsOpen(true)}
            />
        );
    }
    return (
        <>
            <View>
                {(['warmth', 'formality'] as const).map((field) => (
                    <ListRow
                        key={field}
                        title={t(`fields.${field}`)}
                        subtitle={t(`${field}Levels.${LEVELS[fields[field] - 1] ?? 1}`)}
                        trailing={
                            <Stepper
                                label={t(`fields.${field}`)}
                                value={fields[field]}
                                min={1}
                                max={LEVELS.length}
                                onChange={(level) => chooseAttributes({ [field]: level })}
                            />
                        }
                    />
                ))}
                <ListRow
                    title={t('fields.wearsPerWash')}
                    subtitle={fields.wearsPerWash === null ? t('editor.notLaundered') : undefined}
                    trailing={
                        <Stepper
                            label={t('fields.wearsPerWash')}
                            value={fields.wearsPerWash ?? 0}
                            valueText={fields.wearsPerWash === null ? '–' : undefined}
                            min={0}
                            max={MAX_WEARS_PER_WASH}
                            onChange={(count) => chooseAttributes({ wearsPerWash: count || null })}
                        />
                    }
                />
                <ListRow
                    title={t('fields.isWaterResistant')}
                    trailing={
                        <Switch
                            label={t('fields.isWaterResistant')}
                            isOn={fields.isWaterResistant}
                            onChange={(isWaterResistant) => chooseAttributes({ isWaterResistant })}
                        />
                    }
                />
            </View>
            <FormTextField
                control={form.control}
                name="priceText"
                label={t('fields.price')}
                hint={t('editor.priceHint')}
                invalidMessage={t('editor.priceInvalid')}
                inputMode="decimal"
                maxLength={14}
            />
        </>
    );
}
