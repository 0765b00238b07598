import type { Colour } from '../../../garments/colours';
import { CLEAR_LIGHTNESS_CONTRAST, COMPLEMENTARY_HUE_DISTANCE } from '../../factors/colour';
import { getVisibleTop } from '../../pieces/layout';
import { listPairs, type Piece } from '../../pieces/piece';
import { getHueDistance, isClassicColourPair, type Shade } from '../../pieces/shades';
import type { MessageId } from '../messages/en';
import { getPalette, hasShade, type Palette, type ShadedPiece } from '../palette';
import type { AddClaim, Subject } from './claim';

function isBlueAgainstWarm(...shades: Shade[]): boolean {
    return (
        shades.some(({ family }) => family === 'blue' || family === 'navy') &&
        shades.some(({ family, undertone }) => undertone === 'warm' && family !== 'white')
    );
}

function findHarmonyClaims(
    { writer }: Subject,
    [first, second]: [ShadedPiece, ShadedPiece],
    addClaim: AddClaim,
): void {
    const { shade: firstShade } = first;
    const { shade: secondShade } = second;
    const parameters = {
        colour: writer.nameColour(firstShade.colour),
        otherColour: writer.nameColour(secondShade.colour),
    };
    const visibility =
        Math.min(1, first.prominence, second.prominence) - (second.position === 'shoes' ? 0.2 : 0);
    const addPairClaim = (id: MessageId, salience: number): void =>
        addClaim(id, salience * (0.5 + visibility / 2), parameters);
    const hasAccent = firstShade.intensity + secondShade.intensity > 0;
    if (isClassicColourPair(firstShade, secondShade)) {
        addPairClaim('classicColours', 0.72);
    } else if (firstShade.family === secondShade.family) {
        addPairClaim('tonalColours', 0.6);
    } else if (firstShade.undertone !== null && firstShade.undertone === secondShade.undertone) {
        const isWarm = firstShade.undertone === 'warm';
        addPairClaim(isWarm ? 'warmColours' : 'coolColours', hasAccent && isWarm ? 0.78 : 0.55);
    } else if (
        isBlueAgainstWarm(firstShade, secondShade) &&
        getHueDistance(firstShade, secondShade) > COMPLEMENTARY_HUE_DISTANCE
    ) {
        addPairClaim('warmAgainstCool', hasAccent ? 0.7 : 0.55);
    } else if (!hasAccent) {
        addPairClaim('neutralColours', 0.4);
    }
}

function findEchoClaims({ layout, visiblePieces, writer }: Subject, addClaim: AddClaim): void {
    const pieces = visiblePieces.filter(hasShade);
    for (const print of pieces.filter(({ isPatterned }) => isPatterned)) {
        const echo = pieces.find(
            ({ isPatterned, shade }) =>
                !isPatterned && print.garment.colours.includes(shade.colour),
        );
        if (echo !== undefined) {
            const [follower, leader] = print.isAccessory ? [print, echo] : [echo, print];
            addClaim('colourEcho', echo.shade.colour === 'black' ? 0.55 : 0.82, {
                a: writer.namePiece(follower),
                b: writer.namePiece(leader),
                colour: writer.nameColour(echo.shade.colour),
            });
        }
    }
    const { shoes, blazer, bottom } = layout;
    const leather = pieces.find(
        ({ type, shade }) => (type === 'belt' || type === 'bag') && shade === shoes?.shade,
    );
    if (shoes !== null && leather !== undefined) {
        addClaim('accessoryEcho', 0.52, {
            a: writer.namePiece(leather),
            b: writer.namePiece(shoes),
        });
    }
    const isSuit = hasShade(blazer) && bottom?.type === 'trousers' && bottom.shade === blazer.shade;
    if (isSuit && !blazer.isPatterned && !bottom.isPatterned) {
        addClaim('matchingSuit', 0.8, { a: writer.namePiece(blazer), b: writer.namePiece(bottom) });
    }
}

function findPaletteClaims(
    { layout, needs, writer }: Subject,
    palette: Palette,
    addClaim: AddClaim,
): void {
    const { mainPieces, accentPieces, isComplete, isNeutral } = palette;
    const [accent] = accentPieces;
    const otherPieces = layout.pieces.filter((piece) => piece !== accent);
    if (
        accent &&
        needs.request.occasion !== 'funeral' &&
        isComplete &&
        otherPieces.length > 0 &&
        otherPieces.every(isNeutral)
    ) {
        const salience = 0.45 + 0.45 * accent.shade.intensity;
        addClaim('singleAccent', salience, { a: writer.nameWithColour(accent) });
    }
    const [onlyPiece] = mainPieces;
    if (onlyPiece && isComplete && isSingleColour(layout.pieces, onlyPiece.shade.colour)) {
        addClaim('singleColour', 0.7, { colour: writer.nameColour(onlyPiece.shade.colour) });
    }
    const top = getVisibleTop(layout);
    const counterpart = layout.bottom ?? layout.blazer ?? layout.outer;
    if (hasShade(top) && hasShade(counterpart) && !top.isPatterned && !counterpart.isPatterned) {
        const contrast = top.shade.lightness - counterpart.shade.lightness;
        const [light, dark] = contrast > 0 ? [top, counterpart] : [counterpart, top];
        if (Math.abs(contrast) >= 1.8 * CLEAR_LIGHTNESS_CONTRAST) {
            addClaim('lightAgainstDark', 0.62, {
                a: writer.nameWithColour(light),
                b: writer.nameWithColour(dark),
            });
        }
    }
}

export function isSingleColour(pieces: readonly Piece[], colour: Colour): boolean {
    const clothes = pieces.filter(({ isAccessory }) => !isAccessory);
    return (
        clothes.length > 1 &&
        clothes.every(
            ({ garment }) => garment.colours.length === 1 && garment.colours[0] === colour,
        )
    );
}

export function findColourClaims(subject: Subject, addClaim: AddClaim): void {
    if (subject.hasFlaw('colour') || subject.hasFlaw('colourUnsuitable')) {
        return;
    }
    const palette = getPalette(subject);
    findEchoClaims(subject, addClaim);
    findPaletteClaims(subject, palette, addClaim);
    for (const pair of listPairs(palette.mainPieces.slice(0, 3))) {
        findHarmonyClaims(subject, pair, addClaim);
    }
}
