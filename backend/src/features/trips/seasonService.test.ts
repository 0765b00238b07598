import type { SeasonNoteInput } from '@lapel/domain/trips/seasonNote';

import { getSeasonNote } from './seasonService';

const COORDINATES = {
    Auckland: { lat: -36.85, lon: 174.76 },
    Bangkok: { lat: 13.75, lon: 100.5 },
    Beijing: { lat: 39.91, lon: 116.4 },
    Dubai: { lat: 25.2, lon: 55.3 },
    Lisbon: { lat: 38.72, lon: -9.14 },
    Moscow: { lat: 55.75, lon: 37.6 },
    Quito: { lat: -0.22, lon: -78.5 },
    'the open Pacific': { lat: -5, lon: -120 },
};

function createInput(name: keyof typeof COORDINATES, month: string): SeasonNoteInput {
    const dates = { startDate: `2027-${month}-14`, endDate: `2027-${month}-17` };
    return { ...COORDINATES[name], ...dates, language: 'en', temperatureUnit: 'celsius' };
}

describe('getSeasonNote', () => {
    it.each<[keyof typeof COORDINATES, string, string]>([
        ['Auckland', '01', 'Pack light clothes'],
        ['Auckland', '07', 'Pack layers and a jacket'],
        ['Lisbon', '01', 'Rain is common'],
        ['Lisbon', '07', 'usually dry'],
        ['Bangkok', '01', 'usually dry'],
        ['Bangkok', '08', 'Rain is common'],
        ['Dubai', '07', 'something for the sun'],
        ['Moscow', '01', 'Snow is common'],
        ['Quito', '04', 'Pack layers and a jacket'],
        ['the open Pacific', '01', 'light, airy clothes'],
    ])('says of %s in month %s: "%s"', async (name, month, expectedText) => {
        expect((await getSeasonNote(createInput(name, month))).text).toContain(expectedText);
    });

    it('knows that a winter night in Beijing is far below freezing', async () => {
        expect((await getSeasonNote(createInput('Beijing', '01'))).text).toMatch(/−([6-9]|1\d)°/);
    });

    it('calls the weather typical, in the user’s language and unit', async () => {
        const input = createInput('Dubai', '07');
        const note = await getSeasonNote({
            ...input,
            language: 'de',
            temperatureUnit: 'fahrenheit',
        });
        expect(note.text).toMatch(/^Typisch für die Jahreszeit: tagsüber etwa 10\d°/);
    });
});
