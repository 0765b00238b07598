import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useServices } from '../../../services/ServicesContext';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useOpenUrl } from '../useOpenUrl';

const DOCUMENTS = ['terms', 'privacyPolicy'] as const;

/** `isAgreement` says above the links that continuing accepts the terms. */
export function LegalLinks({ isAgreement }: { isAgreement?: boolean }): ReactElement | null {
    const { t } = useTranslation('preferences');
    const { legalUrls } = useServices();
    const openUrl = useOpenUrl();
    const links = DOCUMENTS.flatMap((name) => {
        const url = legalUrls[name];
        return url === null ? [] : [{ name, url }];
    });
    if (links.length === 0) {
        return null;
    }
    return (
        <View>
            {isAgreement && legalUrls.terms !== null && (
                <Text variant="caption" colour="textSecondary" isCentred>
                    {t('legal.agreement')}
                </Text>
            )}
            <View style={styles.links}>
                {links.map(({ name, url }) => (
                    <Touchable
                        key={name}
                        role="link"
                        onPress={() => openUrl(url)}
                        style={styles.link}
                    >
                        <Text
                            variant="caption"
                            weight="medium"
                            colour="primary"
                            isCentred
                            style={styles.label}
                        >
                            {t(`legal.${name}`)}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: SPACING.lg,
    },
    link: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
    label: { textDecorationLine: 'underline' },
});
