import { MAX_NAME_LENGTH } from '@lapel/domain/core/limits';
import type { City } from '@lapel/domain/weather/forecast';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/core/IconButton';
import { ListRow } from '../../../components/core/ListRow';
import { Notice } from '../../../components/core/Notice';
import { Skeleton } from '../../../components/core/Skeleton';
import { Text } from '../../../components/core/Text';
import { TextField } from '../../../components/core/TextField';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';
import { useCitySearch } from '../useCitySearch';

interface CitySearchProps {
    onSelect(city: City): void;
    autoFocus?: boolean;
}

/** A search field with its results below. It does not scroll: put it in a `Screen`. */
export function CitySearch({ onSelect, autoFocus }: CitySearchProps): ReactElement {
    const { t } = useTranslation(['weather', 'common']);
    const getErrorMessage = useErrorMessage();
    const isLargeText = useIsLargeText();
    const [text, setText] = useState('');
    const { status, cities, error, retry } = useCitySearch(text);

    function selectCity(city: City): void {
        Keyboard.dismiss();
        setText('');
        onSelect(city);
    }

    return (
        <View style={styles.search}>
            <TextField
                isLabelHidden={!isLargeText}
                label={t('search.label')}
                placeholder={isLargeText ? undefined : t('search.label')}
                icon="magnify"
                value={text}
                onChangeText={setText}
                maxLength={MAX_NAME_LENGTH}
                autoFocus={autoFocus}
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="search"
                trailing={
                    text !== '' && (
                        <IconButton
                            icon="close"
                            label={t('search.clear')}
                            onPress={() => setText('')}
                        />
                    )
                }
            />
            {status === 'failed' && (
                <Notice
                    tone="error"
                    message={getErrorMessage(error)}
                    action={{ label: t('common:tryAgain'), onPress: retry }}
                />
            )}
            {status === 'loading' && cities.length === 0 && (
                <View
                    accessible
                    role="progressbar"
                    aria-label={t('common:loading')}
                    style={styles.search}
                >
                    <Skeleton style={styles.rowSkeleton} />
                    <Skeleton style={styles.rowSkeleton} />
                    <Skeleton style={styles.rowSkeleton} />
                </View>
            )}
            {status === 'loaded' && cities.length === 0 && (
                <Text colour="textSecondary" isCentred aria-live="polite" style={styles.empty}>
                    {t('search.noResults', { query: text.trim() })}
                </Text>
            )}
            {cities.length > 0 && (
                <View>
                    {cities.map((city) => (
                        <ListRow
                            key={`${city.name},${city.lat},${city.lon}`}
                            icon="map-marker-outline"
                            title={city.name}
                            subtitle={
                                city.region ? `${city.region}, ${city.country}` : city.country
                            }
                            onPress={() => selectCity(city)}
                        />
                    ))}
                    <Text variant="caption" colour="textSecondary" style={styles.credit}>
                        {t('search.credit')}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    search: { gap: SPACING.sm },
    rowSkeleton: { height: 48 },
    empty: { padding: SPACING.lg },
    credit: { paddingTop: SPACING.xs, textAlign: 'right' },
});
