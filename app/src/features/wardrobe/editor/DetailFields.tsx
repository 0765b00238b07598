import { MAX_WEARS_PER_WASH } from '@lapel/domain/garments/garment';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { FormTextField } from '../../../components/core/FormTextField';
import { ListRow } from '../../../components/core/ListRow';
import { Stepper } from '../../../components/core/Stepper';
import { Switch } from '../../../components/core/Switch';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { GarmentForm } from './useGarmentForm';

const LEVELS = [1, 2, 3, 4, 5] as const;

type StepperRowProps = ComponentProps<typeof Stepper> & { subtitle?: string };

function StepperRow({ subtitle, ...stepperProps }: StepperRowProps): ReactElement {
    const isStacked = useIsLargeText();
    const stepper = <Stepper {...stepperProps} />;
    return (
        <>
            <ListRow
                title={stepperProps.label}
                subtitle={subtitle}
                trailing={!isStacked && stepper}
            />
            {isStacked && stepper}
        </>
    );
}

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
                    <StepperRow
                        key={field}
                        label={t(`fields.${field}`)}
                        subtitle={t(`${field}Levels.${LEVELS[fields[field] - 1] ?? 1}`)}
                        value={fields[field]}
                        min={1}
                        max={LEVELS.length}
                        onChange={(level) => chooseAttributes({ [field]: level })}
                    />
                ))}
                <StepperRow
                    label={t('fields.wearsPerWash')}
                    subtitle={fields.wearsPerWash === null ? t('editor.notLaundered') : undefined}
                    value={fields.wearsPerWash ?? 0}
                    valueText={fields.wearsPerWash === null ? '–' : undefined}
                    min={0}
                    max={MAX_WEARS_PER_WASH}
                    onChange={(count) => chooseAttributes({ wearsPerWash: count || null })}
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
