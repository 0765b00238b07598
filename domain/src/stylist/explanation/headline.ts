import { getRatingBand } from '../../outfits/rating';
import { CLEAR_LIGHTNESS_CONTRAST } from '../factors/colour';
import type { Subject } from './claims/claim';
import { isSingleColour } from './claims/colourClaims';
import type { MessageId } from './messages/en';
import { getPalette } from './palette';

/** Longer colour names would push the headline onto a second line. */
const MAX_PAIR_LENGTH = 22;

const PATTERN_MESSAGE_IDS: Partial<Record<string, MessageId>> = {
    striped: 'paletteStriped',
    checked: 'paletteChecked',
    dotted: 'paletteDotted',
    floral: 'paletteFloral',
};

/** Lists true descriptions of the outfit's colours, the most telling first. */
function listPaletteFragments(subject: Subject): string[] {
    const { layout, writer, needs } = subject;
    const { mainPieces, accentPieces, isComplete, isNeutral } = getPalette(subject);
    const clothes = mainPieces.filter(({ position }) => position !== 'shoes');
    const [first, second] = mainPieces;
    if (first === undefined) {
        return [];
    }
    const fragments: string[] = [];
    const colour = writer.nameColour(first.shade.colour);
    const print = clothes.find(({ isPatterned, prominence }) => isPatterned && prominence >= 1);
    const patternId = PATTERN_MESSAGE_IDS[print?.garment.pattern ?? ''];
    if (patternId !== undefined) {
        fragments.push(writer.writeFragment(patternId));
    }
    if (isSingleColour(layout.pieces, first.shade.colour)) {
        fragments.push(writer.writeFragment('paletteSingle', { colour }));
    }
    const tinted = clothes.filter(
        ({ shade }) => shade.undertone !== null && shade.colour !== 'denim',
    );
    const undertone = tinted[0]?.shade.undertone;
    if (tinted.length >= 2 && tinted.every(({ shade }) => shade.undertone === undertone)) {
        fragments.push(writer.writeFragment(undertone === 'warm' ? 'paletteWarm' : 'paletteCool'));
    }
    const [accent, otherAccent] = accentPieces;
    if (
        accent &&
        !otherAccent &&
        accent.shade.intensity >= 0.3 &&
        needs.request.occasion !== 'lounge'
    ) {
        const id = accent.prominence > 1 ? 'paletteLead' : 'paletteAccent';
        fragments.push(
            writer.writeFragment(id, { colour: writer.nameColour(accent.shade.colour) }),
        );
    }
    if (second !== undefined && second.position !== 'shoes') {
        const otherColour = writer.nameColour(second.shade.colour);
        const pair = writer.writeFragment('palettePair', { colour, otherColour });
        if (pair.length <= MAX_PAIR_LENGTH) {
            fragments.push(pair);
        }
        const contrast = Math.abs(first.shade.lightness - second.shade.lightness);
        if (contrast > 2 * CLEAR_LIGHTNESS_CONTRAST) {
            fragments.push(writer.writeFragment('paletteContrast'));
        }
    }
    if (isComplete && layout.pieces.every(isNeutral)) {
        fragments.push(writer.writeFragment('paletteNeutral'));
    }
    return [...fragments, writer.writeFragment('paletteLead', { colour })];
}

/** Lists true descriptions of the outfit's character, the most telling first. */
function listMoodIds({ layout, needs, hasFlaw }: Subject): MessageId[] {
    const { forecast, request } = needs;
    const { outer, blazer, knit, formality } = layout;
    if (request.occasion === 'funeral') {
        return ['moodSober'];
    }
    const ids: MessageId[] = [];
    if (request.occasion === 'sport' && !hasFlaw('plan')) {
        ids.push('moodActive');
    }
    if (forecast !== null && request.occasion !== 'lounge' && !hasFlaw('weather')) {
        const { firstWetHour, minTempC, warmestHour } = forecast;
        if (firstWetHour !== null && firstWetHour.symbol !== 'snow' && outer?.isRainproof) {
            ids.push('moodRain');
        } else if (minTempC <= 3 && outer !== null) {
            ids.push('moodWarm');
        } else if (warmestHour.tempC >= 27 && !outer && !blazer && !knit) {
            ids.push('moodLight');
        }
    }
    if (formality >= 3.4) {
        ids.push(
            blazer ? 'moodSharp' : 'moodPolished',
            formality >= 4.2 ? 'moodFormal' : 'moodAssured',
        );
    } else {
        ids.push(formality >= 2.7 ? 'moodSmart' : 'moodRelaxed');
        ids.push(knit && (outer || layout.top) ? 'moodLayered' : 'moodSimple');
    }
    return ids;
}

/** Prefers halves that `usedFragments` lacks, and adds its choice to that set. */
export function writeHeadline(
    subject: Subject,
    rating: number,
    usedFragments: Set<string>,
): string {
    const { writer, hasFlaw } = subject;
    if (getRatingBand(rating) === 'red' || hasFlaw('noTop') || hasFlaw('noBottom')) {
        return writer.write('headlinePoor');
    }
    const selectFragment = (fragments: string[]): string | undefined => {
        const fragment = fragments.find((text) => !usedFragments.has(text)) ?? fragments[0];
        usedFragments.add(fragment ?? '');
        return fragment;
    };
    const palette = selectFragment(listPaletteFragments(subject));
    const mood = selectFragment(listMoodIds(subject).map((id) => writer.writeFragment(id)));
    return writer.write(palette === undefined ? 'headlineMood' : 'headline', { palette, mood });
}
