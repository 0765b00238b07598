import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColourToken } from '../../styles/colours';
import { useColours } from '../../styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    colour?: ColourToken;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, colour = 'text' }: IconProps): ReactElement {
    return (
        <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColours()[colour]} />
    );
}
