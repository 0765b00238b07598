import type { Reason } from '../../outfits/outfit';
import type { Flaw } from '../factors/rules';
import type { Needs } from '../needs/needs';
import type { WearForecast } from '../needs/wearForecast';
import type { Finding } from '../scoring/scorer';
import type { TemplateParameters } from './template';
import type { Writer } from './writer';

export const MIN_NOTICEABLE_PENALTY = 0.04;

const FLAWS_NAMING_COLOURS: readonly Flaw[] = [
    'coloursClash',
    'coloursBlur',
    'colourUnsuitable',
    'dislikedPiece',
    'uncommonPair',
];

function getHourParameters(flaw: Flaw, forecast: WearForecast, writer: Writer): TemplateParameters {
    if (flaw === 'noRainLayer' || flaw === 'pieceNotForRain') {
        return writer.describeHour(forecast.firstWetHour ?? forecast.coldestHour);
    }
    const isAboutHeat = flaw === 'tooWarm' || flaw === 'pieceTooHeavy';
    return writer.describeHour(isAboutHeat ? forecast.warmestHour : forecast.coldestHour);
}

/** Returns null for a weather flaw without a forecast, since its sentence names a temperature. */
export function describeFlaw(
    flaw: Flaw,
    { factor, pieces }: Pick<Finding, 'factor' | 'pieces'>,
    { forecast }: Needs,
    writer: Writer,
): string | null {
    if (factor === 'weather' && forecast === null) {
        return null;
    }
    const [a, b] = pieces.map(
        FLAWS_NAMING_COLOURS.includes(flaw) ? writer.nameWithColour : writer.namePiece,
    );
    const isSnow = flaw === 'noRainLayer' && forecast?.firstWetHour?.symbol === 'snow';
    return writer.write(isSnow ? 'noSnowLayer' : flaw, {
        a,
        b,
        ...(forecast && getHourParameters(flaw, forecast, writer)),
    });
}

/** Describes the first noticeable finding of each flaw, so that no sentence pattern repeats. */
export function describeFlaws(
    findings: readonly Finding[],
    needs: Needs,
    writer: Writer,
): Reason[] {
    const firstFindings = findings.filter(
        (finding) => finding === findings.find(({ flaw }) => flaw === finding.flaw),
    );
    return firstFindings.flatMap((finding) => {
        const { factor, flaw, penalty } = finding;
        const text =
            flaw !== null && penalty >= MIN_NOTICEABLE_PENALTY
                ? describeFlaw(flaw, finding, needs, writer)
                : null;
        return text === null ? [] : { factor, text };
    });
}
