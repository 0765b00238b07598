import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every tappable thing: a button role and a pressed state. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
            {...props}
        />
    );
}
