import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/core/IconButton';
import { TextField } from '../../../components/core/TextField';

interface SearchFieldProps {
    query: string;
    onChange(query: string): void;
    trailing?: ReactNode;
}

export function SearchField({ query, onChange, trailing }: SearchFieldProps): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    return (
        <TextField
            label={t('common:search')}
            placeholder={t('common:search')}
            isLabelHidden
            icon="magnify"
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            value={query}
            onChangeText={onChange}
            trailing={
                <>
                    {query !== '' && (
                        <IconButton
                            icon="close"
                            label={t('clearSearch')}
                            onPress={() => onChange('')}
                        />
                    )}
                    {trailing}
                </>
            }
        />
    );
}
