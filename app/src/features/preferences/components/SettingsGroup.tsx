import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/core/SectionHeader';
import { SPACING } from '../../../styles/metrics';

interface SettingsGroupProps {
    title: string;
    children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
    return (
        <View style={styles.group}>
            <SectionHeader isSubtle title={title} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ group: { marginTop: SPACING.xs } });
