import { LANGUAGES } from '@lapel/domain/core/language';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/core/ListRow';
import { Sheet } from '../../../components/core/Sheet';
import { useLanguage } from '../../../i18n/useLanguage';
import { LANGUAGE_NAMES } from '../languageNames';
import type { ProfileFieldProps } from './StyleFields';

export function LanguageRow({ onChange }: ProfileFieldProps): ReactElement {
    const { t } = useTranslation('preferences');
    const currentLanguage = useLanguage();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="translate"
                title={t('language')}
                value={LANGUAGE_NAMES[currentLanguage]}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet title={t('language')} onClose={() => setIsSheetOpen(false)}>
                    <View>
                        {LANGUAGES.map((language) => (
                            <ListRow
                                key={language}
                                title={LANGUAGE_NAMES[language]}
                                isChecked={language === currentLanguage}
                                onPress={() => {
                                    setIsSheetOpen(false);
                                    onChange({ language });
                                }}
                            />
                        ))}
                    </View>
                </Sheet>
            )}
        </>
    );
}
