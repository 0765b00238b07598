import { getLocalHour } from '../../core/dates';
import type { Language } from '../../core/language';
import { capitaliseText } from '../../core/text';
import type { Colour } from '../../garments/colours';
import type { WeatherHour } from '../../weather/forecast';
import { formatTemperature } from '../../weather/temperature';
import type { StylistContext } from '../context';
import type { Piece } from '../pieces/piece';
import { DE_MESSAGES } from './messages/de';
import { EN_MESSAGES, type MessageId, type Messages } from './messages/en';
import { ES_MESSAGES } from './messages/es';
import { FR_MESSAGES } from './messages/fr';
import { IT_MESSAGES } from './messages/it';
import { createColourPhrase, createGarmentPhrase, type Phrase, quoteName } from './phrases';
import { fillTemplate, type TemplateParameters } from './template';

export const MESSAGES: Record<Language, Messages> = {
    en: EN_MESSAGES,
    fr: FR_MESSAGES,
    es: ES_MESSAGES,
    de: DE_MESSAGES,
    it: IT_MESSAGES,
};

/** Turns pieces, hours and message ids into text in the user's language. */
export interface Writer {
    /** Returns a sentence. `variantIndex` may be any whole number. */
    write(id: MessageId, parameters?: TemplateParameters, variantIndex?: number): string;
    /** Returns text for the middle of a sentence. */
    writeFragment(id: MessageId, parameters?: TemplateParameters): string;
    /** "The blazer", with as much more as tells it from the other mentioned pieces. */
    namePiece(piece: Piece): Phrase;
    nameWithColour(piece: Piece): Phrase;
    nameColour(colour: Colour): Phrase;
    /** The garments' own names, quoted. */
    listNames(pieces: readonly Piece[]): string;
    joinList(items: readonly string[]): string;
    /** Returns a capitalised label as it is spelled in the middle of a sentence. */
    formatLabel(label: string): string;
    describeHour(hour: WeatherHour): { temp: string; hour: string };
}

const MAX_LISTED_NAME_COUNT = 4;

/** French sets these apart with a space, at which a line must not break. */
function bindPunctuation(template: string): string {
    return template.replace(/ ([:;?!])/g, '\u00a0$1');
}

export function createWriter(
    { profile, timeZone }: StylistContext,
    mentionedPieces: readonly Piece[] = [],
): Writer {
    const { language, temperatureUnit } = profile;

    function writeFragment(
        id: MessageId,
        parameters: TemplateParameters = {},
        variantIndex = 0,
    ): string {
        const variants = [MESSAGES[language][id]].flat();
        const template = variants[variantIndex % variants.length] ?? '';
        return fillTemplate(bindPunctuation(template), parameters);
    }

    function createPiecePhrase(piece: Piece, isColourShown: boolean): Phrase {
        const sameTypePieces = mentionedPieces.filter(
            (other) => other !== piece && other.type === piece.type,
        );
        const isAmbiguous = sameTypePieces.some(({ shade }) => shade === piece.shade);
        const detail = isColourShown || sameTypePieces.length > 0 ? 'colour' : 'type';
        return createGarmentPhrase(piece.garment, isAmbiguous ? 'name' : detail, language);
    }

    function joinList(items: readonly string[]): string {
        const last = items.at(-1) ?? '';
        return items.length < 2
            ? last
            : writeFragment('list', { first: items.slice(0, -1).join(', '), last });
    }

    return {
        writeFragment,
        joinList,
        write: (id, parameters, variantIndex) =>
            capitaliseText(writeFragment(id, parameters, variantIndex)),
        namePiece: (piece) => createPiecePhrase(piece, false),
        nameWithColour: (piece) => createPiecePhrase(piece, true),
        // German nouns keep their capital, and so does "T-shirt".
        formatLabel: (label) =>
            language === 'de' ? label : label.replace(/^.(?!-)/, (letter) => letter.toLowerCase()),
        nameColour: (colour) => createColourPhrase(colour, language),
        listNames(pieces) {
            const names = [
                ...new Set(pieces.map(({ garment }) => quoteName(garment.name, language))),
            ];
            if (names.length <= MAX_LISTED_NAME_COUNT + 1) {
                return joinList(names);
            }
            const count = `${names.length - MAX_LISTED_NAME_COUNT}`;
            return joinList([
                ...names.slice(0, MAX_LISTED_NAME_COUNT),
                writeFragment('more', { count }),
            ]);
        },
        describeHour: ({ time, tempC }) => ({
            temp: formatTemperature(tempC, temperatureUnit),
            hour: `${getLocalHour(time, timeZone)}:00`.padStart(5, '0'),
        }),
    };
}
