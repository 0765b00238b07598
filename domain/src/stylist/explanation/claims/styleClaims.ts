import type { Material } from '../../../garments/attributes';
import { getLabels } from '../../../labels/labels';
import { getClassicPairing } from '../../factors/affinity';
import { countIdleDays, findStyleMatch, getLearnedLiking } from '../../factors/taste';
import { getVisibleTop } from '../../pieces/layout';
import { getKnownMaterial, type Piece } from '../../pieces/piece';
import type { AddClaim, Subject } from './claim';

const SMOOTH_MATERIALS: readonly (Material | null)[] = ['silk', 'leather'];
const TEXTURED_MATERIALS: readonly (Material | null)[] = [
    'wool',
    'cashmere',
    'denim',
    'corduroy',
    'velvet',
];

const MAX_EVERYDAY_FORMALITY = 3.2;
const MIN_IDLE_WEEK_COUNT = 3;
const MAX_IDLE_WEEK_COUNT = 12;
const MIN_LEARNED_LIKING = 0.9;

function listMainPieces({ visiblePieces }: Subject): Piece[] {
    return visiblePieces.filter(({ isAccessory }) => !isAccessory);
}

export function findProportionClaims({ layout, writer }: Subject, addClaim: AddClaim): void {
    const pieces = [getVisibleTop(layout), layout.bottom].filter(
        (piece): piece is Piece => piece !== null && !piece.garment.estimatedFields.includes('fit'),
    );
    const loosePiece = pieces.find(({ volume }) => volume > 0);
    const slimPiece = pieces.find(({ volume }) => volume < 0);
    if (loosePiece && slimPiece) {
        addClaim('volumeBalanced', 0.62, {
            a: writer.namePiece(slimPiece),
            b: writer.namePiece(loosePiece),
        });
    }
}

export function findLayerClaims({ layout, writer, hasFlaw }: Subject, addClaim: AddClaim): void {
    const { knit, top, blazer } = layout;
    if (hasFlaw('layers')) {
        return;
    }
    if (knit?.type === 'sweater' && top?.type === 'shirt') {
        addClaim('collarUnderKnit', 0.55, { a: writer.namePiece(top), b: writer.namePiece(knit) });
    }
    const softLayer = getVisibleTop(layout);
    if (blazer && softLayer && softLayer.formality <= 3 && blazer.formality > softLayer.formality) {
        addClaim('blazerStructure', 0.5, {
            a: writer.namePiece(blazer),
            b: writer.namePiece(softLayer),
        });
    }
}

export function findTextureClaims(subject: Subject, addClaim: AddClaim): void {
    const { layout, writer, needs } = subject;
    if (subject.hasFlaw('texture')) {
        return;
    }
    const [print, otherPrint] = layout.pieces.filter(({ isPatterned }) => isPatterned);
    const isPatternKnown = layout.pieces.every(
        ({ garment, prominence }) => garment.pattern !== null || prominence < 1,
    );
    if (
        print &&
        !otherPrint &&
        subject.visiblePieces.includes(print) &&
        isPatternKnown &&
        layout.pieces.length > 2
    ) {
        addClaim('singlePattern', print.isAccessory ? 0.4 : 0.6, { a: writer.namePiece(print) });
    }

    const materials = listMainPieces(subject)
        .filter(({ position }) => position !== 'shoes')
        .map(getKnownMaterial);
    const smooth = materials.find((material) => SMOOTH_MATERIALS.includes(material));
    const textured = materials.find((material) => TEXTURED_MATERIALS.includes(material));
    if (smooth && textured) {
        const labels = getLabels(needs.context.profile.language).materials;
        addClaim('textureContrast', 0.6, {
            smooth: writer.formatLabel(labels[smooth]),
            textured: writer.formatLabel(labels[textured]),
        });
    }
}

