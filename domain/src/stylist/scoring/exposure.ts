import type { Report } from '../factors/rules';
import { WEATHER_RULES } from '../factors/weather';
import type { Needs } from '../needs/needs';
import type { Layout } from '../pieces/layout';

/** Up to this exposure an outfit counts as right for the weather. */
export const MAX_COMFORTABLE_EXPOSURE = 0.15;

/** A smaller difference in exposure, about 0.1 clo, is not worth a worse look. */
const EXPOSURE_TOLERANCE = 0.1;

/** Returns the part of the weather penalty that stands for being cold or wet. */
export function getExposure(layout: Layout, needs: Needs): number {
    let exposure = 0;
    const report: Report = (flaw, penalty) => {
        if (flaw === 'tooCold' || flaw === 'noRainLayer' || flaw === 'pieceTooLight') {
            exposure += Math.max(0, penalty);
        }
    };
    for (const piece of layout.pieces) {
        WEATHER_RULES.checkPiece?.(piece, needs, report);
    }
    WEATHER_RULES.checkOutfit?.(layout, needs, report);
    return exposure;
}

/** Returns the most exposure that looks can justify where `lowestExposure` is attainable. */
export function getExposureLimit(lowestExposure: number): number {
    return Math.max(MAX_COMFORTABLE_EXPOSURE, lowestExposure + EXPOSURE_TOLERANCE);
}
