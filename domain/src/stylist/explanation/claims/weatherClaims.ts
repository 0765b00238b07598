import { getFeltTempC, STRONG_WIND_MS, type WearForecast } from '../../needs/wearForecast';
import { getVisibleTop } from '../../pieces/layout';
import { getKnownMaterial } from '../../pieces/piece';
import type { AddClaim, Subject } from './claim';

const WIDE_TEMP_RANGE_C = 6;
const NOTICEABLE_WIND_CHILL_C = 3;
const COOL_TEMP_C = 17;
const COLD_TEMP_C = 10;
const MILD_TEMP_C = 18;
const HOT_TEMP_C = 25;
const MAX_LIGHT_TOP_CLO = 0.22;

function findRainClaims(
    { layout, writer }: Subject,
    forecast: WearForecast,
    addClaim: AddClaim,
): void {
    const { outer, shoes } = layout;
    const { firstWetHour } = forecast;
    if (firstWetHour === null || !outer?.isRainproof) {
        return;
    }
    const parameters = { ...writer.describeHour(firstWetHour), a: writer.namePiece(outer) };
    if (firstWetHour.symbol === 'snow') {
        addClaim('snowCovered', 1, parameters);
    } else if (shoes?.isRainproof) {
        addClaim('rainAndPuddles', 1, { ...parameters, b: writer.namePiece(shoes) });
    } else {
        addClaim('rainCovered', 1, parameters);
    }
}

function findLayerClaims(
    { layout, writer }: Subject,
    forecast: WearForecast,
    addClaim: AddClaim,
): void {
    const { outer, blazer, knit, top, dress } = layout;
    const { coldestHour, warmestHour } = forecast;
    const [outermost, inner] = [outer, blazer, knit, top ?? dress].filter(
        (piece) => piece !== null,
    );
    if (outermost === undefined || coldestHour.tempC > MILD_TEMP_C + 2) {
        return;
    }
    const parameters = { ...writer.describeHour(coldestHour), a: writer.namePiece(outermost) };
    const salience = coldestHour.tempC < COLD_TEMP_C ? 0.8 : 0.6;
    const isWindy =
        (coldestHour.windMs ?? 0) >= STRONG_WIND_MS &&
        coldestHour.tempC - getFeltTempC(coldestHour) >= NOTICEABLE_WIND_CHILL_C;
    const isRangeWide = warmestHour.tempC - coldestHour.tempC >= WIDE_TEMP_RANGE_C;
    if (inner !== undefined && isRangeWide && warmestHour.tempC >= COOL_TEMP_C) {
        const { temp: high, hour: highHour } = writer.describeHour(warmestHour);
        addClaim('layerComesOff', 0.85, { ...parameters, high, highHour });
    }
    if (outer && isWindy) {
        const felt = writer.describeHour({ ...coldestHour, tempC: getFeltTempC(coldestHour) }).temp;
        addClaim('windCovered', 0.85, { ...parameters, felt });
    }
    if (inner !== undefined && inner.clo >= 0.25 && inner.position !== 'dress') {
        addClaim('layersWarm', salience, { ...parameters, b: writer.namePiece(inner) });
    } else if (outermost.clo >= 0.25 && outermost.position !== 'dress') {
        addClaim('layerWarm', salience, parameters);
    }
}

function findHeatClaims(
    { layout, writer }: Subject,
    forecast: WearForecast,
    addClaim: AddClaim,
): void {
    const { outer, blazer, knit, pieces } = layout;
    const top = getVisibleTop(layout);
    if (outer || blazer || knit || top === null || forecast.firstWetHour !== null) {
        return;
    }
    const isLight =
        top.position === 'dress'
            ? top.season <= 0
            : top.clo <= MAX_LIGHT_TOP_CLO && top.type !== 'longSleeve';
    if (forecast.warmestHour.tempC >= HOT_TEMP_C && isLight) {
        const hottestHour = writer.describeHour(forecast.warmestHour);
        const linenPiece = pieces.find(
            (piece) => !piece.isAccessory && getKnownMaterial(piece) === 'linen',
        );
        addClaim(linenPiece ? 'linenInHeat' : 'lightInHeat', 0.85, {
            ...hottestHour,
            a: writer.namePiece(linenPiece ?? top),
        });
    } else if (forecast.minTempC >= MILD_TEMP_C && forecast.minTempC < HOT_TEMP_C) {
        const { temp } = writer.describeHour({ ...forecast.coldestHour, tempC: forecast.minTempC });
        addClaim('noLayerNeeded', 0.5, { temp });
    }
}

export function findWeatherClaims(subject: Subject, addClaim: AddClaim): void {
    const { forecast, request } = subject.needs;
    if (forecast === null || request.occasion === 'lounge') {
        return;
    }
    findRainClaims(subject, forecast, addClaim);
    if (!subject.hasFlaw('tooCold') && !subject.hasFlaw('pieceTooLight')) {
        findLayerClaims(subject, forecast, addClaim);
    }
    if (!subject.hasFlaw('tooWarm') && !subject.hasFlaw('pieceTooHeavy')) {
        findHeatClaims(subject, forecast, addClaim);
    }
}
