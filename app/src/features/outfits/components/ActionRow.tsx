import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/metrics';

/** The text buttons under a footer's main button. They wrap at large text sizes. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-evenly',
        marginHorizontal: -SPACING.md,
        marginBottom: -SPACING.sm,
    },
});
