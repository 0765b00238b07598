import { MAX_SCAN_MATCH_COUNT, type ScanMatch } from '@lapel/domain/contracts/scans';
import { MIN_PRESELECTED_CONFIDENCE } from '@lapel/domain/scans/checklist';

import type { RgbImage } from '../../vision/raster';
import { type ColouredGarment, matchByColour } from './colourMatching';
import { computeConfidences } from './confidence';
import matchModel from './matchModel.json';
import { findPileRegions, type PileRegion, selectDisjointRegions } from './pileRegions';
import { type DescribedGarment, type ScoredRegion, scoreRegions } from './regionScoring';

/** A garment, or a batch of identical ones. It has no signatures if no photo of it was described. */
export interface ScanTarget extends DescribedGarment, ColouredGarment {
    pieceCount: number;
}

const MIN_CONFIDENCE = 0.15;
/** Many garments share a colour, so even an exact one stays below preselection. */
const MAX_COLOUR_CONFIDENCE = 0.3;
const MAX_COLOUR_MATCH_COUNT = 10;

/** The largest separate regions that are probably the garment `garmentId`. */
function listRegionsOf(garmentId: string, scoredRegions: ScoredRegion[]): PileRegion[] {
    const ownRegions = scoredRegions
        .filter(
            ({ candidates: [best] }) =>
                best?.garment.id === garmentId && best.probability >= MIN_PRESELECTED_CONFIDENCE,
        )
        .sort((first, second) => second.region.cells.length - first.region.cells.length);
    return selectDisjointRegions(ownRegions).map(({ region }) => region);
}

/** Returns the targets that appear in the photo of a pile, the most confident first. */
export async function matchPile(
    image: RgbImage,
    targets: readonly ScanTarget[],
): Promise<ScanMatch[]> {
    const { regions, columnCount, rowCount } = await findPileRegions(image);
    const describedTargets = targets.filter(({ signatures }) => signatures.length > 0);
    const { scoredRegions } = scoreRegions(regions, describedTargets, matchModel);

    const recognisedCells = new Set<number>();
    const photoMatches = [...computeConfidences(scoredRegions, columnCount * rowCount)]
        .filter(([, confidence]) => confidence >= MIN_CONFIDENCE)
        .map(([garmentId, confidence]): ScanMatch => {
            const ownRegions =
                confidence >= MIN_PRESELECTED_CONFIDENCE
                    ? listRegionsOf(garmentId, scoredRegions)
                    : [];
            ownRegions.forEach(({ cells }) => cells.forEach((cell) => recognisedCells.add(cell)));
            return { garmentId, basis: 'photo', confidence, count: Math.max(ownRegions.length, 1) };
        });

    const colourMatches = matchByColour(
        regions.filter(({ cells }) => !cells.some((cell) => recognisedCells.has(cell))),
        targets.filter(({ signatures }) => signatures.length === 0),
    )
        .slice(0, MAX_COLOUR_MATCH_COUNT)
        .map(({ garmentId, similarity, regionCount }): ScanMatch => ({
            garmentId,
            basis: 'colour',
            confidence: similarity * MAX_COLOUR_CONFIDENCE,
            count: regionCount,
        }));

    const getPieceCount = (garmentId: string): number =>
        targets.find(({ id }) => id === garmentId)?.pieceCount ?? 1;
    return [...photoMatches, ...colourMatches]
        .sort((first, second) => second.confidence - first.confidence)
        .slice(0, MAX_SCAN_MATCH_COUNT)
        .map((match) => ({
            ...match,
            count: Math.min(match.count, getPieceCount(match.garmentId)),
        }));
}
