import { clampValue } from '../../core/numbers';
import { isAvailable } from '../../garments/garment';
import type { Factor, Reason } from '../../outfits/outfit';
import { getRatingBand, roundRating } from '../../outfits/rating';
import { isUnwornIndoors } from '../needs/needs';
import { createLayout, getHiddenTop, setPiece } from '../pieces/layout';
import { type Piece, sortByPosition } from '../pieces/piece';
import type { StyledOutfit } from '../results';
import { convertToRating, type Finding, type Scorer, sumPenalties } from '../scoring/scorer';
import type { Candidates } from '../search/candidates';
import type { Claim, ClaimFinder, Subject } from './claims/claim';
import { findColourClaims } from './claims/colourClaims';
import {
    findAffinityClaims,
    findLayerClaims,
    findPlanClaims,
    findProportionClaims,
    findRotationClaims,
    findTasteClaims,
    findTextureClaims,
} from './claims/styleClaims';
import { findWeatherClaims } from './claims/weatherClaims';
import { describeFlaws, MIN_NOTICEABLE_PENALTY } from './flaws';
import { listGapNotices } from './gapNotices';
import { writeHeadline } from './headline';
import type { MessageId } from './messages/en';
import { createWriter } from './writer';

const CLAIM_FINDERS: readonly [Factor, ClaimFinder][] = [
    ['weather', findWeatherClaims],
    ['colour', findColourClaims],
    ['proportion', findProportionClaims],
    ['layers', findLayerClaims],
    ['texture', findTextureClaims],
    ['plan', findPlanClaims],
    ['affinity', findAffinityClaims],
    ['taste', findTasteClaims],
    ['rotation', findRotationClaims],
];

/** Compliments on texture, taste or novelty would be tactless for a funeral. */
const FUNERAL_FACTORS: readonly Factor[] = ['weather', 'colour', 'layers', 'plan'];

const MIN_REASON_COUNT = 2;
const MAX_REASON_COUNT = 3;
const ALTERNATIVES_PER_PIECE = 2;
const MAX_MARGIN_BONUS = 0.2;
const REPEATED_MESSAGE_DISCOUNT = 0.12;
const REPEATED_PIECE_DISCOUNT = 0.1;
const MIN_EXTRA_REASON_STRENGTH = 0.25;

/**
 * Measures how much each factor decided: how much worse it gets, on average, when one piece is
 * replaced by another that the user could have worn.
 */
function getFactorMargins(
    pieces: readonly Piece[],
    findings: readonly Finding[],
    scorer: Scorer,
    { usablePieces }: Candidates,
): Map<Factor, number> {
    const alternativeOutfits = pieces
        .filter(({ isAccessory }) => !isAccessory)
        .flatMap((piece) => {
            const alternatives = usablePieces.filter(
                (alternative) => alternative.position === piece.position && alternative !== piece,
            );
            const step = Math.ceil(alternatives.length / ALTERNATIVES_PER_PIECE);
            return alternatives
                .filter((_, index) => index % step === 0)
                .map((alternative) => setPiece(pieces, alternative));
        });
    const margins = new Map<Factor, number>();
    const addPenalties = (terms: readonly Finding[], weight: number): void =>
        terms.forEach(({ factor, penalty }) =>
            margins.set(factor, (margins.get(factor) ?? 0) + weight * penalty),
        );
    addPenalties(findings, -1);
    alternativeOutfits.forEach((outfit) =>
        addPenalties(scorer.listFindings(outfit), 1 / alternativeOutfits.length),
    );
    return margins;
}

function listClaims(subject: Subject, rating: number): Claim[] {
    const claims: Claim[] = [];
    const isFuneral = subject.needs.request.occasion === 'funeral';
    const finders = CLAIM_FINDERS.filter(
        ([factor]) => !isFuneral || FUNERAL_FACTORS.includes(factor),
    );
    for (const [factor, findClaims] of finders) {
        findClaims(subject, (id, salience, parameters) =>
            claims.push({ factor, id, salience, parameters }),
        );
    }
    // A poor outfit is not called right for the occasion, whichever factor spoils it.
    return claims.filter(({ factor }) => factor !== 'plan' || getRatingBand(rating) !== 'red');
}

function listGarmentIds({ parameters }: Claim): string[] {
    return Object.values(parameters).flatMap((value) =>
        typeof value === 'object' ? (value.garmentId ?? []) : [],
    );
}

