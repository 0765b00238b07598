import type { CareSymbol } from '@lapel/domain/garments/attributes';
import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import type { ColourToken } from '../../../styles/colours';
import { useColours } from '../../../styles/theme';
import { FONT_FAMILIES } from '../../../styles/typography';

const TUB = 'M3 7l3 19h20l3-19M3.6 10.5q3.1 3 6.2 0t6.2 0t6.2 0t6.2 0';
const SQUARE = 'M5 5h22v22H5z';
const DRYER = `${SQUARE}M7.5 16a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0`;
const IRON = 'M10 8h15l4 16H3q1-10 11-10h12.5';
const CROSS = 'M2 4l28 24M30 4L2 28';
const HAND = 'M12 3v6l-2 6l2 1l1.5-3v7q4 3 7.5-1V9l-1.5-3V3';
const DROP = 'M16 4q8 10 8 15a8 8 0 0 1-16 0q0-5 8-15zM12 19a4 4 0 0 0 4 4';

function createDot(x: number): string {
    return `M${x - 0.5} 19.5a.5.5 0 1 0 1 0a.5.5 0 1 0-1 0`;
}

/** The symbols of care labels, on a 32-unit grid. */
const DRAWINGS: Record<CareSymbol, { path: string; text?: string }> = {
    wash30: { path: TUB, text: '30' },
    wash40: { path: TUB, text: '40' },
    wash60: { path: TUB, text: '60' },
    handWash: { path: `M3 9l3 18h20l3-18${HAND}` },
    dryCleanOnly: { path: 'M4 18.5a12 12 0 1 0 24 0a12 12 0 1 0-24 0', text: 'P' },
    wipeClean: { path: DROP },
    tumbleDry: { path: DRYER },
    noTumbleDry: { path: DRYER + CROSS },
    dryFlat: { path: `${SQUARE}M10 16h12` },
    ironLow: { path: IRON + createDot(17) },
    ironHot: { path: IRON + [12.5, 17, 21.5].map(createDot).join('') },
    noIron: { path: IRON + CROSS },
    noBleach: { path: `M16 4l13 22H3z${CROSS}` },
};

interface CareSymbolIconProps {
    symbol: CareSymbol;
    colour?: ColourToken;
}

export function CareSymbolIcon({ symbol, colour = 'text' }: CareSymbolIconProps): ReactElement {
    const strokeColour = useColours()[colour];
    const { path, text } = DRAWINGS[symbol];
    return (
        <Svg aria-hidden width={36} height={36} viewBox="0 0 32 32">
            <Path
                d={path}
                fill="none"
                stroke={strokeColour}
                strokeWidth={1.5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            {text ? (
                <Text
                    x={16}
                    y={22.5}
                    fill={strokeColour}
                    fontSize={11}
                    fontFamily={FONT_FAMILIES.medium}
                    textAnchor="middle"
                >
                    {text}
                </Text>
            ) : null}
        </Svg>
    );
}
