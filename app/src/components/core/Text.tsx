import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColourToken } from '../../styles/colours';
import { useColours } from '../../styles/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '../../styles/typography';

interface TextProps extends NativeTextProps {
    variant?: keyof typeof TEXT_STYLES;
    weight?: keyof typeof FONT_FAMILIES;
    colour?: ColourToken;
    isCentred?: boolean;
}

/** Large type grows less with the system text size, as the platforms' own titles do. */
const MAX_FONT_SCALES = { display: 1.2, title: 1.4, heading: 1.7, body: 2, label: 2, caption: 2 };

export function Text({
    variant = 'body',
    weight,
    colour = 'text',
    isCentred,
    style,
    ...props
}: TextProps): ReactElement {
    const colours = useColours();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            // Unlike `View`, the native `Text` ignores `aria-live`.
            accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
            style={[
                TEXT_STYLES[variant],
                { color: colours[colour] },
                weight && { fontFamily: FONT_FAMILIES[weight] },
                isCentred && { textAlign: 'center' },
                style,
            ]}
            {...props}
        />
    );
}