/** Takes the strongest claims, one a factor, preferring those about pieces not yet mentioned. */
function selectClaims(claims: readonly Claim[], getBonus: (claim: Claim) => number): Claim[] {
    const selectedClaims: Claim[] = [];
    while (selectedClaims.length < MAX_REASON_COUNT) {
        const mentionedIds = selectedClaims.flatMap(listGarmentIds);
        const getStrength = (claim: Claim): number =>
            claim.salience +
            getBonus(claim) -
            REPEATED_PIECE_DISCOUNT *
                mentionedIds.filter((id) => listGarmentIds(claim).includes(id)).length;
        const [strongest] = claims
            .filter((claim) => selectedClaims.every(({ factor }) => factor !== claim.factor))
            .sort((first, second) => getStrength(second) - getStrength(first));
        const isPadding =
            selectedClaims.length >= MIN_REASON_COUNT &&
            strongest !== undefined &&
            getStrength(strongest) < MIN_EXTRA_REASON_STRENGTH;
        if (strongest === undefined || isPadding) {
            break;
        }
        selectedClaims.push(strongest);
    }
    return selectedClaims;
}

/** The lower the rating, the more of the explanation goes to what is wrong. */
function combineReasons(
    positiveReasons: Reason[],
    negativeReasons: Reason[],
    rating: number,
): Reason[] {
    const band = getRatingBand(rating);
    if (band === 'red') {
        return [...negativeReasons.slice(0, MIN_REASON_COUNT), ...positiveReasons.slice(0, 1)];
    }
    return band === 'green' && positiveReasons.length >= MIN_REASON_COUNT
        ? positiveReasons
        : [
              ...positiveReasons.slice(
                  0,
                  negativeReasons.length > 0 ? MIN_REASON_COUNT : undefined,
              ),
              ...negativeReasons.slice(0, 1),
          ];
}

function describeAvailability({ layout, writer }: Subject): Reason[] {
    const isClean = layout.pieces.every(({ garment }) => isAvailable(garment));
    return isClean ? [{ factor: 'rotation', text: writer.write('allClean') }] : [];
}

/**
 * Returns a function that rates and explains outfits. It remembers what it has written, so that
 * the outfits of one result do not read alike.
 */
export function createExplainer(
    scorer: Scorer,
    candidates: Candidates,
    namedPieces: readonly Piece[] = [],
): (pieces: readonly Piece[]) => StyledOutfit {
    const { needs } = scorer;
    const useCounts = new Map<MessageId, number>();
    const usedHeadlineFragments = new Set<string>();

    return (unsortedPieces) => {
        const pieces = sortByPosition(unsortedPieces);
        const findings = scorer.listFindings(pieces);
        const rating = convertToRating(sumPenalties(findings));
        const writer = createWriter(needs.context, pieces);
        const layout = createLayout(pieces);
        const subject: Subject = {
            layout,
            visiblePieces: pieces.filter(
                (piece) => piece !== getHiddenTop(layout) && !isUnwornIndoors(piece, needs),
            ),
            needs,
            writer,
            hasFlaw: (key) =>
                sumPenalties(
                    findings.filter(
                        ({ factor, flaw }) => flaw !== null && (factor === key || flaw === key),
                    ),
                ) >= MIN_NOTICEABLE_PENALTY,
        };
        const margins = getFactorMargins(pieces, findings, scorer, candidates);
        const claims = selectClaims(
            listClaims(subject, rating),
            ({ factor, id }) =>
                clampValue(2 * (margins.get(factor) ?? 0), 0, MAX_MARGIN_BONUS) -
                REPEATED_MESSAGE_DISCOUNT * (useCounts.get(id) ?? 0),
        );
        const positiveReasons = claims.map(({ factor, id, parameters }): Reason => {
            const useCount = useCounts.get(id) ?? 0;
            useCounts.set(id, useCount + 1);
            return {
                factor,
                text: writer.write(id, parameters, Math.abs(needs.context.seed) + useCount),
            };
        });

        const gaps = listGapNotices(pieces, namedPieces, scorer, candidates);
        const negativeReasons = describeFlaws(findings, needs, writer).filter(
            ({ text }) => !gaps.some((gap) => gap.text.startsWith(text)),
        );
        const reasons = combineReasons(positiveReasons, negativeReasons, rating);
        const fillers = reasons.length < MIN_REASON_COUNT ? describeAvailability(subject) : [];
        return {
            itemIds: pieces.map(({ garment }) => garment.id),
            headline: writeHeadline(subject, rating, usedHeadlineFragments),
            reasons: [...reasons, ...fillers].slice(0, MAX_REASON_COUNT),
            rating: roundRating(rating),
            gaps,
        };
    };
}