export function findPlanClaims(subject: Subject, addClaim: AddClaim): void {
    const { layout, writer, needs } = subject;
    const { blazer, dress, bottom, shoes } = layout;
    const isEveryday = layout.formality <= MAX_EVERYDAY_FORMALITY && shoes?.type !== 'heels';
    const occasion = needs.request.occasion ?? (isEveryday ? 'everyday' : null);
    if ((['plan', 'typesClash', 'seasonsClash', 'pieceTooLight'] as const).some(subject.hasFlaw)) {
        return;
    }
    const upperPiece = dress ?? blazer ?? getVisibleTop(layout);
    const [lowerPiece] = [shoes, bottom]
        .filter((piece) => piece !== null)
        .sort(
            (first, second) =>
                Math.abs(first.formality - needs.formality) -
                Math.abs(second.formality - needs.formality),
        );
    const partner = occasion === 'lounge' ? bottom : occasion === 'travel' ? shoes : lowerPiece;
    if (occasion !== null && upperPiece && partner) {
        addClaim(occasion, occasion === 'everyday' ? 0.4 : 0.7, {
            a: writer.namePiece(upperPiece),
            b: writer.namePiece(partner),
        });
    }
    const smartPiece = [blazer, shoes].find((piece) => piece !== null && piece.formality >= 3.5);
    if (smartPiece && bottom?.type === 'jeans') {
        addClaim('jeansDressedUp', 0.58, {
            a: writer.namePiece(smartPiece),
            b: writer.namePiece(bottom),
        });
    }
    const tailoredPiece = [blazer, dress, bottom].find(
        (piece) => piece !== null && piece.formality >= 3,
    );
    if (tailoredPiece && shoes?.type === 'sneakers' && tailoredPiece.type !== 'chinos') {
        addClaim('dressedDown', 0.55, {
            a: writer.namePiece(shoes),
            b: writer.namePiece(tailoredPiece),
        });
    }
}

export function findAffinityClaims(subject: Subject, addClaim: AddClaim): void {
    const { layout, writer } = subject;
    const base = layout.dress ?? layout.bottom;
    const partner = listMainPieces(subject).find(
        (piece) => base && getClassicPairing(base, piece) > 0,
    );
    const isSound = !(['affinity', 'colour', 'plan'] as const).some(subject.hasFlaw);
    if (base && partner && isSound) {
        addClaim('classicPieces', 0.3, { a: writer.namePiece(partner), b: writer.namePiece(base) });
    }
}

export function findTasteClaims(subject: Subject, addClaim: AddClaim): void {
    const { needs, writer } = subject;
    const { styleTags, language } = needs.context.profile;
    if (subject.hasFlaw('taste')) {
        return;
    }
    for (const piece of listMainPieces(subject)) {
        const liking = getLearnedLiking(piece, needs);
        if (liking >= MIN_LEARNED_LIKING && (needs.taste.traitWeights.get(piece.type) ?? 0) > 0) {
            addClaim('learnedLiking', 0.55 + 0.1 * Math.tanh(liking), {
                a: writer.nameWithColour(piece),
            });
        }
        const { styleTag, traitCount } = findStyleMatch(piece, styleTags);
        if (styleTag !== null && traitCount >= 2) {
            const style = getLabels(language).styleTags[styleTag];
            addClaim('styleMatch', 0.4 + 0.03 * piece.prominence, {
                a: writer.nameWithColour(piece),
                style: writer.formatLabel(style),
            });
        }
    }
}

export function findRotationClaims(subject: Subject, addClaim: AddClaim): void {
    for (const piece of listMainPieces(subject)) {
        const weekCount = Math.floor(countIdleDays(piece, subject.needs) / 7);
        if (weekCount >= MIN_IDLE_WEEK_COUNT && Number.isFinite(weekCount)) {
            const id = weekCount > MAX_IDLE_WEEK_COUNT ? 'idleForMonths' : 'idleForWeeks';
            const salience =
                0.3 + 0.1 * Math.min(1, piece.prominence) + 0.025 * Math.min(weekCount, 12);
            addClaim(id, salience, { a: subject.writer.namePiece(piece), count: `${weekCount}` });
        }
    }
}
