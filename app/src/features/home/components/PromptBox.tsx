import { MAX_REQUEST_LENGTH } from '@lapel/domain/core/limits';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, type TextInput, useWindowDimensions } from 'react-native';

import { IconButton } from '../../../components/core/IconButton';
import { TextField } from '../../../components/core/TextField';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useOpenRequest } from '../../outfits/request/useOpenRequest';

/** The screen width, at the default text size, that the whole question needs. */
const MIN_FULL_PLACEHOLDER_WIDTH = 350;

export function PromptBox(): ReactElement {
    const { t } = useTranslation('home');
    const openRequest = useOpenRequest();
    // A placeholder cannot wrap, so large text shows the question as the field's label.
    const isLargeText = useIsLargeText();
    const { width, fontScale } = useWindowDimensions();
    const isNarrow = width / fontScale < MIN_FULL_PLACEHOLDER_WIDTH;
    const placeholder = t(isNarrow ? 'prompt.shortLabel' : 'prompt.label');
    const input = useRef<TextInput>(null);
    const [text, setText] = useState('');
    const [isHintShown, setIsHintShown] = useState(false);
    const requestText = text.trim();
    const isTooLong = requestText.length > MAX_REQUEST_LENGTH;

    function submitRequest(): void {
        if (requestText === '' || isTooLong) {
            return;
        }
        Keyboard.dismiss();
        setIsHintShown(false);
        // A refused request keeps its text for when the user returns.
        if (openRequest(requestText)) {
            setText('');
        }
    }

    /** Dictation belongs to the keyboard, so the app records nothing and needs no permission. */
    function startDictation(): void {
        input.current?.focus();
        setIsHintShown(true);
        AccessibilityInfo.announceForAccessibility(t('prompt.dictationHint'));
    }

    return (
        <TextField
            ref={input}
            isLabelHidden={!isLargeText}
            label={t('prompt.label')}
            placeholder={isLargeText ? undefined : placeholder}
            value={text}
            returnKeyType="go"
            error={isTooLong ? t('prompt.tooLong', { max: MAX_REQUEST_LENGTH }) : undefined}
            hint={isHintShown ? t('prompt.dictationHint') : undefined}
            onChangeText={setText}
            onSubmitEditing={submitRequest}
            onBlur={() => setIsHintShown(false)}
            trailing={
                requestText === '' ? (
                    <IconButton
                        variant="primary"
                        icon="microphone"
                        label={t('prompt.dictate')}
                        onPress={startDictation}
                    />
                ) : (
                    <IconButton
                        variant="primary"
                        icon="arrow-right"
                        label={t('prompt.submit')}
                        onPress={submitRequest}
                    />
                )
            }
        />
    );
}
