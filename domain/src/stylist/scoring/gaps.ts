import type { Piece } from '../pieces/piece';
import { type Finding, type Scorer, sumPenalties } from './scorer';

export type UnmetNeed = 'noShoes' | 'tooCold' | 'noRainLayer' | 'tooCasual' | 'tooFormal';

/** The penalty from which a shortfall is worth telling the user. */
const GAP_THRESHOLDS: Record<UnmetNeed, number> = {
    noShoes: 0.01,
    tooCold: 0.12,
    noRainLayer: 0.01,
    tooCasual: 0.1,
    tooFormal: 0.2,
};

export function getShortfall(findings: readonly Finding[], need: UnmetNeed): number {
    return sumPenalties(findings.filter(({ flaw }) => flaw === need));
}

export function selectUnmetNeeds(findings: readonly Finding[]): UnmetNeed[] {
    return (Object.keys(GAP_THRESHOLDS) as UnmetNeed[]).filter(
        (need) => getShortfall(findings, need) >= GAP_THRESHOLDS[need],
    );
}

/** Lists the needs of the scorer's day that the outfit does not meet. */
export function listUnmetNeeds(scorer: Scorer, pieces: readonly Piece[]): UnmetNeed[] {
    return selectUnmetNeeds(scorer.listFindings(pieces));
}
