import { useWindowDimensions } from 'react-native';

/** iOS's largest standard size is 1.35. Above it are the accessibility sizes. */
const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the system text size needs a stacked layout instead of a side-by-side one. */
export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
