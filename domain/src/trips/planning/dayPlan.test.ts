import type { Language } from '../../core/language';
import { parseDayPlan } from './dayPlan';

function parsePlan(plan: string, language: Language = 'en') {
    return parseDayPlan(plan, 'everyday', { language, today: '2027-01-12', garments: [] });
}

describe('parseDayPlan', () => {
    it.each<[Language, string, string[]]>([
        ['en', '', ['everyday']],
        ['en', 'Beach, then dinner out', ['beach', 'dinner']],
        ['en', 'Dinner with Ana and Tom', ['everyday', 'dinner']],
        ['en', 'Wedding, dinner and party', ['wedding']],
        ['en', 'Gym', ['everyday', 'sport']],
        ['en', 'Flight + client meeting + dinner + party', ['travel', 'work', 'party']],
        ['fr', 'Plage puis dîner', ['beach', 'dinner']],
        ['es', 'PLAYA Y LUEGO CENA', ['beach', 'dinner']],
        ['de', 'Wandern und dann Abendessen', ['outdoors', 'dinner']],
        ['it', 'Spiaggia, poi cena', ['beach', 'dinner']],
    ])('%s: "%s" needs outfits for %j', (language, plan, occasions) => {
        expect(parsePlan(plan, language).map(({ request }) => request.occasion)).toEqual(occasions);
    });

    it('keeps an exclusion with the activity that it follows', () => {
        expect(parsePlan('Museums, then dinner, no heels')[1]).toMatchObject({
            text: 'dinner, no heels',
            request: { excludeTypes: ['heels'] },
        });
    });

    it('ignores a day that the text names, because the plan has its own date', () => {
        expect(parsePlan('Work on Friday')[0]?.request.dayOffset).toBe(0);
    });
});
