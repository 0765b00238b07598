import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface LapelMarkProps {
    size: number;
    colour: string;
}

// The shapes of assets/lapel-mark.svg, which is the source of the app icons.
const UNDER_LAPEL_PATH =
    'M36.5 5Q50 9 63.5 5L62.5 12.5Q50 16 37.5 12.5Z' +
    'M34 5.5Q27 11 19 29L29 35L38.5 29Q35 17 34 5.5Z' +
    'M39.2 31.5L29.5 37.8L13 39C20 55 30 68 41.5 78L48.5 60Q43 45 39.2 31.5Z';
const OVER_LAPEL_PATH =
    'M66 5.5Q73 11 81 29L71 35L61.5 29Q65 17 66 5.5Z' +
    'M60.8 31.5L70.5 37.8L87 39C77 62 58 81 37 95C46 74 55 52 60.8 31.5Z' +
    'M56.5 91a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z';

/** The brand mark. Decorative, so the app's name belongs beside it. */
export function LapelMark({ size, colour }: LapelMarkProps): ReactElement {
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
            <Path d={UNDER_LAPEL_PATH} fill={colour} fillOpacity={0.55} />
            <Path d={OVER_LAPEL_PATH} fill={colour} />
        </Svg>
    );
}
