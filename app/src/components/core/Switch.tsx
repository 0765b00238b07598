import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { playSelectionHaptic } from './haptics';

interface SwitchProps {
    label: string;
    isOn: boolean;
    onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
    function toggleSwitch(): void {
        playSelectionHaptic();
        onChange(!isOn);
    }

    return (
        <View style={styles.target}>
            {/* The system switch is smaller than a touch target, so a tap beside it counts too. */}
            <Pressable
                aria-hidden
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={toggleSwitch}
            />
            <PaperSwitch
                // The native switch ignores `aria-label`.
                accessibilityLabel={label}
                value={isOn}
                onValueChange={toggleSwitch}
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
