import { MAX_NAME_LENGTH } from '@lapel/domain/core/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/core/IconButton';
import { TextField } from '../../../components/core/TextField';
import { useAppDispatch } from '../../../store/hooks';
import { addTextItem } from '../packingThunks';

export function TextItemField({ tripId }: { tripId: string }): ReactElement {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const [text, setText] = useState('');
    const name = text.trim();

    function addItem(): void {
        if (name !== '') {
            dispatch(addTextItem(tripId, name));
        }
        setText('');
    }

    return (
        <TextField
            label={t('packing.textLabel')}
            placeholder={t('packing.textPlaceholder')}
            value={text}
            onChangeText={setText}
            maxLength={MAX_NAME_LENGTH}
            enterKeyHint="done"
            submitBehavior={name === '' ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={addItem}
            trailing={
                name !== '' && (
                    <IconButton icon="plus" label={t('packing.add', { name })} onPress={addItem} />
                )
            }
        />
    );
}
