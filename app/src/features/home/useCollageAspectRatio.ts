import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../styles/metrics';

const DEFAULT_ASPECT_RATIO = 1.3;
/** In a wider collage the pieces would be too small. */
const MAX_ASPECT_RATIO = 1.7;
/** The header, the weather, the request box, the section's title, the Wear row and the tab bar. */
const OTHER_CONTENT_HEIGHT = 532;

/** Shortens Home's collage where that brings Wear into view without scrolling. */
export function useCollageAspectRatio(): number {
    const { width, height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const availableHeight = height - top - bottom - OTHER_CONTENT_HEIGHT;
    const fittedRatio = (width - 2 * SPACING.lg) / availableHeight;
    return fittedRatio > DEFAULT_ASPECT_RATIO && fittedRatio <= MAX_ASPECT_RATIO
        ? fittedRatio
        : DEFAULT_ASPECT_RATIO;
}
