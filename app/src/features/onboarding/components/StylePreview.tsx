import { getColourFamily } from '@lapel/domain/garments/colours';
import { STYLE_TAGS } from '@lapel/domain/profile/profile';
import type { ReactElement } from 'react';

import { OutfitCollage } from '../../outfits/components/OutfitCollage';
import { STYLE_OUTFITS } from '../../preferences/sampleOutfits';
import { useProfile } from '../../sync/syncHooks';

const ASPECT_RATIO = 1.3;

/** Shows the most recently chosen style whose sample outfit has none of the avoided colours. */
export function StylePreview(): ReactElement | null {
    const { styleTags, avoidColours } = useProfile();
    const outfit = [...[...styleTags].reverse(), ...STYLE_TAGS]
        .map((tag) => STYLE_OUTFITS[tag])
        .find((pieces) =>
            pieces
                .flatMap(({ colours }) => colours)
                .every((colour) => !avoidColours.includes(getColourFamily(colour))),
        );
    return outfit ? <OutfitCollage garments={outfit} aspectRatio={ASPECT_RATIO} /> : null;
}
