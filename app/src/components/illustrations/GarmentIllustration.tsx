import {
    type GarmentAppearance,
    renderGarmentSvg,
} from '@lapel/domain/illustrations/renderGarmentSvg';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface GarmentIllustrationProps {
    garment: GarmentAppearance;
}

const SVG_SIZE = { width: '100%', height: '100%' };

function hasSameAppearance(
    { garment: previous }: GarmentIllustrationProps,
    { garment: next }: GarmentIllustrationProps,
): boolean {
    return (
        previous.type === next.type &&
        previous.pattern === next.pattern &&
        previous.material === next.material &&
        previous.colours.join() === next.colours.join()
    );
}

/** Fills its parent, contained and centred. Decorative: the parent names the garment. */
export const GarmentIllustration = memo(function GarmentIllustration({
    garment,
}: GarmentIllustrationProps): ReactElement {
    // The punctuation in a React id is not safe inside `url(#…)`.
    const idPrefix = `garment${useId().replace(/\W/g, '')}`;
    return (
        <View style={styles.frame} aria-hidden>
            <SvgXml xml={renderGarmentSvg(garment, idPrefix)} override={SVG_SIZE} />
        </View>
    );
}, hasSameAppearance);

const styles = StyleSheet.create({
    frame: { width: '100%', height: '100%', pointerEvents: 'none' },
});
