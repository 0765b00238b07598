import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { playSelectionHaptic } from './haptics';

interface SwitchProps {
    label: string;
    isOn: boolean;
    onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
    return (
        <View style={styles.target}>
            <PaperSwitch
                // The native switch ignores `aria-label`.
                accessibilityLabel={label}
                value={isOn}
                onValueChange={(value) => {
                    playSelectionHaptic();
                    onChange(value);
                }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
