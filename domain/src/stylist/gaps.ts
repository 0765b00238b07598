import type { Piece } from './piece';
import type { Finding, Scorer } from './scorer';

export type UnmetNeed = 'noShoes' | 'tooCold' | 'noRainLayer' | 'tooCasual' | 'tooFormal';

/** The penalty from which a shortfall is worth telling the user. */
const GAP_THRESHOLDS: Record<UnmetNeed, number> = {
    noShoes: 0.01,
    tooCold: 0.12,
    noRainLayer: 0.01,
    tooCasual: 0.1,
    tooFormal: 0.2,
};

export function selectUnmetNeeds(findings: readonly Finding[]): UnmetNeed[] {
    return (Object.keys(GAP_THRESHOLDS) as UnmetNeed[]).filter((need) => {
        const penalty = findings.reduce(
            (sum, finding) => sum + (finding.flaw === need ? finding.penalty : 0),
            0,
        );
        return penalty >= GAP_THRESHOLDS[need];
    });
}

/** Lists the needs of the scorer's day that the outfit does not meet. */
export function listUnmetNeeds(scorer: Scorer, pieces: readonly Piece[]): UnmetNeed[] {
    return selectUnmetNeeds(scorer.listFindings(pieces));
}
