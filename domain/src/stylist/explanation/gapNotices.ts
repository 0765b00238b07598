import { isAvailable } from '../../garments/garment';
import { getLabels } from '../../labels/labels';
import { createLayout, isWearable, setPiece } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import type { Gap } from '../results';
import { getShortfall, selectUnmetNeeds, type UnmetNeed } from '../scoring/gaps';
import type { Scorer } from '../scoring/scorer';
import type { Candidates } from '../search/candidates';
import { listMissingColours, listMissingTypes } from '../search/inclusions';
import { describeFlaw } from './flaws';
import { createWriter } from './writer';

const MAX_REMEDY_CHECK_COUNT = 5;
const MAX_REMAINING_SHORTFALL = 0.7;

function describeUnavailablePiece(piece: Piece, pieces: readonly Piece[], scorer: Scorer): string {
    const writer = createWriter(scorer.needs.context, [...pieces, piece]);
    const id = piece.garment.laundryState === 'worn' ? 'stillWorn' : 'inLaundry';
    return writer.write(id, { a: writer.nameWithColour(piece) });
}

/** Returns the piece that is not clean and would help most with `need`. */
function findRemedy(
    need: UnmetNeed,
    pieces: readonly Piece[],
    scorer: Scorer,
    { unavailablePieces }: Candidates,
): Piece | undefined {
    const shortfall = getShortfall(scorer.listFindings(pieces), need);
    const rating = scorer.getRating(pieces);
    return unavailablePieces
        .map((piece) => ({ piece, outfit: setPiece(pieces, piece) }))
        .filter(({ outfit }) => isWearable(createLayout(outfit)))
        .map((remedy) => ({ ...remedy, rating: scorer.getRating(remedy.outfit) }))
        .filter((remedy) => remedy.rating > rating)
        .sort((first, second) => second.rating - first.rating)
        .slice(0, MAX_REMEDY_CHECK_COUNT)
        .find(
            ({ outfit }) =>
                getShortfall(scorer.listFindings(outfit), need) <
                MAX_REMAINING_SHORTFALL * shortfall,
        )?.piece;
}

function listNeedGaps(pieces: readonly Piece[], scorer: Scorer, candidates: Candidates): Gap[] {
    const writer = createWriter(scorer.needs.context, pieces);
    const findings = scorer.listFindings(pieces);
    const namedRemedies = new Set<Piece>();
    return selectUnmetNeeds(findings).flatMap((need) => {
        const finding = findings.find(({ flaw }) => flaw === need);
        const text = finding && describeFlaw(need, finding, scorer.needs, writer);
        if (!text) {
            return [];
        }
        const remedy = findRemedy(need, pieces, scorer, candidates);
        if (remedy === undefined || namedRemedies.has(remedy)) {
            return { kind: need, text };
        }
        namedRemedies.add(remedy);
        return { kind: need, text: `${text} ${describeUnavailablePiece(remedy, pieces, scorer)}` };
    });
}

function listRequestGaps(pieces: readonly Piece[], scorer: Scorer, candidates: Candidates): Gap[] {
    const { request, context } = scorer.needs;
    const writer = createWriter(context);
    const labels = getLabels(context.profile.language);
    const missingTypes = listMissingTypes(pieces, request);
    const missingColours = listMissingColours(pieces, request);
    const missingLabels = [
        ...missingTypes.map((type) => labels.types[type]),
        ...missingColours.map((colour) => labels.colours[colour]),
    ];
    if (missingLabels.length === 0) {
        return [];
    }
    const unavailablePiece = candidates.unavailablePieces.find(
        ({ type, shade }) =>
            missingTypes.includes(type) || (shade && missingColours.includes(shade.family)),
    );
    const sentences = [
        writer.write('requestUnmet', {
            labels: missingLabels.map(writer.formatLabel).join(', '),
        }),
        ...(unavailablePiece ? [describeUnavailablePiece(unavailablePiece, pieces, scorer)] : []),
    ];
    return [{ kind: 'requestUnmet', text: sentences.join(' ') }];
}

/** `namedPieces` are those that the user locked or asked for, in the outfit or not. */
export function listGapNotices(
    pieces: readonly Piece[],
    namedPieces: readonly Piece[],
    scorer: Scorer,
    candidates: Candidates,
): Gap[] {
    const { context, forecast, request } = scorer.needs;
    const writer = createWriter(context, [...new Set([...pieces, ...namedPieces])]);
    const namedPieceGaps = namedPieces
        .filter((piece) => !pieces.includes(piece))
        .map((piece): Gap =>
            isAvailable(piece.garment)
                ? {
                      kind: 'requestUnmet',
                      text: writer.write('pieceLeftOut', { a: writer.nameWithColour(piece) }),
                  }
                : {
                      kind: 'pieceUnavailable',
                      text: describeUnavailablePiece(piece, pieces, scorer),
                  },
        );
    const isWeatherMissed = forecast === null && request.occasion !== 'lounge';
    return [
        ...namedPieceGaps,
        ...listRequestGaps(pieces, scorer, candidates),
        ...listNeedGaps(pieces, scorer, candidates),
        ...(isWeatherMissed
            ? [{ kind: 'noWeather' as const, text: writer.write('noWeather') }]
            : []),
    ];
}
