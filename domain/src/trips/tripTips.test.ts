import { CASUAL_IDS, completeInput, createTripInput } from '../../../dev/testing/packing';
import { LANGUAGES } from '../core/language';
import { TRIP_MESSAGES } from './messages';
import { getTripTips } from './tripTips';

describe('getTripTips', () => {
    it('keeps an outfit that the user chose', () => {
        const input = completeInput(createTripInput(['Work'], { listedIds: CASUAL_IDS }));
        const chosenOutfit = { itemIds: CASUAL_IDS, isWorn: false };
        const activities = input.activities.map((activity) => ({ ...activity, chosenOutfit }));
        expect(getTripTips({ ...input, activities }).tips[0]?.outfit?.itemIds).toEqual(CASUAL_IDS);
    });

    it('names no hour or temperature on a day without a forecast', () => {
        const input = completeInput(createTripInput(['', 'Work'], { startDate: '2027-02-10' }));
        for (const { outfit, tip, isTypical } of getTripTips(input).tips) {
            expect(isTypical).toBe(true);
            expect(JSON.stringify([tip, outfit?.reasons, outfit?.gaps])).not.toMatch(/\d:00|°/);
        }
    });

    it('plans a wash halfway through a trip of 16 days', () => {
        const { tips } = getTripTips(
            createTripInput(Array(16).fill(''), { listedIds: CASUAL_IDS }),
        );
        expect(tips[7]?.tip).toBe(TRIP_MESSAGES.en.laundryDay);
    });

    it.each(LANGUAGES)('has the same parameters in each %s message as in English', (language) => {
        const listParameters = (messages: object): unknown[] =>
            Object.entries(messages)
                .sort()
                .map(([id, text]) => [id, [...new Set(String(text).match(/\{\w+/g))].sort()]);
        expect(listParameters(TRIP_MESSAGES[language])).toEqual(listParameters(TRIP_MESSAGES.en));
    });
});
