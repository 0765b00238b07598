import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../styles/metrics';
import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
    title: string;
    action?: Action;
    /** The small grey label of a settings group. */
    isSubtle?: boolean;
}

export function SectionHeader({ title, action, isSubtle }: SectionHeaderProps): ReactElement {
    const isStacked = useIsLargeText();
    return (
        <View style={isStacked ? styles.stack : styles.row}>
            <Text
                role="heading"
                variant={isSubtle ? 'label' : 'heading'}
                weight={isSubtle ? 'medium' : 'semiBold'}
                colour={isSubtle ? 'textSecondary' : 'text'}
                style={!isStacked && styles.title}
            >
                {title}
            </Text>
            {action && <Button variant="text" {...action} style={!isStacked && styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { alignItems: 'flex-start' },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flex: 1 },
    // The touch target overlaps the gaps above and below, so that the header stays one line high.
    action: { marginVertical: -SPACING.sm, maxWidth: '50%' },
});
